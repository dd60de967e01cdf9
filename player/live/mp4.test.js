import assert from 'node:assert/strict'
import { test } from 'node:test'
import { header, mimeType } from './mp4.js'

const hex = (text) => Uint8Array.from(Buffer.from(text, 'hex'))

test('a format is named as browsers expect, and its record stands whole in the header', () => {
  for (const [codec, config, name, boxes] of [
    ['h264', '01640028ffe100026764010002aabb', 'avc1.640028', 'avc1avcC'],
    [
      'h265',
      '010160000000b0000000000099f000fcfdf8f800000f00',
      'hvc1.1.6.L153.b0',
      'hvc1hvcC'
    ]
  ]) {
    const size = { width: 960, height: 1080, shownWidth: 1920 }
    const format = { codec, config: hex(config), ...size }
    assert.equal(mimeType(format), `video/mp4; codecs="${name}"`)
    const bytes = Buffer.from(header(format))
    const record = bytes.indexOf(boxes.slice(4))
    const end = record - 4 + bytes.readUInt32BE(record - 4)
    assert.equal(bytes.toString('hex', record + 4, end), config)
    assert.equal(
      bytes.toString('latin1', record - 86, record - 82),
      boxes.slice(0, 4)
    )
  }
})
