import { PACKET, readFormat } from '../../protocol/live/packets.js'
import { connect } from './connection.js'
import { createListening } from './listening.js'
import { canShow, hasMediaSource, openScreen, showsH265 } from './screen.js'
import { createUnsticker, skipToPresent } from './skipping.js'
import { watchStalls } from './stalls.js'
import { createTalk } from './talk.js'

const CHECK_MS = 250
const MAX_DECODE_FAILURES = 3
const FORGIVE_AFTER_S = 5

/**
 * Plays one camera in `video`. `onState` gets `{ state, quality, slow, reason, aspect, soundNeedsTap }`, where `state` is
 * connecting, playing, stalled, paused, needsTap, offline, noVideo, unsupported, expired or tooMany. `reason` says why a
 * camera has no video, and `aspect`, the picture's width over its height, comes once a picture has been painted.
 */
export function createPlayer({
  video,
  url,
  far,
  quality,
  active,
  onState,
  onTalk
}) {
  const wanted = { quality, muted: true, active }
  const listening = createListening()
  const unstick = createUnsticker(video)
  const talk = createTalk({
    send: (message) => connection?.send(message),
    onChange(change) {
      listening.duck(change.state !== 'idle')
      onTalk(change)
    }
  })
  let connection = null
  let screen = null
  let stalls = watchStalls(performance.now())
  let trouble = null
  let reason
  let h265 = showsH265
  let codec
  let streaming = quality
  let decodeFailures = 0
  let position = 0
  let painted = false
  let needsTap = false
  let reported

  const awake = () => wanted.active && !document.hidden

  function report() {
    const now = performance.now()
    const obstacle = awake() ? (trouble ?? (needsTap && 'needsTap')) : 'paused'
    const motion = stalls.state(now)
    // A picture that moves, but shows the past, is not live.
    const state =
      obstacle ||
      (motion === 'playing' && screen?.isLate() ? 'stalled' : motion)
    const next = {
      state,
      quality: streaming,
      slow: !obstacle && stalls.slow(now),
      reason: state === 'noVideo' ? reason : undefined,
      aspect: (painted && video.videoWidth / video.videoHeight) || undefined,
      soundNeedsTap: listening.needsTap()
    }
    if (JSON.stringify(next) === JSON.stringify(reported)) return
    reported = next
    video.dataset.state = state
    onState(next)
  }

  function disconnect(why) {
    talk.finish()
    listening.stop()
    connection?.close()
    connection = null
    trouble = why
    report()
  }

  function onPacket({ kind, quality, time, data }) {
    if (kind === PACKET.sound) return wanted.muted || listening.play(data)
    if (kind !== PACKET.format)
      return screen?.show({ key: kind === PACKET.key, time, data })
    const format = readFormat(data)
    codec = format.codec
    if (!canShow(format)) return giveUpH265() || disconnect('unsupported')
    screen ??= openScreen(video)
    screen.restart(format, time)
    streaming = quality === 'SD' ? 'SD' : 'HD'
  }

  /** A device may claim H.265 and still fail on this camera's. It then asks for H.264. */
  function giveUpH265() {
    if (!h265 || codec !== 'h265') return false
    h265 = false
    if (connection) reconnect()
    return true
  }

  function onMessage(message) {
    if (message.type !== 'status') return talk.receive(message)
    if (trouble && !message.trouble) stalls = watchStalls(performance.now())
    trouble = message.trouble
    reason = message.reason
    report()
  }

  function reconnect() {
    connection?.close()
    talk.finish()
    trouble = null
    stalls = watchStalls(performance.now())
    connection = connect({
      url,
      far,
      wanted: () => ({ quality: wanted.quality, sound: !wanted.muted, h265 }),
      onPacket,
      onMessage,
      onLost: () => talk.finish('offline'),
      onRefused: disconnect
    })
    report()
  }

  function followVisibility() {
    if (!awake()) disconnect(null)
    else if (!connection) reconnect()
  }

  /** A phone pauses video for calls and in the background. In Low Power Mode it plays only after a tap. */
  function play() {
    if (!video.paused || !connection) return
    video.play().catch(({ name }) => {
      if (name === 'NotAllowedError') needsTap = true
      report()
    })
  }

  function onPlay() {
    if (!needsTap) return
    needsTap = false
    stalls = watchStalls(performance.now())
    // What came in while it waited is the past.
    skipToPresent(video)
  }

  function check() {
    const advanced = video.currentTime > position && !video.seeking
    if (advanced && !screen?.isLate()) stalls.moved(performance.now())
    painted ||= advanced
    unstick(advanced, performance.now())
    position = video.currentTime
    if (position > FORGIVE_AFTER_S) decodeFailures = 0
    play()
    report()
  }

  video.addEventListener('error', () => {
    screen = null
    if (giveUpH265()) return
    if (++decodeFailures >= MAX_DECODE_FAILURES) disconnect('unsupported')
    else if (connection) reconnect()
  })
  video.addEventListener('loadeddata', () => {
    stalls.moved(performance.now())
    report()
  })
  video.requestVideoFrameCallback?.(() => {
    painted = true
    report()
  })
  video.addEventListener('play', onPlay)
  video.addEventListener('timeupdate', check)
  setInterval(check, CHECK_MS)
  document.addEventListener('visibilitychange', followVisibility)
  followVisibility()
  // Opened while the socket connects, rather than after it.
  if (hasMediaSource) screen = openScreen(video)

  return {
    talk: talk.set,
    /** Takes any of `quality`, `muted` and `active`. Called within a tap, it also starts whatever waits for one. */
    set(changes) {
      if (changes.quality && changes.quality !== wanted.quality)
        stalls.forgive(performance.now())
      Object.assign(wanted, changes)
      followVisibility()
      connection?.watch()
      play()
      if (wanted.muted) listening.stop()
      else if (video.readyState && connection) listening.start()
    }
  }
}
