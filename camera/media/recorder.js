// A recording is a series of packets that each stand alone, so any beginning of it can be made into a clip.
import { pack, PACKET, packFormat, packFrame } from '#protocol'

/**
 * Calls `write` with the frames of `track` and the blocks of `sounds`, from the keyframe before `preRollMs` ago.
 * Sound stays 16-bit PCM.
 */
export function record(write, { track, sounds, preRollMs = 0 }) {
  const from = performance.now() - preRollMs
  const kept = track.since(from)
  const backlog = kept.at(-1)?.at >= from ? kept : track.current()
  const startedAt = backlog[0]?.at ?? performance.now()
  const save = (packet) => write(Buffer.from(packet.buffer))
  let format

  function onFrame(frame) {
    if (!format && !frame.key) return
    const time = Math.max(0, frame.at - startedAt)
    if (format !== frame.format) save(packFormat('HD', time, frame.format))
    format = frame.format
    save(packFrame('HD', time, frame))
  }

  function onBlock({ at, pcm }) {
    if (at >= startedAt)
      save(pack({ kind: PACKET.sound, time: at - startedAt, data: pcm }))
  }

  backlog.forEach(onFrame)
  sounds.recent.forEach(onBlock)
  track.on('frame', onFrame)
  sounds.on('block', onBlock)
  return {
    startedAt,
    close() {
      track.off('frame', onFrame)
      sounds.off('block', onBlock)
    }
  }
}
