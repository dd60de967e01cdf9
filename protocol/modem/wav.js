import { utf8ToBytes } from '@noble/hashes/utils.js'
import base64 from 'base64-js'
import { arrangePieces, renderPieces, TONE_SAMPLES } from './encode.js'
import { CYCLE_SYMBOLS, OPENING_SYMBOLS, REPEATS } from './format.js'
import { SAMPLE_RATE, SYMBOL } from './slots.js'

const HEADER_BYTES = 44

function toPcm(samples) {
  const pcm = new Int16Array(samples.length)
  for (let i = 0; i < samples.length; i++) pcm[i] = samples[i] * 32767
  return pcm
}

/** A silent 16-bit mono WAV file, and a view of its samples. */
function blankWav(sampleCount, sampleRate) {
  const file = new Uint8Array(HEADER_BYTES + 2 * sampleCount)
  const header = new DataView(file.buffer)
  file.set(utf8ToBytes('RIFF....WAVEfmt '))
  header.setUint32(4, file.length - 8, true)
  header.setUint32(16, 16, true) // size of the format chunk
  header.setUint16(20, 1, true) // PCM
  header.setUint16(22, 1, true) // channels
  header.setUint32(24, sampleRate, true)
  header.setUint32(28, 2 * sampleRate, true) // bytes per second
  header.setUint16(32, 2, true) // bytes per sample
  header.setUint16(34, 16, true) // bits per sample
  file.set(utf8ToBytes('data'), 36)
  header.setUint32(40, 2 * sampleCount, true)
  return { file, pcm: new Int16Array(file.buffer, HEADER_BYTES) }
}

/** Any sound with samples from -1 to 1, as a WAV file. */
export function soundWav({ samples, sampleRate }) {
  const { file, pcm } = blankWav(samples.length, sampleRate)
  pcm.set(toPcm(samples))
  return file
}

/** The file that the app plays: the sound of `encode(bytes)`. */
export function setupWav(bytes) {
  const { opening, phrase } = renderPieces(bytes)
  const { file, pcm } = blankWav(TONE_SAMPLES, SAMPLE_RATE)
  arrangePieces(pcm, toPcm(opening), toPcm(phrase))
  return file
}

/**
 * `setupWav(bytes)` in base64, in a third of the time: a cycle is a whole
 * number of base64 groups, so its text is made once and repeated.
 */
export function setupWavBase64(bytes) {
  const file = setupWav(bytes)
  const text = (from, to) => base64.fromByteArray(file.subarray(from, to))
  const cycle = 2 * CYCLE_SYMBOLS * SYMBOL
  const start = 3 * Math.ceil((HEADER_BYTES + 2 * OPENING_SYMBOLS * SYMBOL) / 3)
  return (
    text(0, start) +
    text(start, start + cycle).repeat(REPEATS) +
    text(start + REPEATS * cycle)
  )
}
