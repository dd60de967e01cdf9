import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { mimeType, parameterSets } from './mp4.js'

test('parameter sets are read from any avcC record', () => {
  const sets = fc.array(
    fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' }),
    { maxLength: 4 }
  )
  const write = (list) =>
    list.flatMap((set) => [set.length >> 8, set.length & 255, ...set])
  const property = fc.property(sets, sets, (sps, pps) => {
    const avcC = Uint8Array.from([
      1,
      100,
      0,
      40,
      255,
      0xe0 | sps.length,
      ...write(sps),
      pps.length,
      ...write(pps)
    ])
    assert.deepEqual(parameterSets(avcC), { sps, pps })
    assert.equal(mimeType({ avcC }), 'video/mp4; codecs="avc1.640028"')
  })
  fc.assert(property, { seed: 7 })
  fc.assert(
    fc.property(fc.uint8Array(), (junk) => parameterSets(junk).sps.length < 32),
    { seed: 7 }
  )
})
