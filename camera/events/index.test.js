import assert from 'node:assert/strict'
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import jpeg from 'jpeg-js'
import { tempFolder, until } from '../testing/index.js'
import { SPOOL_LIMITS } from './spool.js'
import { boundState, scriptedLink, startScripted, textOf } from './testing.js'

const YEAR = 365 * 86_400_000
const pictureOf = ({ thumbnail }) => thumbnail && atob(thumbnail)
const files = (folder) => readdir(folder)
const emptied = (folder) => until(async () => !(await files(folder)).length)
const near = (time, expected) =>
  assert.ok(Math.abs(time - expected) < 60_000, `${time - expected} ms off`)

describe('the event pipeline', { concurrency: true }, () => {
  test('reports at once with a picture, and ends the clip with the event', async (t) => {
    const { link, see, film } = await startScripted(t)
    see('motion', 10)
    film('walk')
    await until(() => link.clips.length)
    assert.equal(pictureOf(link.reports[0]), 'picture 1')
    assert.equal(link.reports.at(-1).durationSec, 10)
    assert.equal(link.reports.filter(pictureOf).length, 1)
    assert.equal(link.clips[0].content, '10 s: pre-roll walk')
  })

  test('a resumed event gets a longer clip, and a person a new picture', async (t) => {
    const { link, see, film } = await startScripted(t)
    see('motion', 20)
    await until(() => link.clips.length)
    film('return')
    see('human', 10)
    await until(() => link.clips.length === 2)
    const { id, content } = link.clips[1]
    assert.equal(content, '20 s: pre-roll return')
    assert.equal(link.sentBytes, link.recordings.get(id).length)
    assert.ok(link.reports.every((report) => report.id === id))
    const person = link.reports.find(({ type }) => type === 'human')
    assert.deepEqual(
      [pictureOf(person), person.triggerMs],
      ['picture 2', 15_000]
    )
  })

  test('video leaves while the event goes on, and none after its end', async (t) => {
    const { link, see, film, stop, folder } = await startScripted(t)
    const arrived = () => textOf([...link.recordings.values()][0])
    see('motion', 7)
    film('walk')
    await until(() => arrived() === 'pre-roll walk')
    await until(() => link.clips.length)
    film('empty room')
    await stop()
    await startScripted(t, { link, folder })
    await emptied(folder)
    assert.equal(arrived(), 'pre-roll walk')
    assert.equal(link.sentBytes, [...link.recordings.values()][0].length)
  })

  test('a long recording continues where it broke off, or from the start if the server lost it', async (t) => {
    let pieces = 0
    const link = scriptedLink({
      loseReply(id, video) {
        if (video && ++pieces === 4) link.recordings.delete(id)
        return video && pieces === 2
      }
    })
    const { see, film, folder } = await startScripted(t, { link })
    const frames = [...'abcdef'].map((letter) => letter.repeat(500_000))
    see('motion', 100)
    frames.forEach(film)
    await until(() => link.clips.length)
    await emptied(folder)
    assert.ok(link.clips[0].content === `10 s: pre-roll ${frames.join(' ')}`)
  })

  test('labels add up, and only a person changes the type', async (t) => {
    const state = boundState('porch', { sound: true })
    const { link, see } = await startScripted(t, {
      link: scriptedLink({ state })
    })
    const told = (type, labels) =>
      until(() =>
        link.reports.some(
          (report) => report.type === type && report.labels.join() === labels
        )
      )
    for (const kind of ['motion', 'sound', 'animal']) see(kind)
    await told('motion', 'sound,animal')
    for (const kind of ['human', 'vehicle']) see(kind)
    await told('human', 'sound,animal,person,vehicle')
  })

  test('when an event is deleted while it goes on, what follows is a new one', async (t) => {
    const link = scriptedLink({
      refuse: (id, video) => video && id === link.reports[0].id && 410
    })
    const { see, folder } = await startScripted(t, { link })
    see('motion')
    await until(() => link.reports.length)
    await emptied(folder)
    see('motion')
    await until(() => link.recordings.size)
  })

  test('a person is pictured in the frame that showed them, not in a later one', async (t) => {
    const frame = { width: 32, height: 16, yuv: Buffer.alloc(768, 128) }
    for (const afterMotion of [false, true]) {
      const { link, see } = await startScripted(t)
      if (afterMotion) see('motion', 1)
      see('human', 0, { frame, box: { x: 0, y: 0, w: 1, h: 1 } })
      const { thumbnail } = await until(() =>
        link.reports.find(
          (report) => report.type === 'human' && report.thumbnail
        )
      )
      assert.equal(jpeg.decode(Buffer.from(thumbnail, 'base64')).width, 32)
    }
  })

  test('an alert does not wait for a picture that never comes', async (t) => {
    const snapshot = () => new Promise(() => {})
    const { link, see } = await startScripted(t, { snapshot })
    see('motion')
    await until(() => link.reports.length)
    assert.equal(link.reports[0].thumbnail, undefined)
  })

  test('the schedule counts in the time of the camera', async (t) => {
    const ranges = [{ weekday: 6, start: '22:00', end: '06:00' }]
    const state = boundState('porch', { schedule: { mode: 'custom', ranges } })
    const counted = []
    for (const time of ['07T05:00', '07T23:00', '08T05:30', '08T06:30']) {
      const offset = Date.parse(`2026-03-${time}+09:00`) - Date.now()
      const link = scriptedLink({ state, offset, connected: false })
      const { see, stop, folder } = await startScripted(t, { link })
      see('motion')
      await stop()
      if ((await files(folder)).length) counted.push(time)
    }
    assert.deepEqual(counted, ['07T23:00', '08T05:30'])
  })

  test('what waits is encrypted, outlives a crash and is sent once', async (t) => {
    const link = scriptedLink({ connected: false })
    const first = await startScripted(t, { link })
    first.see('human', 2)
    first.film('a visitor')
    const stored = async (kind) => {
      const name = (await files(first.folder)).find((each) =>
        each.endsWith(kind)
      )
      return name ? readFile(join(first.folder, name), 'latin1') : ''
    }
    await until(async () => (await stored('recording')).length > 200)
    const noted = (await stored('notes')).length
    await until(async () => (await stored('notes')).length > noted + 60)
    assert.doesNotMatch(await stored('recording'), /visitor/)
    assert.doesNotMatch(await stored('notes'), /human|cGljdHVyZ/)

    // A copy taken in mid-event is what kill -9 leaves.
    const folder = await tempFolder(t)
    await cp(first.folder, folder, { recursive: true })
    await first.stop()
    const second = await startScripted(t, { folder })
    await emptied(folder)
    assert.deepEqual(second.link.reports.map(pictureOf), ['picture 1'])
    assert.equal(second.link.clips.length, 1)
    assert.match(second.link.clips[0].content, /pre-roll a visitor$/)
  })

  test('an event that cannot be read is passed over, and a recording without notes is erased', async (t) => {
    const folder = await tempFolder(t)
    await mkdir(join(folder, 'unreadable.notes'))
    await writeFile(join(folder, 'orphan.video'), 'frames')
    const { link, see } = await startScripted(t, { folder })
    assert.deepEqual(await files(folder), ['unreadable.notes'])
    see('motion', 10)
    await until(() => link.clips.length)
  })

  test('a wrong camera clock is corrected, also after a restart', async (t) => {
    for (const restart of [false, true]) {
      const link = scriptedLink({ connected: false })
      const { see, stop, folder } = await startScripted(t, { link })
      see('motion', 600)
      if (restart) await stop().then(() => startScripted(t, { link, folder }))
      link.offset = 3 * YEAR
      link.connect()
      await until(() => link.reports.length)
      near(link.reports[0].startedAt, Date.now() + 3 * YEAR - 600_000)
    }
  })

  test('while the store is down alerts go out, and pictures and clips wait', async (t) => {
    const link = scriptedLink({ storeDown: true })
    const { see, folder } = await startScripted(t, { link })
    see('motion', 500)
    see('motion', 400)
    const ids = (list) => new Set(list.map(({ id }) => id))
    await until(() => ids(link.reports).size === 2)
    const before = link.reports.length
    link.storeDown = false
    await emptied(folder)
    assert.equal(link.clips.length, 2)
    assert.equal(ids(link.reports.slice(before).filter(pictureOf)).size, 2)
  })

  test('a server whose database has no room is asked again later, and nothing is lost', async (t) => {
    const refused = new Set()
    const refuse = (_id, video) =>
      !refused.has(video) && refused.add(video) && 507
    const { link, see, folder } = await startScripted(t, {
      link: scriptedLink({ refuse })
    })
    see('motion', 100)
    await until(() => link.clips.length)
    await emptied(folder)
    assert.equal(refused.size, 2)
  })

  test('a clip that is always refused holds up no other', async (t) => {
    let refused
    const refuse = (id, video) => video && (refused ??= id) === id && 413
    const { link, see, folder } = await startScripted(t, {
      link: scriptedLink({ refuse })
    })
    see('motion', 500)
    see('motion', 400)
    await until(() => link.clips.length)
    assert.ok((await files(folder)).includes(`${refused}.recording`))
  })

  test('over the cap, clips without a person go first, and their events are still told', async (t) => {
    const link = scriptedLink({ connected: false })
    const limits = { ...SPOOL_LIMITS, bytes: 3000 }
    const { see, film, folder } = await startScripted(t, { link, limits })
    for (const [type, ago] of [
      ['human', 500],
      ['motion', 400],
      ['motion', 10]
    ]) {
      see(type, ago)
      film('x'.repeat(1000))
    }
    const clips = async () =>
      (await files(folder)).filter((name) => name.endsWith('recording'))
    await until(
      async () =>
        (await files(folder)).length === 5 && (await clips()).length === 2
    )
    link.connect()
    await until(() => link.clips.length === 2)
    const lost = link.reports.filter(({ clipLost }) => clipLost)
    assert.deepEqual(lost.map(pictureOf), ['picture 2'])
  })

  test('an event that its owner keeps at unbinding is delivered first', async (t) => {
    const link = scriptedLink({ storeDown: true })
    const { see, film, delivered } = await startScripted(t, { link })
    see('motion')
    film('last moment')
    link.emit('state', { ...boundState(null), keptCameraIds: ['porch'] })
    link.storeDown = false
    await delivered()
    assert.match(link.clips[0].content, /last moment$/)
  })

  test('events of one binding never reach the next', async (t) => {
    const link = scriptedLink({ connected: false })
    const { see, folder, detectors } = await startScripted(t, { link })
    see('motion', 100)
    see('motion')
    link.emit('state', boundState(null))
    assert.deepEqual(detectors.rules, {
      motion: false,
      human: false,
      sound: false
    })
    see('motion')
    await emptied(folder)
    link.emit('state', boundState('next-owner'))
    link.connect()
    see('human')
    await until(() => link.reports.length)
    assert.deepEqual(
      link.reports.map(({ cameraId, type }) => [cameraId, type]),
      [['next-owner', 'human']]
    )
  })
})
