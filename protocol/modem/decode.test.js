import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { transcode } from '../../bench/sound/ffmpeg.js'
import { generateNoise, NOISES } from '../../bench/sound/noises.js'
import { throughRoom } from '../../bench/sound/room.js'
import { chunksOf, decodeAll, resample } from '../../bench/sound/signal.js'
import { openSetup, pairingKey, sealSetup, WifiDetails } from '../setup.js'
import { createDecoder, LISTENING_GAPS, SETUP_CYCLE_MS } from './index.js'
import { hear, randomBytes, silence, tone } from './testing.js'

const HOME = 'ab'.repeat(32)
const token = '0011223344556677'
const key = pairingKey(HOME, token)
const seal = (wifi) => sealSetup({ token, key, ...wifi })
const bytes = randomBytes(56)

function assertArrives(wifi, ...sounds) {
  const [message] = hear(...sounds)
  assert.deepEqual(openSetup(message, HOME), { token, key, ...wifi })
}

test('the same details arrive at any sample rate, and after silence', () => {
  const wifi = { ssid: 'Maple House', password: 'tulip-river-42' }
  const sound = tone(seal(wifi), 0, 2)
  for (const rate of [8000, 11025, 16000, 22050, 44100, 48000]) {
    assertArrives(wifi, resample(silence(3), rate), resample(sound, rate))
  }
  assertArrives(wifi, transcode(sound, '-ar 44100 -ac 2 -f wav'))
})

test('the longest details arrive within the opening, through a room', () => {
  const wifi = { ssid: '🏠'.repeat(8), password: '0123456789abcdef'.repeat(4) }
  assertArrives(wifi, throughRoom(tone(seal(wifi), 0, 2.1)))
})

test('every legal name and password arrives unchanged', () => {
  const text = (maxLength) =>
    fc.oneof(
      fc.string({
        unit: 'binary',
        maxLength: Math.floor(maxLength / 3),
        size: 'max'
      }),
      fc.string({ maxLength, size: 'max' })
    )
  const legal = fc
    .record({ ssid: text(32), password: text(63) }, { noNullPrototype: true })
    .filter((wifi) => WifiDetails.safeParse(wifi).success)
  const examples = [
    [{ ssid: 'Shed-IoT', password: '' }],
    [{ ssid: 'Orchard ', password: ' pear tree 9 ' }]
  ]
  fc.assert(
    fc.property(legal, (wifi) => assertArrives(wifi, tone(seal(wifi), 0, 0.9))),
    { seed: 1, numRuns: 40, examples }
  )
})

test('every length from 1 to 128 bytes arrives, and longer ones up to 192', () => {
  for (let length = 1; length <= 192; length += length < 128 ? 1 : 8) {
    const message = randomBytes(length, length)
    assert.deepEqual(hear(tone(message, 0, length > 128 ? 1.5 : 0.9)), [
      message
    ])
  }
})

test('a camera that joins at any moment knows when the next gap begins', () => {
  for (const joinedAt of [0, 0.7, 1.6, 2.5, 5.25, 8.5, 12]) {
    const decoder = createDecoder(16000)
    const { samples } = tone(bytes, joinedAt, joinedAt + 4)
    let nowMs = 1000 * joinedAt
    assert.equal(decoder.nextGapMs(), null)
    for (const chunk of chunksOf(samples, 320)) {
      nowMs += 20
      if (decoder.push(chunk)) break
    }
    const { startMs } = LISTENING_GAPS.find((gap) => gap.endMs > nowMs)
    assert.ok(
      Math.abs(nowMs + decoder.nextGapMs() - startMs) <= 50,
      `joined at ${joinedAt} s`
    )
  }
})

test('the gaps are still counted once the tone has stopped', () => {
  const decoder = createDecoder(16000)
  decodeAll(decoder, tone(bytes, 0, 1).samples)
  decodeAll(decoder, silence(1.2).samples)
  assert.equal(decoder.nextGapMs(), 0)
  decodeAll(decoder, silence(0.8).samples)
  const expected = LISTENING_GAPS[0].startMs + SETUP_CYCLE_MS - 3000
  assert.ok(Math.abs(decoder.nextGapMs() - expected) <= 50)
})

test('a tone is reported once per phrase, and not after it stops', () => {
  assert.equal(hear(tone(bytes, 0, 30)).length, LISTENING_GAPS.length + 1)
  assert.deepEqual(hear(tone(bytes, 0, 2.1), silence(12)), [bytes])
})

test('a second message is heard after a first, or after an abandoned one', () => {
  for (const second of [randomBytes(56, 2), randomBytes(90, 3)]) {
    assert.deepEqual(hear(tone(bytes, 0, 0.5), tone(second, 0, 2.1)), [
      bytes,
      second
    ])
    assert.deepEqual(
      hear(tone(bytes, 4.5, 4.95), silence(1), tone(second, 0, 2.1)),
      [second]
    )
  }
})

test('scraps too short to read alone add up, whatever the pauses between', () => {
  const scraps = [4.5, 4.9, 5.3, 5.7].map((from) =>
    tone(bytes, from, from + 0.4)
  )
  for (const scrap of scraps) assert.deepEqual(hear(scrap, silence(1)), [])
  assert.deepEqual(hear(...scraps.flatMap((scrap) => [scrap, silence(0.7)])), [
    bytes
  ])
})

test('silence and household noise give nothing', () => {
  const noises = Object.keys(NOISES).map((kind) => ({
    samples: generateNoise(kind, 10, 1),
    sampleRate: 16000
  }))
  assert.deepEqual(hear(silence(5), ...noises), [])
})

test('music is not taken for an arriving tone', () => {
  const decoder = createDecoder(16000)
  for (const chunk of chunksOf(generateNoise('music', 5, 1), 320)) {
    decoder.push(chunk)
    assert.equal(decoder.isHearing(), false)
  }
})

test('a short message is read within 0.3 s, through a room', () => {
  const { samples } = throughRoom(tone(bytes, 0, 1), { leadSeconds: 0.5 })
  const heard = decodeAll(createDecoder(16000), samples.subarray(0, 12_800))
  assert.deepEqual(heard, [bytes])
})

test('broken samples give nothing, and the decoder recovers', () => {
  const samples = fc.float32Array({
    minLength: 1,
    maxLength: 4000,
    size: 'max'
  })
  const broken = [NaN, Infinity, -Infinity].map((x) => [Float32Array.of(x)])
  fc.assert(
    fc.property(samples, (junk) => {
      const sounds = [{ samples: junk, sampleRate: 16000 }, tone(bytes, 0, 1)]
      assert.deepEqual(hear(...sounds), [bytes])
    }),
    { seed: 1, numRuns: 15, examples: broken }
  )
})

test('a sample rate that cannot work is refused', () => {
  for (const rate of [4000, 0, NaN, undefined]) {
    assert.throws(() => createDecoder(rate), /sample rate must be/)
  }
})
