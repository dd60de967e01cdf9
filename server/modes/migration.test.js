import assert from 'node:assert/strict'
import { cpSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { ROOT, tempFolder } from '../../tests/support/processes.js'
import { sqlitePath } from '../database/index.js'
import { startTestServer } from '../testing.js'
import { guardAt, guardInForce } from './queries.js'

const OFF = { motion: false, human: false, sound: false }
const FORMER = { motion: false, human: true, sound: true }
const ON = { motion: true, human: true, sound: false }

/** A camera as format 1 stored it: its group, its kinds, and the kinds kept by a pause. Then what it must become. */
const CAMERAS = {
  paused: [
    ['shut', OFF, FORMER],
    ['live', FORMER]
  ],
  offByHand: [
    ['shut', OFF, null],
    ['live', OFF]
  ],
  movedIn: [
    ['mixed', OFF, FORMER],
    ['alert', OFF]
  ],
  resumed: [
    ['mixed', ON, FORMER],
    ['alert', ON]
  ],
  movedOut: [
    [null, OFF, FORMER],
    ['alert', OFF]
  ],
  neverPaused: [
    ['quiet', OFF, null],
    ['alert', OFF]
  ]
}

function addFormat1Cameras(file) {
  const db = new Database(file)
  const insert = (table, row) =>
    db
      .prepare(
        `insert into "${table}" (${Object.keys(row)}) values (${Object.keys(row).map(() => '?')})`
      )
      .run(Object.values(row))
  const camera = db.prepare('select * from cameras').get()
  const { ownerId } = camera
  for (const id of ['shut', 'mixed', 'quiet'])
    insert('groups', {
      id,
      ownerId,
      name: camera.name,
      icon: 'folder',
      position: 9
    })
  for (const [id, [[groupId, kinds, kept]]] of Object.entries(CAMERAS)) {
    const detection = JSON.stringify({
      ...JSON.parse(camera.detection),
      ...kinds
    })
    insert('cameras', { ...camera, id, boundSerial: id, detection })
    insert('placements', {
      userId: ownerId,
      cameraId: id,
      groupId,
      position: 9
    })
    if (kept)
      insert('pausedDetection', { cameraId: id, modes: JSON.stringify(kept) })
  }
  db.close()
}

test('what format 1 had paused becomes Live only in every mode, and nothing starts to record', async (t) => {
  const data = await tempFolder(t)
  cpSync(join(ROOT, 'tests/fixtures/format-1/data'), data, { recursive: true })
  addFormat1Cameras(sqlitePath(data))
  const { parts, signIn } = await startTestServer(t, {
    data,
    database: undefined,
    s3: undefined
  })

  for (const mode of ['home', 'away', 'night'])
    for (const [id, [, expected]] of Object.entries(CAMERAS)) {
      const camera = parts.db
        .selectFrom('cameras')
        .select(['ownerId', 'detection', guardInForce])
        .where('id', '=', id)
      await parts.modes.switchByHand(
        (await camera.executeTakeFirst()).ownerId,
        { mode }
      )
      const { guard, detection } = await camera.executeTakeFirst()
      const { motion, human, sound } = JSON.parse(detection)
      assert.deepEqual([guard, { motion, human, sound }], expected, id)
      assert.equal(await guardAt(parts.db, id, Date.now()), guard, id)
    }

  const owner = await signIn(
    await parts.db
      .selectFrom('groups')
      .select('ownerId as id')
      .where('groups.id', '=', 'mixed')
      .executeTakeFirst()
  )
  await owner.ok.post('/cameras/move', {
    cameraIds: ['movedOut'],
    groupId: 'mixed'
  })
  await owner.ok.put('/groups/mixed/detection', { enabled: true })
  for (const [id, kinds] of Object.entries({
    movedIn: FORMER,
    movedOut: FORMER,
    resumed: ON
  })) {
    const { motion, human, sound } = await owner.ok.get(
      `/cameras/${id}/detection`
    )
    assert.deepEqual({ motion, human, sound }, kinds, id)
  }
})
