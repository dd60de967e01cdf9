import { countPackets, PACKET, QUALITIES, unpack } from '#protocol'
import { Replay } from './replay.js'

// Long enough for a page to open its socket, or for a viewer to come back from another screen.
const LINGER_MS = 3000
const CALL_AGAIN_MS = 5000
const MAX_KEY_WAIT_MS = 3000
const MAX_SPEECH_BYTES = 64 * 1024

/**
 * One watched camera: its single upload, fanned out to its viewers. `call()` asks the camera to open that upload, and
 * `hdState()` gives the `hd` of its latest report.
 */
export class Channel {
  viewers = new Set()
  #upload = null
  #replays = {}
  #wanted = {}
  #lingerUntil = {}
  #calledAt = -Infinity
  #call
  #hdState

  constructor(call, hdState = () => 'ready') {
    this.#hdState = hdState
    this.#call = call
  }

  get idle() {
    return (
      !this.viewers.size && !QUALITIES.some((quality) => this.#wanted[quality])
    )
  }

  /**
   * Starts the upload for a page that is loading. SD may be needed as a stopgap. H.265 is left until the page says
   * whether it can show it, so that nothing is transcoded in vain.
   */
  expectPage(quality) {
    this.#linger('SD')
    if (this.#hdState() !== 'h265') this.#linger(quality)
    this.update()
  }

  /**
   * Adds a viewer, or changes what it gets. It gets SD until HD has its next keyframe, when `meanwhile` is SD or when
   * the camera needs a moment to make HD.
   */
  watch(viewer, { quality, h265, meanwhile, sound, after }) {
    const hd = this.#hdState()
    const asked = quality === 'HD' && h265 && hd === 'h265' ? 'H265' : quality
    const delayed = asked === 'HD' && hd !== 'ready' && !this.#replays.HD
    this.viewers.add(viewer)
    viewer.sound = sound
    if (viewer.asked !== asked) {
      Object.assign(viewer, { asked, askedAt: performance.now() })
      this.#feed(viewer, meanwhile === 'SD' || delayed ? 'SD' : asked, after)
    }
    this.update()
  }

  leave(viewer) {
    if (!this.viewers.delete(viewer) || !viewer.asked) return
    this.#linger(viewer.asked)
    this.update()
  }

  /** Brings the upload in line with who is watching. */
  update({ callNow = false } = {}) {
    const now = performance.now()
    const viewers = [...this.viewers]
    const wanted = { sound: viewers.some(({ sound }) => sound) }
    for (const quality of QUALITIES) {
      wanted[quality] =
        this.#lingerUntil[quality] > now ||
        viewers.some((viewer) => [viewer.asked, viewer.gets].includes(quality))
      if (!wanted[quality]) delete this.#replays[quality]
    }
    const changed = Object.keys(wanted).some(
      (name) => wanted[name] !== this.#wanted[name]
    )
    this.#wanted = wanted
    if (changed) this.toCamera({ type: 'want', ...wanted })
    if (
      this.#upload ||
      this.idle ||
      (!callNow && now - this.#calledAt < CALL_AGAIN_MS)
    )
      return
    this.#calledAt = now
    this.#call()
  }

  attach(socket) {
    this.hangUp()
    this.#upload = socket
    const count = countPackets((ack) => socket.send(JSON.stringify(ack)))
    socket.on('message', (bytes, binary) => {
      if (!binary || this.#upload !== socket) return
      count()
      this.#receive(bytes)
    })
    socket.on('close', () => this.#upload === socket && this.hangUp())
    this.toCamera({ type: 'want', ...this.#wanted })
  }

  hangUp() {
    this.#upload?.terminate()
    this.#upload = null
    this.#replays = {}
  }

  toCamera(message) {
    this.#upload?.send(JSON.stringify(message))
  }

  /** Speech that the camera cannot take now is not worth hearing later. */
  speak(packet) {
    if (this.#upload?.bufferedAmount < MAX_SPEECH_BYTES)
      this.#upload.send(packet)
  }

  #linger(quality) {
    this.#lingerUntil[quality] = performance.now() + LINGER_MS
  }

  #feed(viewer, quality, after) {
    if (viewer.gets === quality) return
    viewer.gets = quality
    this.#replays[quality]?.sendTo(viewer.flow, after)
  }

  #receive(bytes) {
    const packet = unpack(bytes)
    if (!packet || packet.kind === PACKET.opus) return
    const { kind, quality } = packet
    if (kind === PACKET.sound) {
      for (const viewer of this.viewers)
        if (viewer.sound) viewer.flow.offer(bytes)
    } else if (kind === PACKET.format && this.#wanted[quality]) {
      this.#replays[quality] = new Replay(bytes)
      for (const viewer of this.viewers)
        if (viewer.gets === quality) viewer.flow.replay([bytes])
    } else if (this.#replays[quality]) {
      this.#relayFrame(bytes, packet)
    }
  }

  #relayFrame(bytes, packet) {
    const { quality } = packet
    const replay = this.#replays[quality]
    replay.add(bytes, packet)
    for (const viewer of this.viewers) {
      if (viewer.gets === quality) viewer.flow.offer(bytes)
      else if (
        viewer.asked === quality &&
        (replay.atKeyframe ||
          performance.now() - viewer.askedAt > MAX_KEY_WAIT_MS)
      )
        this.#feed(viewer, quality)
    }
  }
}
