// Helpers for the modem's tests.
import { createRandom, decodeAll } from '../../bench/sound/signal.js'
import { createDecoder } from './decode.js'
import { encode } from './encode.js'

export function randomBytes(length, seed = 1) {
  const random = createRandom(seed)
  return new Uint8Array(length).map(() => random(0, 256))
}

/** A stretch of a sound, in seconds. */
export const cut = ({ samples, sampleRate }, from, to) => ({
  samples: samples.subarray(from * sampleRate, to * sampleRate),
  sampleRate
})

export const tone = (bytes, from, to) => cut(encode(bytes), from, to)

export const silence = (seconds) => ({
  samples: new Float32Array(seconds * 16000),
  sampleRate: 16000
})

/** The messages that one decoder finds in these sounds, played in turn. */
export function hear(...sounds) {
  const decoder = createDecoder(sounds[0].sampleRate)
  return sounds.flatMap(({ samples }) => decodeAll(decoder, samples))
}
