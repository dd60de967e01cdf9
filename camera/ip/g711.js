// ITU-T G.711: one byte for a 16-bit sample, as a sign, a 3-bit segment and a 4-bit step.

function muLaw(sample) {
  const size = Math.min(Math.abs(sample), 32635) + 132
  const segment = 24 - Math.clz32(size)
  const step = (size >> (segment + 3)) & 15
  return ~((sample < 0 ? 128 : 0) | (segment << 4) | step) & 255
}

function aLaw(sample) {
  const size = sample < 0 ? ~sample : sample
  const segment = Math.max(0, 24 - Math.clz32(size))
  const step = (size >> (Math.max(1, segment) + 3)) & 15
  return ((sample < 0 ? 0 : 128) | (segment << 4) | step) ^ 0x55
}

/** The encoders, by their names in SDP. */
export const G711 = { PCMU: muLaw, PCMA: aLaw }
