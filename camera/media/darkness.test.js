import assert from 'node:assert/strict'
import { test } from 'node:test'
import { watchDarkness } from './darkness.js'

/** The seconds at which night began or ended, in a scene whose brightness is `lumaAt(second, night)`. */
function changes(seconds, lumaAt) {
  const isDark = watchDarkness()
  const found = []
  let night = false
  for (let second = 0; second < seconds; second++) {
    const now = isDark({
      at: second * 1000,
      width: 16,
      height: 16,
      yuv: Buffer.alloc(384, lumaAt(second, night))
    })
    if (now !== night) found.push(second)
    night = now
  }
  return found
}

test('night follows the light, but not a passing shadow or dusk at the threshold', () => {
  assert.deepEqual(
    changes(60, (second) => (second > 10 && second <= 40 ? 20 : 120)),
    [12, 42]
  )
  assert.deepEqual(
    changes(60, (second) => (second === 10 ? 20 : 120)),
    []
  )
  assert.equal(changes(60, (second) => (second % 10 < 5 ? 38 : 50)).length, 1)
})

test('an infrared lamp that lights its own scene does not flicker all night', () => {
  assert.ok(changes(3600, (_second, lampOn) => (lampOn ? 120 : 20)).length < 16)
})
