import { QUALITIES } from '#protocol'
import { filtersFor } from './filters.js'
import { sizeFor, widthFor } from './sizes.js'
import { Track } from './track.js'
import { startEncoder } from './transcoder.js'

const MAX_COPIED_SD_PIXELS = 1280 * 720

const isCopyable = ({ format }, view, codec) =>
  format?.playable && format.codec === codec && !filtersFor(view).length

/** Passes a track on untouched, marked with the width at which to show it. */
function startCopy({ track, shownWidth }, output) {
  let source, format
  let stopped = false
  function pass(frame) {
    if (stopped) return
    if (frame.format !== source) format = { ...frame.format, shownWidth }
    source = frame.format
    output.push({ ...frame, format })
  }
  const unwatch = track.watch(pass)
  track.current().forEach(pass)
  return {
    stop() {
      stopped = true
      unwatch()
    }
  }
}

/**
 * The `tracks` that viewers watch. Each is fed only while it is watched: with the camera's own frames where a player
 * can show those, and by an encoder otherwise. `inputs` are the tracks `main`, `sub` and decoded `pictures`.
 *
 * `update(view)` must be called at every change of the view: the shown `size`, `rotation`, `night` and `useSub`.
 */
export function createOutputs(inputs, { log }) {
  const { main, sub } = inputs
  const tracks = Object.fromEntries(
    QUALITIES.map((name) => [name, new Track()])
  )
  const running = {}
  let view = null

  const copyOf = (input) => ({
    input,
    shownWidth: widthFor(
      inputs[input].format,
      view.size.width / view.size.height
    )
  })
  const encoded = (input, quality, settings) => ({
    input,
    quality,
    size: sizeFor(quality, view.size),
    filters: filtersFor(settings)
  })
  const plans = {
    // The detectors' pictures are decoded and turned already.
    SD: () =>
      view.useSub &&
      isCopyable(sub, view, 'h264') &&
      sub.format.width * sub.format.height <= MAX_COPIED_SD_PIXELS
        ? copyOf('sub')
        : encoded('pictures', 'SD', { night: view.night }),
    HD: () =>
      isCopyable(main, view, 'h264')
        ? copyOf('main')
        : encoded('main', 'HD', view),
    H265: () =>
      isCopyable(main, view, 'h265') ? copyOf('main') : { input: 'HD' }
  }

  function start(plan, output) {
    const track = inputs[plan.input] ?? tracks[plan.input]
    if (!plan.quality) return startCopy({ ...plan, track }, output)
    const onFrame = (frame) => output.push(frame)
    const sourceFps = (plan.quality === 'SD' && view.useSub ? sub : main).fps
    return startEncoder({ ...plan, track, sourceFps, onFrame, log })
  }

  function follow(name) {
    const plan = view && tracks[name].watched ? plans[name]() : null
    const former = running[name]
    if (JSON.stringify(plan) === JSON.stringify(former?.plan ?? null)) return
    running[name] = null
    const stopping = former?.stop()
    tracks[name].interrupt()
    tracks[name].clear()
    if (plan) running[name] = { plan, stop: start(plan, tracks[name]).stop }
    return stopping
  }

  for (const name of QUALITIES) tracks[name].on('watched', () => follow(name))

  return {
    tracks,
    /** With null, every output stops. */
    update(next) {
      view = next
      return Promise.all(QUALITIES.map(follow))
    },
    encodesSd: () => running.SD?.plan.input === 'pictures',
    /** Whether HD is 'ready' to be copied, is so as 'h265', or is 'delayed' by an encoder's start or a keyframe. */
    hdState() {
      if (!view || !main.ready) return 'delayed'
      if (isCopyable(main, view, 'h264')) return 'ready'
      return isCopyable(main, view, 'h265') ? 'h265' : 'delayed'
    }
  }
}
