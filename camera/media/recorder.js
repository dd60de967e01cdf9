// A recording is a series of packets that each stand alone, so any beginning of it can be made into a clip.
import { pack, PACKET, packFormat, packFrame } from '#protocol'
import { filtersFor } from './filters.js'
import { shownSize, sizeFor } from './sizes.js'
import { startEncoder } from './transcoder.js'

/** Motion JPEG is too large to store, and with rare keyframes a clip would begin up to a minute early. */
const isCopyable = ({ codec, rareKeyframes }) =>
  codec !== 'mjpeg' && !rareKeyframes

/**
 * Calls `write` with the frames of `track` and the blocks of `sounds`, from `preRollMs` ago or the keyframe before.
 * Sound stays 16-bit PCM. The video is the camera's own for as long as that can be kept, and encoded from then on.
 * A `track` that only stands in for `main` is left at the next keyframe of that.
 *
 * `settings()` gives the present `shape`, `rotation` and `night`. The camera's own video is only marked with them, at
 * its keyframes. They are applied when it is played.
 */
export function record(write, options) {
  const { main, sounds, settings = () => ({}), preRollMs = 0, log } = options
  let { track } = options
  const { shape } = settings()

  const from = performance.now() - preRollMs
  const kept = track.since(from)
  let backlog = kept.at(-1)?.at >= from ? kept : track.current()
  // An encoder can begin at any frame.
  if (backlog.length && !isCopyable(backlog[0].format))
    backlog = backlog.slice(backlog.findIndex(({ at }) => at >= from))
  const startedAt = backlog[0]?.at ?? performance.now()
  const save = (packet) => write(Buffer.from(packet.buffer))
  const timeOf = ({ at }) => Math.max(0, at - startedAt)
  let size, savedFormat, encoder

  function saveFrame(frame, marks) {
    if (frame.key) {
      const format = { ...frame.format, ...marks }
      const description = packFormat('HD', 0, format).join()
      if (description !== savedFormat)
        save(packFormat('HD', timeOf(frame), format))
      savedFormat = description
    }
    if (savedFormat) save(packFrame('HD', timeOf(frame), frame))
  }

  function encodeFrom(frame) {
    const filters = filtersFor(settings())
    if (encoder?.filters === filters.join()) return
    encoder?.stop()
    size ??= sizeFor('HD', shownSize(frame.format, shape))
    const job = { track, from: frame.at, quality: 'HD', size, filters }
    const { stop } = startEncoder({ ...job, onFrame: saveFrame, log })
    encoder = { filters: filters.join(), stop }
  }

  function onFrame(frame) {
    if (encoder || !isCopyable(frame.format)) return encodeFrom(frame)
    const { rotation, night } = settings()
    const shownWidth = shownSize(frame.format, shape).width
    saveFrame(frame, { rotation, night, shownWidth })
  }

  function onMainFrame(frame) {
    if (track === main || !frame.key) return
    track.off('frame', onFrame)
    encoder?.stop()
    encoder = size = undefined
    track = main
    track.on('frame', onFrame)
    onFrame(frame)
  }

  function onBlock({ at, pcm }) {
    if (at >= startedAt)
      save(pack({ kind: PACKET.sound, time: at - startedAt, data: pcm }))
  }

  backlog.forEach(onFrame)
  sounds.recent.forEach(onBlock)
  track.on('frame', onFrame)
  main?.on('frame', onMainFrame)
  sounds.on('block', onBlock)
  return {
    startedAt,
    close() {
      track.off('frame', onFrame)
      main?.off('frame', onMainFrame)
      sounds.off('block', onBlock)
      encoder?.stop()
    }
  }
}
