// The two ways of sending a sealed message that take time: as a tone, and over Bluetooth.
import {
  BLUETOOTH,
  BLUETOOTH_RESULTS,
  LISTENING_GAPS,
  SETUP_TONE_MS,
  toPieces
} from 'protocol'
import { loadSetupTone, playsWhileListening } from 'src/platform/sound'
import { raiseVolume } from 'src/platform/volume'

// The gap ends with this much for the microphone to close in. Every reply is over by then.
const CLOSING_MS = 150
const GAP_MS = LISTENING_GAPS[0].endMs - LISTENING_GAPS[0].startMs
const READ_EVERY_MS = 250

/** Resolves after `ms`, or as soon as `signal` aborts. */
export const wait = (ms, signal) =>
  new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', finish)
      resolve()
    }
    const timer = setTimeout(finish, signal?.aborted ? 0 : ms)
    signal?.addEventListener('abort', finish)
  })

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
 * when `signal` aborts. `onMicrophone(free)` says when the phone may listen.
 */
export async function playTone(sealed, { signal, onMicrophone }) {
  const sound = await loadSetupTone(sealed)
  const restoreVolume = await raiseVolume?.()
  try {
    for (const { from, to } of stretches()) {
      if (signal.aborted) return
      const stop = await sound.play(from)
      await wait(to - from, signal)
      stop()
      onMicrophone(true)
      await wait(GAP_MS - CLOSING_MS, signal)
      onMicrophone(playsWhileListening)
      await wait(CLOSING_MS, signal)
    }
  } finally {
    await restoreVolume?.()
    await sound.unload()
  }
}

/** A blank camera's public key in hex, or null. An agent of 0.1.0 has nothing to read. */
export async function readPublicKey(link) {
  const bytes = await link.read(BLUETOOTH.publicKey).catch(() => [])
  const digits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'))
  return digits.join('') || null
}

/** Writes the sealed message, then reports the camera's result until `signal` aborts. */
export async function sendByBluetooth(link, sealed, { signal, onResult }) {
  for (const piece of toPieces(sealed, link.pieceSize)) {
    if (!signal.aborted) await link.write(piece)
  }
  while (!signal.aborted) {
    const result = BLUETOOTH_RESULTS[(await link.read(BLUETOOTH.result))[0]]
    if (result && result !== 'waiting') onResult(result)
    await wait(READ_EVERY_MS, signal)
  }
}
