import { EventEmitter } from 'node:events'
import { UserError } from '#protocol'
import { watchDarkness } from './darkness.js'
import { PLAIN, turnOver } from './look.js'
import { startMicrophone } from './microphone.js'
import { fromPcm, SAMPLES_PER_MS } from './pcm.js'
import { probeMicrophone, probeSource } from './probe.js'
import { record } from './recorder.js'
import { largeSnapshot, smallSnapshot } from './snapshot.js'
import { createSpeaker } from './speaker.js'
import { Track } from './track.js'
import { startVideo } from './video.js'

// Enough for a clip's five seconds of lead, and for the time that a detector takes to be sure.
const KEPT_MS = 10_000

/** A camera's picture and sound. Emits `frame`, `audio`, `health` and `night`. */
class Media extends EventEmitter {
  healthy = false
  night = false
  tracks = { HD: new Track(KEPT_MS), SD: new Track() }
  #sounds = Object.assign(new EventEmitter(), { recent: [] })
  #settings = { rotation: 0, nightVision: 'auto' }
  #look = PLAIN
  #isDark = watchDarkness()
  #dark = false
  #latest = null
  #decoding = null
  #video
  #microphone

  constructor({ source, mic, speaker, probed, log }) {
    super()

    this.capabilities = { microphone: !!mic, speaker: !!speaker }
    this.speaker = createSpeaker(speaker, { log })
    const onSound = (pcm) => this.#onSound(pcm)
    this.#microphone =
      mic && startMicrophone(mic, { probed: probed.mic, onSound, log })
    this.#video = startVideo({
      source,
      probed: probed.source,
      tracks: this.tracks,
      look: this.#look,
      sound: !mic,
      onProbe: ({ audio }) => (this.capabilities.microphone = !!(mic || audio)),
      onPicture: (picture) => this.#onPicture(picture),
      onSound,
      onLost: () => this.#setHealth(false),
      log
    })
  }

  configure({ volume = this.speaker.volume, ...settings }) {
    this.speaker.volume = volume
    this.#settings = { ...this.#settings, ...settings }
    this.#updateLook()
  }

  /** A JPEG of the present as viewers see it, at most `width` wide. */
  async snapshot({ width } = {}) {
    if (!this.healthy) await this.#nextFrame()
    const frames = this.tracks.HD.current()
    if (width <= this.#latest.width || !frames.length) {
      return smallSnapshot(this.#latest, {
        width: Math.min(width ?? Infinity, this.#latest.width),
        night: this.night
      })
    }
    if (width) return largeSnapshot(frames, { width })
    // Requests that overlap share one ffmpeg.
    this.#decoding ??= largeSnapshot(frames, {}).finally(
      () => (this.#decoding = null)
    )
    return this.#decoding
  }

  record(write, { preRollMs } = {}) {
    return record(write, {
      track: this.tracks.HD,
      sounds: this.#sounds,
      preRollMs
    })
  }

  clear() {
    this.#video.clear()
    this.#sounds.recent = []
  }

  async stop() {
    await Promise.all([
      this.#video.stop(),
      this.#microphone?.stop(),
      this.speaker.close()
    ])
  }

  #nextFrame() {
    return EventEmitter.once(this, 'frame', {
      signal: AbortSignal.timeout(2000)
    }).catch(() => {
      throw new UserError('The camera has no picture at the moment.')
    })
  }

  #onPicture(picture) {
    const { rotation } = this.#settings
    if (rotation) turnOver(picture.yuv)
    this.#latest = { ...picture, rotation }
    this.#dark = this.#isDark(picture)
    this.#updateLook()
    this.#setHealth(true)
    this.emit('frame', this.#latest)
  }

  #onSound(pcm) {
    const block = {
      at: performance.now() - pcm.length / 2 / SAMPLES_PER_MS,
      pcm
    }
    const { recent } = this.#sounds
    const from = Math.min(block.at - KEPT_MS, this.tracks.HD.oldestAt)
    recent.push(block)
    while (recent[0].at < Math.max(from, block.at - 6 * KEPT_MS)) recent.shift()
    this.#sounds.emit('block', block)
    this.emit('audio', fromPcm(pcm))
  }

  #updateLook() {
    const { rotation, nightVision } = this.#settings
    const look = {
      turned: rotation === 180,
      night: nightVision === 'on' || (nightVision === 'auto' && this.#dark)
    }
    if (look.turned === this.#look.turned && look.night === this.#look.night)
      return
    this.#look = look
    this.#video.setLook(look)
    if (look.night === this.night) return
    this.night = look.night
    this.emit('night', this.night)
  }

  #setHealth(healthy) {
    if (healthy === this.healthy) return
    this.healthy = healthy
    this.emit('health', healthy)
  }
}

/** Throws a UserError for a source or microphone that cannot be used, unless `patient`, which keeps trying instead. */
export async function createMedia({ patient = false, ...options }) {
  const [source, mic] = patient
    ? []
    : await Promise.all([
        probeSource(options.source),
        options.mic && probeMicrophone(options.mic)
      ])
  return new Media({ ...options, probed: { source, mic } })
}
