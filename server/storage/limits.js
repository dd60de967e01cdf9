import { readMeta, writeMeta } from '../database/meta.js'
import { usedBytes } from './retention.js'

export const DAY_MS = 86_400_000
const DEFAULT_DAYS = 30
const DEFAULT_BYTES = 20 * 2 ** 30
const HOUR_MS = 3_600_000

/** A home from before limits were stored may have had higher ones, so these keep all that it holds. */
async function firstLimits({ db, clock }, { total }) {
  const { oldest } = await db
    .selectFrom('events')
    .select(({ fn }) => [fn.min('startedAt').as('oldest')])
    .executeTakeFirst()
  const heldMs = oldest ? clock.now() - oldest : 0
  return {
    days:
      heldMs < DEFAULT_DAYS * DAY_MS + HOUR_MS
        ? DEFAULT_DAYS
        : Math.ceil(heldMs / DAY_MS) + 1,
    bytes: Math.max(
      Math.min(DEFAULT_BYTES, Math.floor(total / 2)),
      await usedBytes(db)
    )
  }
}

/** The home's retention limits, `{days, bytes}`. They change only when an option names them. */
export async function openLimits({ config, db, clock }, space) {
  const stored = await readMeta(db, 'retention')
  const { days, bytes } = stored ?? (await firstLimits({ db, clock }, space))
  const limits = {
    days: config.retentionDays ?? days,
    bytes: config.retentionBytes ?? bytes
  }
  if (limits.days !== stored?.days || limits.bytes !== stored?.bytes)
    await writeMeta(db, 'retention', limits)
  return limits
}
