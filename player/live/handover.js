import { elapsed, PACKET } from '../../protocol/live/packets.js'

/**
 * Joins a stream's opening, which comes over HTTP, to its socket, so that `onPacket` gets each frame once and without a
 * gap. `onPresent` is called when the opening has reached the present; the socket should then start after `last()`.
 */
export function createHandover({ onPacket, onPresent }) {
  let format
  let last
  let handedOver = false

  return {
    /** The time of the newest frame, if that was of `quality`. */
    last: (quality) =>
      (format?.quality === 'SD') === (quality === 'SD') ? last : undefined,

    fromOpening(packet) {
      if (handedOver) return
      onPacket(packet)
      if (packet.kind === PACKET.format) {
        format = packet
        last = undefined
        return
      }
      last = packet.time
      if (elapsed(last, format.time) >= 0) onPresent()
    },

    fromSocket(packet) {
      const { kind, quality, time, data } = packet
      if (kind === PACKET.format) {
        handedOver = true
        // A camera that has restarted counts its time from zero again.
        const sameStream =
          quality === format?.quality &&
          String(data) === String(format.data) &&
          elapsed(time, last) >= 0
        if (!sameStream) last = undefined
      } else if (kind !== PACKET.sound && last !== undefined) {
        if (elapsed(time, last) <= 0) return
        last = undefined
      }
      onPacket(packet)
    }
  }
}
