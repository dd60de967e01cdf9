import { EventEmitter, once } from 'node:events'
import pLimit from 'p-limit'
import { UserError } from '#protocol'
import { watchDarkness } from './darkness.js'
import { checkFfmpeg } from './ffmpeg.js'
import { filtersFor } from './filters.js'
import { startMicrophone } from './microphone.js'
import { fromPcm, SAMPLES_PER_MS } from './pcm.js'
import { probeMicrophone } from './probe.js'
import { record } from './recorder.js'
import { largeSnapshot, smallSnapshot } from './snapshot.js'
import { createSpeaker } from './speaker.js'
import { KEPT_MS, Video } from './video.js'

const NO_PICTURE = 'The camera has no picture at the moment.'
// A clip may begin at a keyframe that is older than the time that is kept.
const SOUND_KEPT_MS = 3 * KEPT_MS

/**
 * A camera's picture and sound. Emits `frame` (copy it to keep it past the next) and `audio` for the detectors, `night`, and `health` when `healthy`,
 * `trouble`, `hdState` or `capabilities` change. Viewers watch its `tracks`.
 */
class Media extends EventEmitter {
  night = false
  suspended = true
  #sounds = Object.assign(new EventEmitter(), { recent: [] })
  #settings = { rotation: 0, nightVision: 'auto', shape: 'auto' }
  #isDark = watchDarkness()
  #dark = false
  #latest = null
  #decoding = null
  #inTurn = pLimit(1)
  #options
  #video
  #microphone
  #reported

  constructor(options) {
    super()
    const { mic, speaker, log } = (this.#options = options)
    this.capabilities = { microphone: !!mic, speaker: !!speaker }
    this.speaker = createSpeaker(speaker, { log })
    this.#video = new Video({ log })
      .on('picture', (picture) => this.#onPicture(picture))
      .on('change', () => this.#reportHealth())
      .on('end', (error) => this.emit('tried', error))
      .on('open', ({ audio }) => {
        this.capabilities.microphone = !!(mic || audio)
        this.#reportHealth()
        this.emit('tried', null)
      })
    this.tracks = this.#video.tracks
  }

  get healthy() {
    return this.#video.healthy
  }

  get trouble() {
    return this.#video.trouble
  }

  get hdState() {
    return this.#video.hdState
  }

  /** Takes any of `volume`, `rotation`, `nightVision` and `shape`. */
  configure({ volume = this.speaker.volume, ...settings }) {
    this.speaker.volume = volume
    this.#settings = { ...this.#settings, ...settings }
    this.#applySettings()
  }

  /** A JPEG of the present as viewers see it, at most `width` wide. */
  async snapshot({ width } = {}) {
    if (this.suspended) throw new UserError(NO_PICTURE)
    if (!this.healthy) await this.#nextFrame()
    const frames = this.#video.best.current()
    const { night } = this
    if (width <= this.#latest.width || !frames.length)
      return smallSnapshot(this.#latest, {
        width: Math.min(width ?? Infinity, this.#latest.width),
        night
      })
    const full = this.#video.size
    const scale = Math.min(1, (width ?? Infinity) / full.width)
    const decode = () =>
      largeSnapshot(frames, {
        size: {
          width: Math.round(full.width * scale),
          height: Math.round(full.height * scale)
        },
        filters: filtersFor({ ...this.#settings, night })
      })
    if (width) return decode()
    // Requests that overlap share one ffmpeg.
    return (this.#decoding ??= decode().finally(() => (this.#decoding = null)))
  }

  /** Doubles the rate of `frame` for a moment, so that a new movement is judged sooner. */
  hurry() {
    this.#video.hurry()
  }

  /** See recorder.js. */
  record(write, { preRollMs } = {}) {
    return record(write, {
      settings: () => ({ ...this.#settings, night: this.night }),
      track: this.#video.best,
      main: this.#video.main,
      sounds: this.#sounds,
      preRollMs,
      log: this.#options.log
    })
  }

  /** Forgets the last seconds. */
  clear() {
    this.#video.clear()
    this.#sounds.recent = []
  }

  /** Lets go of the source and the microphone, and forgets all that they gave, until `resume()`. */
  suspend() {
    this.suspended = true
    return this.#inTurn(async () => {
      await Promise.all([this.#video.stop(), this.#microphone?.stop()])
      this.#latest = null
      this.clear()
    })
  }

  resume() {
    if (!this.suspended || !this.#options.source) return Promise.resolve()
    this.suspended = false
    return this.#inTurn(() => {
      const { source, mic, probedMic: probed, log } = this.#options
      const onSound = (pcm) => this.#onSound(pcm)
      this.#microphone = mic && startMicrophone(mic, { probed, onSound, log })
      this.#video.start({ source, sound: !mic, onSound })
    })
  }

  async stop() {
    this.#options = { ...this.#options, source: null }
    await Promise.all([this.suspend(), this.speaker.close()])
  }

  #nextFrame() {
    return once(this, 'frame', { signal: AbortSignal.timeout(2000) }).catch(
      () => {
        throw new UserError(NO_PICTURE)
      }
    )
  }

  #onPicture(picture) {
    if (this.suspended) return
    this.#latest = picture
    const wasDark = this.#dark
    this.#dark = this.#isDark(picture)
    if (this.#dark !== wasDark) this.#applySettings()
    this.emit('frame', picture)
  }

  #onSound(pcm) {
    if (this.suspended) return
    const at = performance.now() - pcm.length / 2 / SAMPLES_PER_MS
    const { recent } = this.#sounds
    recent.push({ at, pcm })
    while (recent[0].at < at - SOUND_KEPT_MS) recent.shift()
    this.#sounds.emit('block', recent.at(-1))
    this.emit('audio', fromPcm(pcm))
  }

  #applySettings() {
    const { rotation, shape, nightVision } = this.#settings
    const night = nightVision === 'on' || (nightVision === 'auto' && this.#dark)
    this.#video.configure({ rotation, shape, night })
    if (night === this.night) return
    this.night = night
    this.emit('night', night)
  }

  #reportHealth() {
    const { healthy, trouble, hdState, capabilities } = this
    const state = [healthy, trouble, hdState, capabilities.microphone].join()
    if (state === this.#reported) return
    this.#reported = state
    this.emit('health', healthy)
  }
}

/**
 * Throws a UserError for a source or microphone that cannot be used, unless `patient`, which keeps trying instead.
 * Media that starts `suspended` touches neither until `resume()`.
 */
export async function createMedia({ patient, suspended, ...options }) {
  checkFfmpeg()
  const strict = !patient && !suspended
  const probedMic =
    strict && options.mic ? await probeMicrophone(options.mic) : null
  const media = new Media({ ...options, probedMic })
  const tried = once(media, 'tried')
  if (!suspended) await media.resume()
  const [error] = strict ? await tried : []
  if (!error) return media
  await media.stop()
  throw error
}
