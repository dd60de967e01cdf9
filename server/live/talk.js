import { pack, PACKET, unpack } from '#protocol'

// A phone sends sound all the while that it talks, silence included.
const VANISHED_MS = 3000
const HANDOVER_MS = 200
const MAX_BLOCK_BYTES = 2000

/** Lets one viewer at a time talk through each camera. `notifyPhones(cameraId, talking)` tells the other phones. */
export function createTalk({ links, peers, notifyPhones, log }) {
  const turns = new Map()

  function turnOf(viewer) {
    const turn = turns.get(viewer.camera.id)
    return turn?.viewer === viewer ? turn : null
  }

  function problemFor(viewer) {
    if (viewer.camera.role === 'guest') return 'guest'
    const report = links.reportOf(viewer.camera.serial)
    if (!report) return 'offline'
    if (!report.capabilities.speaker) return 'noSpeaker'
    return turns.has(viewer.camera.id) ? 'busy' : null
  }

  function end(viewer, problem) {
    const turn = turnOf(viewer)
    if (!turn) return
    turns.delete(viewer.camera.id)
    clearTimeout(turn.timer)
    turn.peer?.close()
    if (problem) viewer.tell({ type: 'talk', problem })
    notifyPhones(viewer.camera.id, false)
  }

  function forward({ viewer, timer }, packet) {
    // WebRTC would otherwise outlast a socket whose access has ended.
    if (!viewer.connected()) return end(viewer)
    timer.refresh()
    viewer.channel.speak(packet)
  }

  return {
    end,

    begin(viewer) {
      if (turnOf(viewer)) return
      const problem = problemFor(viewer)
      viewer.tell({ type: 'talk', problem })
      if (problem) return
      const timer = setTimeout(() => end(viewer, 'failed'), VANISHED_MS)
      turns.set(viewer.camera.id, { viewer, timer, opusAt: -Infinity })
      viewer.channel.toCamera({ type: 'talk' })
      notifyPhones(viewer.camera.id, true)
    },

    /** Sound from the socket, which gives way as soon as WebRTC delivers. */
    speak(viewer, bytes) {
      const turn = turnOf(viewer)
      if (
        !turn ||
        bytes.length > MAX_BLOCK_BYTES ||
        unpack(bytes)?.kind !== PACKET.sound
      )
        return
      if (performance.now() - turn.opusAt > HANDOVER_MS) forward(turn, bytes)
    },

    async answer(viewer, offer) {
      const turn = turnOf(viewer)
      if (!turn || turn.offered) return
      turn.offered = true
      try {
        turn.peer = await peers.answer(offer, (data) => {
          if (turnOf(viewer) !== turn) return
          turn.opusAt = performance.now()
          forward(turn, pack({ kind: PACKET.opus, data }))
        })
        if (turnOf(viewer) === turn)
          viewer.tell({ type: 'answer', sdp: turn.peer.sdp })
        else turn.peer.close()
      } catch (error) {
        log.warn(
          `Talk stays on the socket, because WebRTC could not start: ${error.message}`
        )
      }
    }
  }
}
