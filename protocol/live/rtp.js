const HEADER_BYTES = 12

/** The fields and payload of an RTP packet; null for RTCP, which may share its port, and for anything cut short. */
export function readRtp(packet) {
  if (packet.length <= HEADER_BYTES || (packet[1] >= 192 && packet[1] <= 223))
    return null
  const twoBytes = (at) => (packet[at] << 8) | packet[at + 1]
  let start = HEADER_BYTES + (packet[0] & 15) * 4
  if (packet[0] & 16) start += 4 + twoBytes(start + 2) * 4
  const end = packet.length - (packet[0] & 32 ? packet.at(-1) : 0)
  if (start >= end) return null
  return {
    marker: packet[1] > 127,
    type: packet[1] & 127,
    sequence: twoBytes(2),
    stamp: (twoBytes(4) << 16) | twoBytes(6),
    payload: packet.subarray(start, end)
  }
}
