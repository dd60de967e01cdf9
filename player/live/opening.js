import { elapsed, PACKET, unpack } from '../../protocol/live/packets.js'
import { readSeries } from '../../protocol/live/series.js'

/**
 * Plays the body of a stream's opening. `onStart` is called once, as soon as it is known at which frame the opening
 * will end: with that frame's time, or with nothing when it holds no frames. Resolves with whether it got that far.
 */
export async function playOpening(body, { onPacket, onStart }) {
  let edge
  let promised
  let last
  const push = readSeries((bytes) => {
    const packet = unpack(bytes)
    if (packet.kind === PACKET.format) {
      edge = packet.time
    } else {
      // After a stall the first frame is newer than the format, and is the last too.
      if (last === undefined)
        onStart(
          (promised = elapsed(packet.time, edge) > 0 ? packet.time : edge)
        )
      last = packet.time
    }
    onPacket(packet)
  })
  const reader = body.getReader()
  for (let read; !(read = await reader.read()).done;) push(read.value)
  if (last === undefined) onStart()
  return last === promised
}
