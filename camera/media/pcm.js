import { SOUND_RATE } from '#protocol'

// All sound inside the agent is 16 kHz mono.
export const SAMPLE_RATE = SOUND_RATE
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000
/** Sound travels in blocks of 40 ms. */
export const BLOCK_SAMPLES = 40 * SAMPLES_PER_MS
export const PCM_FORMAT = [
  '-f',
  's16le',
  '-ar',
  String(SAMPLE_RATE),
  '-ac',
  '1'
]
export const PCM_OUTPUT = ['-flush_packets', '1', ...PCM_FORMAT]

export function fromPcm(bytes) {
  const samples = new Float32Array(bytes.length >> 1)
  for (let i = 0; i < samples.length; i++)
    samples[i] = (((bytes[i * 2 + 1] << 24) >> 16) | bytes[i * 2]) / 32768
  return samples
}

export function toPcm(samples, gain = 1) {
  const bytes = Buffer.allocUnsafe(samples.length * 2)
  for (let i = 0; i < samples.length; i++) {
    bytes.writeInt16LE(
      Math.round(Math.max(-1, Math.min(1, samples[i] * gain)) * 32767),
      i * 2
    )
  }
  return bytes
}

/** Returns a function that takes a pipe's chunks and calls `onBlock` with a fresh buffer for each `size` bytes. */
export function inBlocks(size, onBlock) {
  let block = Buffer.allocUnsafeSlow(size)
  let filled = 0
  return (chunk) => {
    for (let at = 0; at < chunk.length;) {
      const copied = chunk.copy(block, filled, at)
      at += copied
      filled += copied
      if (filled < size) return
      onBlock(block)
      block = Buffer.allocUnsafeSlow(size)
      filled = 0
    }
  }
}

export const readSound = (onBlock) => inBlocks(BLOCK_SAMPLES * 2, onBlock)
