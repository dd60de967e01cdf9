// A recording is a series of packets that each stand alone, so any beginning of it can be made into a clip.
import { pack, PACKET, packFormat, packFrame } from '#protocol'
import { filtersFor } from './filters.js'
import { shownSize, sizeFor } from './sizes.js'
import { startEncoder } from './transcoder.js'

/**
 * Calls `write` with the frames of `track` and the blocks of `sounds`, from `preRollMs` ago or the keyframe before.
 * Sound stays 16-bit PCM. The video is H.264 of one size: the camera's own for as long as that will do, and encoded
 * from then on.
 *
 * `settings()` gives the present `shape`, `rotation` and `night`. The first two are noted in the format as they are at
 * the start, for the player to apply. Only night vision and a later turn need encoding.
 */
export function record(write, options) {
  const { track, sounds, settings = () => ({}), preRollMs = 0, log } = options
  const { shape, rotation } = settings()
  const filtersNow = () =>
    filtersFor({ ...settings(), rotation: settings().rotation !== rotation })
  const isCopyable = ({ codec, playable }) =>
    codec === 'h264' && playable && !filtersNow().length

  const from = performance.now() - preRollMs
  const kept = track.since(from)
  let backlog = kept.at(-1)?.at >= from ? kept : track.current()
  // An encoder can begin at any frame.
  if (backlog.length && !isCopyable(backlog[0].format))
    backlog = backlog.slice(backlog.findIndex(({ at }) => at >= from))
  const startedAt = backlog[0]?.at ?? performance.now()
  const save = (packet) => write(Buffer.from(packet.buffer))
  let size, format, encoder

  function saveFrame(frame) {
    const time = Math.max(0, frame.at - startedAt)
    if (format !== frame.format)
      save(packFormat('HD', time, { ...frame.format, ...size, rotation }))
    format = frame.format
    save(packFrame('HD', time, frame))
  }

  function encodeFrom(frame) {
    const filters = filtersNow()
    if (encoder?.filters === filters.join()) return
    encoder?.stop()
    size ??= sizeFor('HD', shownSize(frame.format, shape))
    const job = { track, from: frame.at, quality: 'HD', size, filters }
    const { stop } = startEncoder({ ...job, onFrame: saveFrame, log })
    encoder = { filters: filters.join(), stop }
  }

  function onFrame(frame) {
    const { width, height } = frame.format
    const fits = !size || (width === size.width && height === size.height)
    if (encoder || !fits || !isCopyable(frame.format)) return encodeFrom(frame)
    if (!size && !frame.key) return
    size ??= { width, height, shownWidth: shownSize(frame.format, shape).width }
    saveFrame(frame)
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
      encoder?.stop()
    }
  }
}
