// Writes the MP4 boxes (ISO/IEC 14496-12) that describe a recording. They only point at its
// frames, so no video is copied or decoded. A muxing library would need the frames themselves.
import { SOUND_RATE } from '#protocol'

const VIDEO = { id: 1, rate: 1000, handler: 'vide' }
const SOUND = { id: 2, rate: SOUND_RATE, handler: 'soun' }
const ONE = 0x10000
// AAC-LC, 16 kHz, mono.
const AAC_CONFIG = [0x14, 0x08]
const KEY_FLAGS = 0x02000000
const DELTA_FLAGS = 0x01010000

function u32(values) {
  const bytes = Buffer.alloc(4 * values.length)
  values.forEach((value, at) => bytes.writeUInt32BE(value >>> 0, 4 * at))
  return bytes
}
const u16 = (values) =>
  Buffer.from(values.flatMap((value) => [value >> 8, value]))
const zeros = (count) => Buffer.alloc(count)
const boxHeader = (type, size) =>
  Buffer.concat([u32([8 + size]), Buffer.from(type)])

function box(type, ...parts) {
  const body = Buffer.concat(parts)
  return Buffer.concat([boxHeader(type, body.length), body])
}

/** A box of 32-bit rows, after its version and their count. */
const table = (type, rows) => box(type, u32([0, rows.length]), u32(rows.flat()))

const FILE_TYPE = box(
  'ftyp',
  Buffer.from('isom'),
  u32([512]),
  Buffer.from('isomiso2avc1iso6mp41')
)

const matrix = ({ rotation, width, height } = {}) =>
  rotation
    ? u32([-ONE, 0, 0, 0, -ONE, 0, width * ONE, height * ONE, 1 << 30])
    : u32([ONE, 0, 0, 0, ONE, 0, 0, 0, 1 << 30])

const videoEntry = ({ width, height, shownWidth = width, avcC, hvcC }) =>
  box(
    hvcC ? 'hvc1' : 'avc1',
    u32([0, 1, 0, 0, 0, 0]),
    u16([width, height]),
    u32([72 * ONE, 72 * ONE, 0]),
    u16([1]),
    zeros(32),
    u16([24, 0xffff]),
    box(hvcC ? 'hvcC' : 'avcC', Buffer.from(hvcC ?? avcC, 'base64')),
    box('pasp', u32([shownWidth, width]))
  )

const descriptor = (tag, bytes) => [tag, bytes.length, ...bytes]
const SOUND_ENTRY = box(
  'mp4a',
  u32([0, 1, 0, 0]),
  u16([1, 16, 0, 0, SOUND_RATE, 0]),
  box(
    'esds',
    u32([0]),
    Buffer.from(
      descriptor(3, [
        ...u16([SOUND.id]),
        0,
        ...descriptor(4, [
          0x40,
          0x15,
          ...zeros(11),
          ...descriptor(5, AAC_CONFIG)
        ]),
        ...descriptor(6, [2])
      ])
    )
  )
)

/** The tables that find each sample. Every sample is a chunk of its own, `base` bytes into the file. */
function sampleTables(entries, samples, base) {
  const durations = []
  const entryChanges = []
  const keys = []
  samples.forEach(({ duration, format = 0, key }, at) => {
    if (durations.at(-1)?.[1] === duration) durations.at(-1)[0]++
    else durations.push([1, duration])
    if (entryChanges.at(-1)?.[2] !== format + 1)
      entryChanges.push([at + 1, 1, format + 1])
    if (key) keys.push(at + 1)
  })
  return box(
    'stbl',
    box('stsd', u32([0, entries.length]), ...entries),
    table('stts', durations),
    keys.length < samples.length ? table('stss', keys) : zeros(0),
    table('stsc', entryChanges),
    box(
      'stsz',
      u32([0, 0, samples.length]),
      u32(samples.map(({ size }) => size))
    ),
    table(
      'stco',
      samples.map(({ offset }) => base + offset)
    )
  )
}

const lengthOf = (samples) =>
  samples.reduce((sum, { duration }) => sum + duration, 0)

function track({ id, rate, handler }, { formats, samples }, base) {
  const format = formats?.[0]
  const shown = format && {
    ...format,
    width: format.shownWidth ?? format.width
  }
  const length = lengthOf(samples)
  return box(
    'trak',
    box(
      'tkhd',
      u32([3, 0, 0, id, 0, Math.round((length * 1000) / rate), 0, 0, 0]),
      u16([format ? 0 : 0x100, 0]),
      matrix(shown),
      u32(shown ? [shown.width * ONE, shown.height * ONE] : [0, 0])
    ),
    box(
      'mdia',
      // 0x55c4 is the language "undetermined".
      box('mdhd', u32([0, 0, 0, rate, length]), u16([0x55c4, 0])),
      box('hdlr', zeros(8), Buffer.from(handler), zeros(13)),
      box(
        'minf',
        format ? box('vmhd', u32([1, 0, 0])) : box('smhd', zeros(8)),
        box('dinf', box('dref', u32([0, 1]), box('url ', u32([1])))),
        sampleTables(formats?.map(videoEntry) ?? [SOUND_ENTRY], samples, base)
      )
    )
  )
}

const movie = ({ formats, video, sound }, base, ...more) =>
  box(
    'moov',
    box(
      'mvhd',
      u32([0, 0, 0, 1000, lengthOf(video), ONE, 1 << 24, 0, 0]),
      matrix(),
      zeros(24),
      u32([3])
    ),
    track(VIDEO, { formats, samples: video }, base),
    sound ? track(SOUND, { samples: sound }, base) : zeros(0),
    ...more
  )

/** The bytes that make a whole MP4 of a RecordingIndex's recording, when put in front of it. */
export function clipHeader({ formats, samples, bytes }) {
  const sound = samples.filter((sample) => sample.sound)
  const tracks = {
    formats,
    video: samples.filter((sample) => !sample.sound),
    sound: sound.length > 0 && sound
  }
  const header = (base) =>
    Buffer.concat([FILE_TYPE, movie(tracks, base), boxHeader('mdat', bytes)])
  return header(header(0).length)
}

/** The start of a fragmented MP4. It is sent again when the format changes. */
export function streamHeader(format, hasSound) {
  const ids = hasSound ? [VIDEO.id, SOUND.id] : [VIDEO.id]
  const defaults = ids.map((id) => box('trex', u32([0, id, 1, 0, 0, 0])))
  const tracks = { formats: [format], video: [], sound: hasSound && [] }
  return Buffer.concat([FILE_TYPE, movie(tracks, 0, box('mvex', ...defaults))])
}

/** Samples of one track, each with its `data`, as a fragment. */
export function fragment(sequence, samples) {
  const { id, rate } = samples[0].sound ? SOUND : VIDEO
  const rows = samples.flatMap(({ duration, size, key }) => [
    duration,
    size,
    key ? KEY_FLAGS : DELTA_FLAGS
  ])
  const header = (dataAt) =>
    box(
      'moof',
      box('mfhd', u32([0, sequence])),
      box(
        'traf',
        box('tfhd', u32([0x20000, id])),
        box('tfdt', u32([0, (samples[0].time * rate) / 1000])),
        box('trun', u32([0x701, samples.length, dataAt]), u32(rows))
      )
    )
  const data = Buffer.concat(samples.map((sample) => sample.data))
  return Buffer.concat([header(header(0).length + 8), box('mdat', data)])
}

/** The type of that stream, as Media Source Extensions want it. */
export const streamType = (codecName, hasSound) =>
  `video/mp4; codecs="${codecName}${hasSound ? ', mp4a.40.2' : ''}"`
