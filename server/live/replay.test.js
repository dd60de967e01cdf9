import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { packFormat, packFrame, unpack } from '#protocol'
import { Replay } from './replay.js'

const FORMAT = { width: 640, height: 360, config: Uint8Array.of(1) }
const frame = fc.record({
  key: fc.boolean(),
  data: fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' })
})

test('a viewer gets the frames since the keyframe, which later frames leave unchanged', () => {
  fc.assert(
    fc.property(fc.array(frame, { size: 'medium' }), (frames) => {
      const replay = new Replay(packFormat('HD', 0, FORMAT))
      const [sent, expected] = [[], []]
      let sinceKey = []
      for (const [time, { key, data }] of frames.entries()) {
        const packet = Buffer.from(packFrame('HD', time, { key, data }))
        if (key || sinceKey.length)
          sinceKey = key ? [packet] : [...sinceKey, packet]
        replay.add(packet, unpack(packet))
        replay.sendTo({ replay: ([, ...packets]) => sent.push(packets) })
        expected.push(sinceKey)
      }
      assert.deepEqual(sent, expected)
    }),
    { seed: 1 }
  )
})
