import { randomInt } from 'node:crypto'
import {
  encodeGreeting,
  GREETING_PERIOD_MS,
  GREETING_VARIANTS
} from '#protocol'
import { PAIRING_MS } from '../setup/mode.js'

// The replies that explain a failure get the speaker to themselves.
const AFTER_FAILURE_MS = 12_000

/**
 * Greets every few seconds, for half an hour from the start or from `wake()`, so that a camera
 * which nobody adds falls silent. It pauses while the camera tries a network, and skips
 * one greeting when it `isHearing()` a tone, which its own speaker would drown.
 */
export function startGreeting({ setup, speaker, publicKey, isHearing, log }) {
  let until = 0
  let trying = false
  let skipped = false
  let timer = null

  function greet() {
    timer = null
    if (performance.now() > until) return
    const { shortest, longest } = GREETING_PERIOD_MS
    timer = setTimeout(greet, randomInt(shortest, longest))
    skipped = !skipped && isHearing()
    if (skipped) return
    const variant = randomInt(GREETING_VARIANTS)
    const { samples, sampleRate } = encodeGreeting(publicKey, variant)
    speaker
      .play(samples, sampleRate, { volume: 100 })
      .catch((error) => log.warn(`Could not greet: ${error.message}`))
  }

  function wake() {
    until = performance.now() + PAIRING_MS
    if (!trying) timer ??= setTimeout(greet)
  }

  function pause() {
    trying = true
    clearTimeout(timer)
    timer = null
  }

  function onSettled({ approved }) {
    pause()
    if (approved) return
    trying = false
    timer = setTimeout(greet, AFTER_FAILURE_MS)
  }

  setup.on('status', pause).on('settled', onSettled)
  wake()
  return {
    wake,
    stop() {
      setup.off('status', pause).off('settled', onSettled)
      pause()
    }
  }
}
