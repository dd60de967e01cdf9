// Packets in an HTTP body, each behind its length.
const LENGTH_BYTES = 4

export function lengthOf(packet) {
  const bytes = new Uint8Array(LENGTH_BYTES)
  new DataView(bytes.buffer).setUint32(0, packet.length)
  return bytes
}

/** Returns a function that takes a body's chunks and calls `onPacket` with each whole packet. */
export function readSeries(onPacket) {
  let part = new Uint8Array(LENGTH_BYTES)
  let isLength = true
  let filled = 0
  return (chunk) => {
    for (let at = 0; at < chunk.length;) {
      const taken = chunk.subarray(at, at + part.length - filled)
      part.set(taken, filled)
      at += taken.length
      filled += taken.length
      if (filled < part.length) return
      if (!isLength) onPacket(part)
      part = new Uint8Array(
        isLength ? new DataView(part.buffer).getUint32(0) : LENGTH_BYTES
      )
      isLength = !isLength
      filled = 0
    }
  }
}
