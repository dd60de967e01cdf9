// `seenCounts` counts how often a user has opened a camera's events, and an alert notes that
// count when it sounds. It is unseen until the count moves on. So one row clears any number
// of alerts, whatever any clock says.

/** The present count, as an expression. `camera` is an id, or a reference to a column. */
export const currentSeenCount = (db, userId, camera) =>
  db.fn.coalesce(
    db
      .selectFrom('seenCounts')
      .select('seenCounts.count')
      .where('seenCounts.userId', '=', userId)
      .where('seenCounts.cameraId', '=', camera),
    (eb) => eb.lit(0)
  )

/** Of a query from `cameras`: the user's unseen alerts of each. */
const unseenOfEach = (eb, userId) =>
  eb
    .selectFrom('alerts')
    .where('alerts.userId', '=', userId)
    .whereRef('alerts.cameraId', '=', 'cameras.id')
    .where(
      'alerts.seenCount',
      '=',
      currentSeenCount(eb, userId, eb.ref('cameras.id'))
    )

/** Says whether any of these cameras had unseen alerts. */
export const markSeen = (db, userId, cameras) =>
  db.transaction().execute(async (trx) => {
    const unseen = await trx
      .selectFrom('cameras')
      .select('cameras.id')
      .where('cameras.id', 'in', ['', ...cameras.map(({ id }) => id)])
      .where((eb) => eb.exists(unseenOfEach(eb, userId).select('seenCount')))
      .execute()
    if (!unseen.length) return false
    await trx
      .insertInto('seenCounts')
      .values(unseen.map(({ id }) => ({ userId, cameraId: id, count: 1 })))
      .onConflict((row) =>
        row
          .columns(['userId', 'cameraId'])
          .doUpdateSet((eb) => ({ count: eb('seenCounts.count', '+', 1) }))
      )
      .execute()
    return true
  })

/** A column for a query of `cameras`: the number of the user's unseen alerts. */
export const unseenAlerts = (userId) => (eb) =>
  unseenOfEach(eb, userId)
    .select(eb.fn.countAll().as('count'))
    .as('unseenAlerts')
