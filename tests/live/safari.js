/**
 * Runs in every frame, and gives Chromium the rules of WebKit on an iPhone in Low Power Mode. The names in the comments
 * are WebKit's own.
 */
export function followSafariRules() {
  const shared = (window.top.safari ??= {
    session: { type: 'auto' },
    locks: [],
    lowPower: true
  })
  const refusal = (name) => Promise.reject(new DOMException('Refused', name))

  // A tap counts for a moment, and only in the frames that exist by then.
  const bornAt = Date.now()
  const justTapped = () =>
    shared.tappedAt >= bornAt && Date.now() - shared.tappedAt < 5000
  // It counts from the click: on a busy machine, sound could start between the lift and the click, which would then mute.
  addEventListener('click', () => (shared.tappedAt = Date.now()), true)

  // DOMAudioSession::setType holds for the whole page, and MediaDevices::getUserMedia obeys it.
  navigator.audioSession = shared.session
  const { getUserMedia } = MediaDevices.prototype
  MediaDevices.prototype.getUserMedia = function (constraints) {
    return ['auto', 'play-and-record'].includes(shared.session.type)
      ? getUserMedia.call(this, constraints)
      : refusal('InvalidStateError')
  }
  // Safari asks for the microphone again at each visit.
  navigator.permissions.query = async () => ({ state: 'prompt' })

  // RequireUserGestureForVideoDueToLowPowerMode
  const { play } = HTMLMediaElement.prototype
  Object.defineProperty(HTMLMediaElement.prototype, 'autoplay', { set() {} })
  HTMLMediaElement.prototype.play = function () {
    this.allowed ||= !shared.lowPower || justTapped()
    return this.allowed ? play.call(this) : refusal('NotAllowedError')
  }

  // shouldDocumentAllowWebAudioToAutoPlay.
  window.AudioContext = class extends AudioContext {
    #allowed = shared.session.type === 'play-and-record'
    get state() {
      return this.#allowed ? super.state : 'suspended'
    }
    async resume() {
      this.#allowed ||= justTapped()
      if (this.#allowed) await super.resume()
    }
  }

  navigator.wakeLock.request = async () => {
    const lock = { released: false, release: () => (lock.released = true) }
    shared.locks.push(lock)
    return lock
  }
}
