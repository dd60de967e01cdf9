import { EventEmitter } from 'node:events'
import { turnOver } from './filters.js'
import { createOutputs } from './outputs.js'
import { limitRate, MAX_FPS, shownSize, sizeFor } from './sizes.js'
import { keepStreams } from './streams.js'
import { Track } from './track.js'
import { startDecoder } from './transcoder.js'

// Enough for a clip's five seconds of lead, and for the time that a detector takes to be sure.
export const KEPT_MS = 10_000
const SUB_PATIENCE_S = 5
const NO_PICTURE_S = 8
const HURRY = { ms: 500, fps: 10 }

/**
 * A source's video, between `start()` and `stop()`. The main stream is only kept. Pictures are decoded from the
 * sub-stream where there is one, and else from the main one.
 *
 * Emits `picture` {at, width, height, yuv, rotation}, whose `yuv` the next one overwrites; `open` {video, audio};
 * `end` (an error); and `change` when `healthy`, `trouble` or `hdState` may have changed.
 */
export class Video extends EventEmitter {
  main = new Track(KEPT_MS)
  sub = new Track()
  healthy = false
  /** Why there is no picture: a `reason` of errors.js, 'keyframe', or null. */
  trouble = null
  #pictures = new Track()
  #settings = { rotation: 0, night: false, shape: 'auto' }
  #isDue = limitRate(() => this.#detectionFps)
  #hurryUntil = 0
  #yuv
  #outputs
  #log
  #running = null
  #decoder = null
  /** Seconds for which an expected sub-stream has given nothing; Infinity when none is expected. */
  #subWaitS = Infinity
  #noPictureS = 0
  #receiving = false

  constructor({ log }) {
    super()
    const { main, sub } = this
    this.#log = log
    this.#outputs = createOutputs(
      { main, sub, pictures: this.#pictures },
      { log }
    )
    this.tracks = this.#outputs.tracks
    for (const track of [main, sub]) {
      let playable
      track.on('frame', ({ key, format }) => {
        if (track === sub) this.#subWaitS = 0
        if (key || playable !== format.playable) this.#update()
        playable = format.playable
      })
    }
  }

  get hdState() {
    return this.#outputs.hdState()
  }

  /** The track with the best picture of the present. */
  get best() {
    return this.main.ready || !this.sub.ready ? this.main : this.sub
  }

  get size() {
    return shownSize(this.main.format ?? this.sub.format, this.#settings.shape)
  }

  get #detectionFps() {
    return performance.now() < this.#hurryUntil ? HURRY.fps : MAX_FPS.detection
  }

  hurry() {
    this.#hurryUntil = performance.now() + HURRY.ms
  }

  start({ source, sound, onSound }) {
    const streams = keepStreams({
      source,
      sound,
      onSound,
      main: this.main,
      sub: this.sub,
      log: this.#log,
      canWait: () =>
        this.#decoder?.useSub &&
        !Object.values(this.tracks).some(({ watched }) => watched),
      onOpen: (found) => this.emit('open', found),
      onPacket: () => (this.#receiving = true),
      onSub: (expected) => (this.#subWaitS = expected ? 0 : Infinity),
      onEnd: (error) => {
        this.#receiving = false
        this.#setHealth(false, error.reason ?? 'other')
        this.emit('end', error)
      }
    })
    this.#running = { streams, timer: setInterval(() => this.#tick(), 1000) }
  }

  /** Takes `rotation`, `night` and `shape`. */
  configure(settings) {
    this.#settings = settings
    this.#update()
  }

  clear() {
    for (const track of [this.main, this.sub, this.#pictures]) track.clear()
  }

  async stop() {
    const { streams, timer } = this.#running ?? {}
    const decoder = this.#decoder
    this.#running = this.#decoder = null
    this.#receiving = false
    clearInterval(timer)
    this.#setHealth(false, null)
    await Promise.all([
      streams?.stop(),
      decoder?.stop(),
      this.#outputs.update(null)
    ])
    this.#yuv = null
    this.clear()
  }

  #tick() {
    this.#subWaitS++
    if (
      ++this.#noPictureS > (this.healthy ? NO_PICTURE_S : 0) &&
      this.#receiving
    )
      this.#setHealth(false, this.best.ready ? null : 'keyframe')
    this.#update()
  }

  /** Brings the decoder and the outputs in line with the streams and the settings. */
  #update() {
    if (!this.#running || !(this.main.format ?? this.sub.format)) return
    const useSub = this.#subWaitS <= SUB_PATIENCE_S
    const size = sizeFor('detection', this.size)
    const plan = `${useSub} ${size.width}x${size.height}`
    if (plan !== this.#decoder?.plan) {
      this.#decoder?.stop()
      const format = { codec: 'raw', ...size }
      const { stop } = startDecoder({
        track: useSub ? this.sub : this.main,
        size,
        fps: () =>
          this.#outputs.encodesSd() ? MAX_FPS.SD : this.#detectionFps,
        onPicture: (yuv) => this.#onPicture(yuv, format),
        log: this.#log
      })
      this.#decoder = { plan, useSub, stop }
    }
    this.#outputs.update({ ...this.#settings, size: this.size, useSub })
    this.emit('change')
  }

  #onPicture(yuv, format) {
    // The decoder may still hold pictures of a stream that has ended.
    if (!this.#receiving) return
    const at = performance.now()
    const { width, height } = format
    const { rotation } = this.#settings
    if (rotation) turnOver(yuv)
    this.#noPictureS = 0
    this.#pictures.push({ key: true, at, data: yuv, format })
    if (this.#outputs.encodesSd() && !this.#isDue(at)) return
    if (this.#yuv?.length !== yuv.length) this.#yuv = Buffer.alloc(yuv.length)
    yuv.copy(this.#yuv)
    this.emit('picture', { at, width, height, yuv: this.#yuv, rotation })
    this.#setHealth(true, null)
  }

  #setHealth(healthy, trouble) {
    if (healthy === this.healthy && trouble === this.trouble) return
    Object.assign(this, { healthy, trouble })
    this.emit('change')
  }
}
