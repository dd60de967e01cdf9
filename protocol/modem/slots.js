// The grid that the setup tone and the replies share: which tone sounds when.
export const SAMPLE_RATE = 16000
export const SYMBOL = 1024 // samples, so bins are 15.625 Hz apart
export const SYMBOL_MS = 64
export const LOW_BIN = 64 // 1 kHz
export const BINS = 384 // up to 7 kHz
export const NARROW_BINS = 176 // up to 3.75 kHz, which telephone audio carries
export const WINDOW = 12 // message bits that decide one tone

const GOLDEN = (Math.sqrt(5) - 1) / 2
const fraction = (x) => x - Math.floor(x)

export function scramble(a, b) {
  let x = Math.imul(a + 1, 0x9e3779b1) ^ Math.imul(b + 1, 0x7feb352d)
  x = Math.imul(x ^ (x >>> 16), 0x85ebca6b)
  x = Math.imul(x ^ (x >>> 13), 0xc2b2ae35)
  return (x ^ (x >>> 16)) >>> 0
}

/**
 * Lays out symbols with the given numbers of tones. A slot is one tone, picked
 * from `choices` neighbouring bins. A data slot reads WINDOW message bits at
 * `place` (0 to 1). Low slots count up and high slots count down through one
 * golden-ratio sequence, so any stretch of symbols covers the message evenly,
 * with or without the high ones.
 */
export function layOutSymbols(toneCounts, { bins, pilotShare }) {
  let id = 0
  let low = 0
  let high = 0
  return toneCounts.map((tones) => {
    const choices = bins / tones
    const symbol = { pilots: [], data: [] }
    for (let firstBin = 0; firstBin < bins; firstBin += choices) {
      const slot = { id: ++id, firstBin, choices }
      if (fraction(id * GOLDEN) < pilotShare) {
        symbol.pilots.push(slot)
        continue
      }
      slot.place = fraction((firstBin < NARROW_BINS ? low++ : --high) * GOLDEN)
      slot.masks = new Uint8Array(WINDOW)
      for (let age = 0; age < WINDOW; age++) {
        slot.masks[age] = 1 + (scramble(id, 1000 + age) % (choices - 1))
      }
      symbol.data.push(slot)
    }
    return symbol
  })
}

/**
 * A pilot's tone, and a data slot's tone when its bits are all zero. The
 * variant is the length of a setup message, or the slot of a reply.
 */
export const baseTone = (slot, variant) =>
  scramble(slot.id, variant) % slot.choices

export const stepCount = (byteCount) => 8 * byteCount + WINDOW - 1

function dataTone(slot, message, variant) {
  const step = Math.floor(slot.place * stepCount(message.length))
  let tone = baseTone(slot, variant)
  for (let age = 0; age < WINDOW && age <= step; age++) {
    const bit = step - age
    if ((message[bit >> 3] >> (bit & 7)) & 1) tone ^= slot.masks[age]
  }
  return tone
}

/** The bins, counted from LOW_BIN, that sound in one symbol of a message. */
export const soundingBins = ({ pilots, data }, message, variant) => [
  ...pilots.map((slot) => slot.firstBin + baseTone(slot, variant)),
  ...data.map((slot) => slot.firstBin + dataTone(slot, message, variant))
]
