const PHASES = 256
const LOBES = 12

function createKernel(half, cutoff) {
  const taps = 2 * half
  return Float32Array.from({ length: PHASES * taps }, (_, i) => {
    const t = (i % taps) - half + 1 - Math.floor(i / taps) / PHASES
    const angle = Math.PI * t * cutoff
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle
    return cutoff * sinc * Math.cos((Math.PI * t) / taps) ** 2
  })
}

/** Returns push(samples), which calls onSample at the new rate. */
export function createResampler(sampleRate, newRate, onSample) {
  if (!(sampleRate >= 8000 && sampleRate <= 96000)) {
    throw new RangeError(
      `The sample rate must be 8,000 to 96,000 Hz, not ${sampleRate}.`
    )
  }
  const step = sampleRate / newRate
  const half = step === 1 ? 1 : Math.ceil(LOBES * Math.max(1, step))
  const taps = 2 * half
  const kernel = createKernel(half, Math.min(1, 1 / step))
  // Each sample is stored twice, so the last `taps` always lie in one run.
  const recent = new Float32Array(2 * taps)
  let oldest = 0
  let position = 0
  return (samples) => {
    for (let n = 0; n < samples.length; n++) {
      const sample = samples[n]
      recent[oldest] = recent[oldest + taps] =
        Math.abs(sample) < 1e6 ? sample : 0
      if (++oldest === taps) oldest = 0
      for (; position < 1; position += step) {
        const row = Math.floor(position * PHASES) * taps
        let sum = 0
        for (let i = 0; i < taps; i++)
          sum += recent[oldest + i] * kernel[row + i]
        onSample(sum)
      }
      position -= 1
    }
  }
}
