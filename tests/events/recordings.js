// Recordings as a camera makes them, without the wait.
import { EventEmitter } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { MAX_PIECE_BYTES, readRecords } from '#protocol'
import { recordingOf } from '../../camera/events/testing.js'
import { createFrameReader } from '../../camera/media/frames.js'
import { SAMPLES_PER_MS } from '../../camera/media/pcm.js'
import { record } from '../../camera/media/recorder.js'
import { encodeScene, H264, scene } from '../../camera/media/testing.js'
import { Track } from '../../camera/media/track.js'
import { addEvent, uploadPiece } from '../../server/events/testing.js'
import { tempFolder } from '../support/index.js'

const FRAME_MS = 50

/** Records `takes` in turn, with sound. Each has a `graph` at 20 frames a second, a `codec`, `seconds` and `settings`. */
export async function recordTakes(...takes) {
  const track = new Track()
  const sounds = Object.assign(new EventEmitter(), { recent: [] })
  const pcm = Buffer.alloc(2 * FRAME_MS * SAMPLES_PER_MS)
  const packets = []
  let current = {}
  const recording = record((packet) => packets.push(packet), {
    track,
    sounds,
    settings: () => current
  })
  let at = recording.startedAt
  for (const { graph = scene(), codec = H264, seconds, settings } of takes) {
    current = settings ?? {}
    const { read } = createFrameReader(
      codec.includes('libx265') ? 'h265' : 'h264'
    )
    const pictures = await encodeScene(graph, { seconds, codec })
    for (const frame of pictures.map(({ bytes }) => read(bytes))) {
      track.push({ ...frame, at })
      sounds.emit('block', { at, pcm })
      at += FRAME_MS
    }
  }
  recording.close()
  return recordingOf(packets, { sound: true })
}

/** Reports an event. `send(untilSec)` sends its recording up to then, and `send()` the rest, which ends it. */
export async function startEvent(camera, recording, report) {
  const id = await addEvent(camera, report)
  const { records } = readRecords(recording)
  const durationSec = Math.floor(records.at(-1).time / 1000)
  let offset = 0
  async function send(untilSec = Infinity) {
    const last = records.findLast(({ time }) => time < untilSec * 1000)
    const end = last.offset + last.data.length
    while (offset < end) {
      const rest = recording.subarray(offset, end).subarray(0, MAX_PIECE_BYTES)
      const piece = rest.subarray(0, readRecords(rest).length)
      const ends = offset + piece.length === recording.length
      const query = { offset, ...(ends && { durationSec }) }
      const { status, body } = await uploadPiece(camera, id, piece, query)
      if (status !== 200) throw new Error(body.message)
      offset += piece.length
    }
  }
  return { id, send }
}

/** A finished event with this recording. Gives its id. */
export async function addRecording(...given) {
  const { id, send } = await startEvent(...given)
  await send()
  return id
}

/** Saves what `url` serves, and gives the file's path. */
export async function download(t, user, url) {
  const path = join(await tempFolder(t), 'clip.mp4')
  await writeFile(path, await user.ok.get(url))
  return path
}
