import { createWriteStream } from 'node:fs'
import { mkdtemp, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { PACKET, readFormat, unpack } from '#protocol'
import { args, runFfmpeg } from './ffmpeg.js'
import { writeFlv } from './flv.js'
import { PCM_FORMAT, SAMPLES_PER_MS } from './pcm.js'
import { keepTiming } from './plan.js'

const SOUND_SLACK_MS = 300

async function* packetsOf(records, durationMs) {
  for await (const record of records) {
    const packet = unpack(record)
    if (packet?.time < durationMs) yield packet
  }
}

/** Yields FLV, and notes in `found` what the recording holds. */
async function* videoOf(packets, found) {
  const toFlv = writeFlv(0)
  let format
  for await (const { kind, time, data } of packets) {
    if (kind === PACKET.sound) {
      found.sound = true
    } else if (kind === PACKET.format) {
      const next = readFormat(data)
      found.mixed ||= !!format && !format.config.equals(next.config)
      format = next
    } else if (format) {
      found.video = true
      yield toFlv({ key: kind === PACKET.key, at: time, data, format })
    }
  }
}

/** Yields PCM that keeps in step with the picture through gaps and bursts. */
async function* soundOf(packets) {
  let writtenMs = 0
  for await (const { kind, time, data } of packets) {
    const gapMs = Math.round(time - writtenMs)
    if (kind !== PACKET.sound || gapMs < -SOUND_SLACK_MS) continue
    const silenceMs = gapMs > SOUND_SLACK_MS || !writtenMs ? gapMs : 0
    yield Buffer.concat([Buffer.alloc(silenceMs * SAMPLES_PER_MS * 2), data])
    writtenMs += silenceMs + data.length / 2 / SAMPLES_PER_MS
  }
}

/**
 * Makes an MP4 of a recording's first `durationMs`, or of all of it. `records` is iterated twice.
 * The file appears whole or not at all.
 */
export async function exportClip(records, { durationMs = Infinity }, mp4Path) {
  const scratch = await mkdtemp(`${mp4Path}.`)
  const [video, sound, clip] = ['video', 'sound', 'clip'].map((name) =>
    join(scratch, name)
  )
  const found = {}
  try {
    await pipeline(
      videoOf(packetsOf(records, durationMs), found),
      createWriteStream(video)
    )
    if (!found.video) throw new Error('The recording holds no video')
    if (found.sound)
      await pipeline(
        soundOf(packetsOf(records, durationMs)),
        createWriteStream(sound)
      )
    // Phones don't play an MP4 whose format changes part-way, as it does when night falls.
    const picture = found.mixed
      ? args`${keepTiming()} -c:v libx264 -preset ultrafast -coder cabac -crf 25 -pix_fmt yuv420p -g 50 -threads 2`
      : args`-c:v copy`
    await runFfmpeg(args`-nostdin -copyts -f flv -i ${`file:${video}`}
      ${found.sound ? args`${PCM_FORMAT} -i ${`file:${sound}`} -c:a aac -b:a 40k` : []}
      ${picture} -movflags +faststart -f mp4 ${`file:${clip}`}`)
    await rename(clip, mp4Path)
  } finally {
    await rm(scratch, { recursive: true })
  }
}
