const hex = (bytes) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')

/** Profile, compatible profiles, tier and level, constraints. */
function h265Name(hvcC) {
  let compatible = 0
  for (let bit = 0; bit < 32; bit++)
    compatible += ((hvcC[2 + (bit >> 3)] >> (7 - (bit & 7))) & 1) * 2 ** bit
  const level = (hvcC[1] & 32 ? 'H' : 'L') + hvcC[12]
  return `hvc1.${hvcC[1] & 31}.${compatible.toString(16)}.${level}.${hex(hvcC.subarray(6, 7))}`
}

/** The name that ISO 14496-15 gives a stream, by which a browser is asked about it. */
export const codecName = ({ codec, config }) =>
  codec === 'h265' ? h265Name(config) : `avc1.${hex(config.subarray(1, 4))}`
