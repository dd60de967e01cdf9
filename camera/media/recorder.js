// A recording is a folder of append-only files, so whatever reached the disk can be exported.
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  writeFileSync
} from 'node:fs'
import { rename, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { args, renamedOptions, runFfmpeg } from './ffmpeg.js'
import { writeFlv } from './flv.js'
import { PCM_FORMAT, SAMPLES_PER_MS } from './pcm.js'

const VIDEO = 'video.flv'
const SOUND = 'sound.pcm'
// Present when the video's format changes part-way, which an MP4 for phones must not do.
const MIXED = 'mixed'
const SOUND_SLACK_MS = 300

/** Records `track` and the blocks of `sounds` from `preRollMs` ago. A folder takes one recording. */
export function record(folder, { track, sounds, preRollMs = 0, log }) {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const from = performance.now() - preRollMs
  const kept = track.since(from)
  const backlog = kept.at(-1)?.at >= from ? kept : track.current()
  const startedAt = backlog[0]?.at ?? performance.now()
  const toFlv = writeFlv(startedAt)
  const recording = { startedAt, error: null, close }
  const fail = (error) => {
    if (!recording.error)
      log.error(`A recording could not be written: ${error.message}`)
    recording.error = error
  }
  const open = (name) =>
    createWriteStream(join(folder, name), { mode: 0o600 }).on('error', fail)
  const [video, sound] = [open(VIDEO), open(SOUND)]
  const closed = Promise.all(
    [video, sound].map(
      (file) => new Promise((resolve) => file.on('close', resolve))
    )
  )
  let avcC
  let soundMs = 0

  function onFrame(frame) {
    if (!avcC && !frame.key) return
    try {
      if (avcC && !avcC.equals(frame.format.avcC))
        writeFileSync(join(folder, MIXED), '')
    } catch (error) {
      fail(error)
    }
    avcC = frame.format.avcC
    video.write(toFlv(frame))
  }

  function onBlock({ at, pcm }) {
    const gapMs = Math.round(at - startedAt - soundMs)
    if (at < startedAt || gapMs < -SOUND_SLACK_MS) return
    const silenceMs = gapMs > SOUND_SLACK_MS || !soundMs ? gapMs : 0
    if (silenceMs) sound.write(Buffer.alloc(silenceMs * SAMPLES_PER_MS * 2))
    sound.write(pcm)
    soundMs += silenceMs + pcm.length / 2 / SAMPLES_PER_MS
  }

  async function close() {
    track.off('frame', onFrame)
    sounds.off('block', onBlock)
    video.end()
    sound.end()
    await closed
  }

  backlog.forEach(onFrame)
  sounds.recent.forEach(onBlock)
  track.on('frame', onFrame)
  sounds.on('block', onBlock)
  return recording
}

const hasBytes = (path) =>
  stat(path).then(
    ({ size }) => size > 0,
    () => false
  )

/** Makes an MP4 of a recording's first `durationMs`, or of all of it. The file appears whole or not at all. */
export async function exportClip(folder, { durationMs } = {}, mp4Path) {
  const [video, sound] = [join(folder, VIDEO), join(folder, SOUND)]
  if (!(await hasBytes(video))) throw new Error('The recording holds no video')
  const withSound = await hasBytes(sound)
  const picture = existsSync(join(folder, MIXED))
    ? args`${renamedOptions().frameRateMode} passthrough -enc_time_base 1:1000
        -c:v libx264 -preset ultrafast -coder cabac -crf 25 -pix_fmt yuv420p -g 50 -threads 2`
    : args`-c:v copy`
  const partial = `${mp4Path}.part`
  try {
    await runFfmpeg(args`-y -nostdin -fflags +discardcorrupt -f flv -i ${`file:${video}`}
      ${withSound ? args`${PCM_FORMAT} -i ${`file:${sound}`} -c:a aac -b:a 40k` : []} ${picture}
      ${durationMs === undefined ? [] : ['-t', (durationMs / 1000).toFixed(3)]}
      -movflags +faststart -f mp4 ${`file:${partial}`}`)
    await rename(partial, mp4Path)
  } finally {
    await rm(partial, { force: true })
  }
}
