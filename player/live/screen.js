import { fragment, header, join, mimeType } from './mp4.js'
import { createPace } from './pace.js'

const EVICT_AFTER_MS = 10_000
const SEEK_BEYOND_MS = 3000
// Safari stutters when its buffer runs dry between frames.
const SAFARI_CUSHION_MS = 200

const Source = window.MediaSource ?? window.ManagedMediaSource

export const hasMediaSource = Boolean(Source)
// Main profile at level 5.1, which covers 4K.
export const showsH265 =
  hasMediaSource &&
  'changeType' in
    (window.SourceBuffer ?? window.ManagedSourceBuffer).prototype &&
  Source.isTypeSupported('video/mp4; codecs="hvc1.1.6.L153.B0"')
export const canShow = (format) =>
  hasMediaSource && Source.isTypeSupported(mimeType(format))

/** Feeds one `<video>` through a media source. A new format continues the same timeline, so it never goes black. */
export function openScreen(video) {
  const source = new Source()
  const pace = createPace(window.ManagedMediaSource ? SAFARI_CUSHION_MS : 0)
  const keys = []
  let buffer
  let type
  let format = null
  let current = ''
  let frames = []
  let sequence = 0
  let end = 0

  const position = () => video.currentTime * 1000

  /** Removing video also removes what depends on it, so cuts are made at keyframes. */
  function evict() {
    const played = keys.findLastIndex((start) => start < position() - 1000)
    if (played < 1 || keys[played] - keys[0] < EVICT_AFTER_MS) return
    keys.splice(0, played)
    buffer.remove(0, (keys[0] - 0.5) / 1000)
  }

  function prepareFor(wanted) {
    if (!buffer) {
      buffer = source.addSourceBuffer(wanted)
      buffer.addEventListener('updateend', flush)
    } else if (wanted !== type) {
      // WebKit on Linux may lack it. Within H.264, the new header is enough.
      buffer.changeType?.(wanted)
    }
    type = wanted
  }

  function flush() {
    if (source.readyState !== 'open' || buffer?.updating || video.error) return
    if (!frames.length) return buffer && evict()
    if (format) prepareFor(mimeType(format))
    const media = fragment(++sequence, frames)
    const bytes = format ? join([header(format), media]) : media
    keys.push(...frames.filter(({ key }) => key).map(({ start }) => start))
    end = frames.at(-1).start + frames.at(-1).duration
    format = null
    frames = []
    try {
      buffer.appendBuffer(bytes)
    } catch {
      // The buffer is full. Ending with an error makes the player start afresh.
      source.endOfStream('decode')
    }
  }

  source.addEventListener('sourceopen', () => {
    URL.revokeObjectURL(video.src)
    flush()
  })
  video.src = URL.createObjectURL(source)

  return {
    isLate: () => pace.isLate(end - position(), performance.now()),

    /** Frames before `edge` are run through at once. */
    restart(next, edge) {
      pace.restart(edge, performance.now())
      // A header makes the decoder wait for a keyframe, which a stream that only carries on does not bring.
      const name = `${next.shownWidth} ${next.config}`
      if (name === current) return
      current = name
      format = next
      frames = []
    },

    show({ key, time, data }) {
      const last = frames.at(-1)
      const start = last ? last.start + last.duration : end
      frames.push({
        key,
        data,
        start,
        duration: pace.durationOf(time, start - position(), performance.now())
      })
      // Playback was held up by something other than the network, such as a phone call.
      if (key && !video.seeking && end - position() > SEEK_BEYOND_MS)
        video.currentTime = start / 1000
      flush()
    }
  }
}
