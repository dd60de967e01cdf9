import { addColumn, key, partOf, required, zero } from '../columns.js'

const GUARD_COLUMNS = ['homeGuard', 'awayGuard', 'nightGuard']

const isOff = ({ motion, human, sound }) => !motion && !human && !sound

/**
 * Format 1 paused a group by switching off each camera's kinds of detection, and kept
 * the former ones in `pausedDetection`. A group in which nothing detects becomes Live
 * only in every mode, and its cameras get their kinds back. Any other paused camera
 * keeps its kinds off, so that nothing starts to record, and keeps its row, so that
 * turning its group's detection on still brings them back.
 */
async function convertPaused(db) {
  const rows = await db
    .selectFrom('cameras')
    .innerJoin('placements', (join) =>
      join
        .onRef('placements.cameraId', '=', 'cameras.id')
        .onRef('placements.userId', '=', 'cameras.ownerId')
    )
    .leftJoin('pausedDetection', 'pausedDetection.cameraId', 'cameras.id')
    .select(['cameras.id', 'detection', 'groupId', 'modes as kinds'])
    .where('groupId', 'is not', null)
    .execute()
  const detecting = new Set(
    rows
      .filter((row) => !isOff(JSON.parse(row.detection)))
      .map((row) => row.groupId)
  )
  const paused = new Set(
    rows
      .filter((row) => row.kinds && !detecting.has(row.groupId))
      .map((row) => row.groupId)
  )
  for (const { id, detection, groupId, kinds } of rows) {
    if (!paused.has(groupId)) continue
    await db
      .insertInto('guardChanges')
      .values({ cameraId: id, at: Date.now(), guard: 'live' })
      .execute()
    if (!kinds) continue
    await db
      .updateTable('groups')
      .set(Object.fromEntries(GUARD_COLUMNS.map((name) => [name, 'live'])))
      .where('id', '=', groupId)
      .execute()
    await db
      .updateTable('cameras')
      .set({
        detection: JSON.stringify({
          ...JSON.parse(detection),
          ...JSON.parse(kinds)
        })
      })
      .where('id', '=', id)
      .execute()
  }
  const all = await db
    .selectFrom('cameras')
    .select(['id', 'detection'])
    .execute()
  for (const { id, detection } of all)
    if (!isOff(JSON.parse(detection)))
      await db
        .deleteFrom('pausedDetection')
        .where('cameraId', '=', id)
        .execute()
}

export async function up(db) {
  // An owner without a row is in Home mode.
  await db.schema
    .createTable('modes')
    .addColumn('ownerId', 'text', (column) => partOf('users.id')(key(column)))
    .addColumn('mode', 'text', (column) => column.notNull().defaultTo('home'))
    .addColumn('setAt', 'bigint')
    .addColumn('setById', 'text', (column) =>
      column.references('users.id').onDelete('set null')
    )
    .addColumn('setBySchedule', 'integer', zero)
    // Sealed, since it says when the house is empty.
    .addColumn('schedule', 'text')
    .addColumn('nextAt', 'bigint')
    // The mode to return to, should the clock that made the last switch prove to be ahead.
    .addColumn('beforeJump', 'text')
    .execute()

  // When each camera's guard changed. An event that arrives late is judged by it.
  await db.schema
    .createTable('guardChanges')
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('guard', 'text', required)
    .addPrimaryKeyConstraint('guardChanges_key', ['cameraId', 'at'])
    .execute()

  for (const name of GUARD_COLUMNS)
    await addColumn(db, 'groups', name, 'text', (column) =>
      column.notNull().defaultTo('alert')
    )
  // On the share, so that the right ends with it.
  await addColumn(db, 'shares', 'switchesModes', 'integer', zero)
  await addColumn(db, 'users', 'allSnoozedUntil', 'bigint')
  await addColumn(db, 'devices', 'videoLostAt', 'bigint')

  await convertPaused(db)
}
