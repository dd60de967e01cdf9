import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { allowance } from './budget.js'

const DAY_MS = 86_400_000

/** The times at which mails go in one day, when each is sent as soon as it may be. */
function flood({ readyAt, spend }) {
  const times = []
  for (
    let now = 0, fullAt = 0;
    now < DAY_MS;
    now = Math.max(now, readyAt(fullAt))
  ) {
    times.push(now)
    fullAt = spend(fullAt, now)
  }
  return times
}

test("a flood of every kind stays within the day's limit, and never dries up", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 2000 }),
      fc.integer({ min: 1, max: 8 }),
      (limit, people) => {
        const [ordinary, urgent] = ['ordinary', 'urgent'].map((kind) =>
          flood(allowance(kind, limit, people))
        )
        const codes = flood(allowance('codes', limit))
        assert.ok(
          (ordinary.length + urgent.length) * people + codes.length <= limit
        )
        assert.ok(urgent.length > 1 && urgent.at(-1) >= DAY_MS / 2)
      }
    ),
    { seed: 1 }
  ))
