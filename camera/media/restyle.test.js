import assert from 'node:assert/strict'
import { test } from 'node:test'
import { defer, until } from '../../tests/support/index.js'
import { planFor } from './plan.js'
import { createRestyler } from './restyle.js'
import { framesOf, scene } from './testing.js'
import { Track } from './track.js'

const DAY_MS = 24 * 3_600_000

test('a turned picture keeps its time past the 24 days that FLV can count', async (t) => {
  const [original, output] = [new Track(), new Track()]
  const restyler = createRestyler({
    original,
    output,
    plan: planFor({ width: 320, height: 240 }),
    look: { turned: true, night: false },
    log: { warn: assert.fail }
  })
  defer(t, restyler.stop)
  for (const from of [0, 25 * DAY_MS]) {
    for (const frame of await framesOf(scene(), { from, seconds: 2 }))
      original.push(frame)
    const { at } = await until(() =>
      output.current().find(({ at }) => at >= from)
    )
    assert.ok(at < from + 2000)
  }
})
