import { LISTENING_GAPS, SETUP_TONE_MS, setupWavBase64 } from 'protocol'
import { wait } from 'src/components/AddCamera/wait'
import { loadSound, playsWhileListening } from 'src/platform/sound'
import { raiseVolume } from 'src/platform/volume'

// The gap ends with this much for the microphone to close in. Every reply is over by then.
const CLOSING_MS = 150
const LONGEST_HEAD_START_MS = 500
const GAP_MS = LISTENING_GAPS[0].endMs - LISTENING_GAPS[0].startMs

/** The stretches of the file to play. Between them the microphone has the audio to itself. */
function stretches() {
  const gaps = playsWhileListening ? [] : LISTENING_GAPS
  const starts = [0, ...gaps.map((gap) => gap.endMs)]
  return starts.map((from, index) => ({
    from,
    to: gaps[index]?.startMs ?? SETUP_TONE_MS
  }))
}

/**
 * Plays the setup tone, and resolves when its last repeat has had time to be answered, or
 * when `signal` aborts. `onMicrophone(free)` says when the phone may listen, and
 * `onSound` that a stretch has begun.
 */
export async function playTone(sealed, { signal, onMicrophone, onSound }) {
  const sound = await loadSound(setupWavBase64(sealed))
  const restoreVolume = await raiseVolume?.()
  try {
    for (const { from, to } of stretches()) {
      if (signal.aborted) return
      const stop = await sound.play(from)
      onSound?.()
      await wait(to - from, signal)
      stop()
      onMicrophone(true)
      await wait(GAP_MS - CLOSING_MS, signal)
      onMicrophone(playsWhileListening)
      await wait(CLOSING_MS, signal)
    }
  } finally {
    restoreVolume?.()
    await sound.unload()
  }
}

/**
 * A playing of the tone that a screen can take over later. `began` resolves once it sounds or
 * has failed, and `follow(onMicrophone)` resolves to `ended` or `failed`.
 */
export function startTone(sealed) {
  const control = new AbortController()
  const { signal } = control
  let follower, onSound
  const sounded = new Promise((resolve) => (onSound = resolve))
  const ended = playTone(sealed, {
    signal,
    onSound,
    onMicrophone: (free) => signal.aborted || follower?.(free)
  }).then(
    () => 'ended',
    () => 'failed'
  )
  return {
    signal,
    began: Promise.race([sounded, ended]),
    stop: () => control.abort(),
    follow(onMicrophone) {
      follower = onMicrophone
      return ended
    }
  }
}

/**
 * Drawing the next screen takes longer than making the tone, and holds up the player. So this
 * starts the tone first, and resolves to it once it sounds. It stops when `signal` aborts.
 */
export async function startToneFirst(sealed, signal) {
  const tone = startTone(sealed)
  signal.addEventListener('abort', tone.stop)
  await Promise.race([tone.began, wait(LONGEST_HEAD_START_MS, signal)])
  return tone
}
