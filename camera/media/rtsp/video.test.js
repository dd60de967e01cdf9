import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readDescription } from './sdp.js'
import { soundReaderFor } from './sound.js'
import { payloadsOf, unitsOf } from './testing.js'
import { inOrder } from './udp.js'
import { assemblePictures } from './video.js'

const unit = (...start) =>
  Buffer.of(...start, ...Array(start[0] === 0x65 ? 2500 : 5).fill(7))
const [SPS, PPS, KEY, REST_OF_KEY, DELTA] = [
  [0x67],
  [0x68],
  [0x65, 0x88],
  [0x65, 0x40],
  [0x41, 0x9a]
].map((start) => unit(...start))
const PICTURES = [[SPS, PPS, KEY, REST_OF_KEY], [DELTA], [DELTA]]

/** What comes of sending the pictures twice as `packetsOf` cuts them: the units of the second round, and the losses. */
function assemble(packetsOf) {
  const got = []
  let losses = 0
  const { push } = assemblePictures('h264', {
    rate: 90_000,
    onPicture: (bytes) => got.push(unitsOf(bytes)),
    onLoss: () => losses++
  })
  for (const units of [...PICTURES, ...PICTURES, [DELTA]])
    for (const packet of packetsOf(units)) push({ stamp: 0, ...packet })
  const start = got.findLastIndex(([first]) => first.equals(SPS))
  return { pictures: got.slice(start, start + 3), losses }
}

const marking = (isMarked) => (units) =>
  units.flatMap((each, i) =>
    payloadsOf(each).map((payload, j, all) => ({
      payload,
      marker: j === all.length - 1 && isMarked(i === units.length - 1)
    }))
  )
const aggregated = (units) =>
  Buffer.of(
    24,
    ...units.flatMap((each) => [each.length >> 8, each.length, ...each])
  )
const startCoded = (units) =>
  Buffer.concat(
    units.flatMap((each) => [Buffer.of(0, 0, 0, 1), each])
  ).subarray(4)

for (const [habit, packetsOf] of Object.entries({
  'marks the end of each picture': marking((last) => last),
  'never sets the marker': marking(() => false),
  'marks every unit': marking(() => true),
  'sends a picture as one aggregate': (units) => [
    { payload: aggregated(units), marker: true }
  ],
  'sends a keyframe as one unit, with start codes inside': (units) =>
    marking(() => true)([startCoded(units)])
}))
  test(`pictures are whole from a camera that ${habit}, and stamps them all alike`, () =>
    assert.deepEqual(assemble(packetsOf), { pictures: PICTURES, losses: 0 }))

test('a fragment without its beginning is a loss, and any packets are survived', () => {
  assert.ok(
    assemble((units) =>
      marking((last) => last)(units).filter((_, i) => i !== 2)
    ).losses > 0
  )
  const packet = fc.record({
    payload: fc.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes)),
    marker: fc.boolean(),
    stamp: fc.integer()
  })
  const property = fc.property(
    fc.constantFrom('h264', 'h265'),
    fc.array(packet),
    (codec, packets) => {
      const onPicture = (bytes) => assert.ok(bytes.length > 3)
      packets.forEach(
        assemblePictures(codec, { rate: 1, onPicture, onLoss() {} }).push
      )
    }
  )
  fc.assert(property, { seed: 7, numRuns: 2000 })
})

test('UDP packets are put in order across the wrap, and a missing one is given up', () => {
  const got = []
  const take = inOrder({
    push: ({ sequence }) => got.push(sequence),
    lose: () => got.push('lost')
  })
  const later = Array.from({ length: 25 }, (_, i) => 3 + i)
  for (const sequence of [65_534, 0, 65_535, 65_535, 1, ...later, 2])
    take({ sequence })
  assert.deepEqual(got, [65_534, 65_535, 0, 1, 'lost', ...later])
})

test('a description gives each track its address, and names the sound that can be read here', () => {
  const body = [
    'v=0',
    'a=control:*',
    'm=video 0 RTP/AVP 96',
    'a=rtpmap:96 H264/90000',
    'a=control:trackID=0',
    'm=audio 0 RTP/AVP 8',
    'a=control:rtsp://cam.test/sound',
    'm=audio 0 RTP/AVP 97',
    'a=rtpmap:97 MPEG4-GENERIC/16000/1',
    'a=fmtp:97 mode=AAC-hbr; SizeLength=13; config=1408',
    'm=audio 0 RTP/AVP 98',
    'a=rtpmap:98 G726-32/8000'
  ].join('\r\n')
  const base = 'rtsp://cam.test/live?channel=1/'
  const { url, tracks } = readDescription({
    headers: { 'content-base': base },
    body
  })
  assert.deepEqual(
    [url, tracks[0].url, tracks[1].url],
    [base, `${base}trackID=0`, 'rtsp://cam.test/sound']
  )
  assert.deepEqual(
    tracks.map((track) => !!soundReaderFor(track)),
    [false, true, true, false]
  )
})
