import { setTimeout as delay } from 'node:timers/promises'
import { lacksVideo } from '#protocol'
import { viewersOf } from '../access/queries.js'
import { updateRows } from '../database/rows.js'
import { boundCamera } from './queries.js'

const GATHER_MS = 25

const saveReport = (trx, { serial, report }) =>
  updateRows(trx, 'devices', { serial }, (eb) => ({
    report: JSON.stringify(report),
    lastSeen: Date.now(),
    videoLostAt: lacksVideo(report)
      ? eb.fn.coalesce('videoLostAt', eb.val(Date.now()))
      : null
  }))

/** Keeps what cameras say about themselves. A link is `{serial, report}`. */
export function createReports({ db, phones, signals, logFailure }) {
  const waiting = new Map()
  let published

  const save = (links) =>
    db
      .transaction()
      .execute(async (trx) => {
        for (const link of links) await saveReport(trx, link)
      })
      .catch(logFailure)

  /** Stores the links' reports, sends the signal for each, and tells their viewers. */
  async function publish(links, signal) {
    for (const { serial } of links) waiting.delete(serial)
    await save(links)
    const userIds = new Set()
    for (const { serial, report } of links) {
      const camera = await boundCamera(db, serial)
      await signal.send({ serial, camera, report })
      for (const id of camera ? await viewersOf(db, camera.id) : [])
        userIds.add(id)
    }
    phones.changed([...userIds], ['cameras'])
  }

  /** A switch of mode makes every camera report at once. Those that arrive together share one commit. */
  function publishSoon(link) {
    published ??= delay(GATHER_MS).then(() => {
      published = null
      return publish([...waiting.values()], signals.cameraReported)
    })
    waiting.set(link.serial, link)
    return published
  }

  return { save, publish, publishSoon }
}
