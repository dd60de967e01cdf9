import { compand, pack, PACKET } from '../../protocol/live/packets.js'
import {
  closeMicrophone,
  openMicrophone,
  tapMicrophone
} from '../microphone.js'

const SPEECH = {
  echoCancellation: true,
  noiseSuppression: true,
  autoGainControl: true,
  channelCount: 1
}
const PROBLEMS = {
  NotAllowedError: 'denied',
  SecurityError: 'insecure',
  NotFoundError: 'noMicrophone'
}
// The last syllable is still in the microphone's buffers when the button is let go.
const TAIL_MS = 150

/** The server knows only its own address; from outside the home it is reached at the one that served this page. */
function withPageAddress(sdp) {
  const host = location.hostname.replace(/[[\]]/g, '')
  return sdp.replace(
    /a=candidate:\S+ 1 UDP \d+ (\S+) (\d+) typ host\r\n/i,
    (line, address, port) =>
      address === host
        ? line
        : `${line}a=candidate:page 1 UDP 1 ${host} ${port} typ host\r\n`
  )
}

/**
 * Sends the microphone to the camera. Speech goes over the socket from the first moment, and moves to WebRTC once that
 * connects, so a network that blocks UDP costs no wait. `onChange` gets `{ state, problem, path }`.
 */
export function createTalk({ send, onChange }) {
  let turn = null

  function finish(problem) {
    if (!turn) return
    const { stream, untap, peer, tail } = turn
    turn = null
    clearTimeout(tail)
    untap?.()
    peer?.close()
    if (stream) closeMicrophone(stream)
    send({ type: 'talk', on: false })
    onChange({ state: 'idle', problem })
  }

  async function offer(mine) {
    mine.peer = new RTCPeerConnection({ iceServers: [] })
    mine.peer.addTransceiver(mine.stream.getAudioTracks()[0], {
      direction: 'sendonly'
    })
    mine.peer.onconnectionstatechange = () => report(mine)
    await mine.peer.setLocalDescription()
    send({ type: 'offer', sdp: mine.peer.localDescription.sdp })
  }

  const overWebRtc = ({ peer }) => peer?.connectionState === 'connected'
  const report = (mine) =>
    turn === mine &&
    onChange({ state: 'talking', path: overWebRtc(mine) ? 'webrtc' : 'socket' })
  const stayOnSocket = (error) =>
    console.warn(`Talk stays on the socket: ${error.message}`)

  async function begin(mine) {
    onChange({ state: 'starting' })
    mine.stream = await openMicrophone({ constraints: SPEECH })
    if (turn !== mine) return closeMicrophone(mine.stream)
    mine.stream.getAudioTracks()[0].onended = () => finish('noMicrophone')
    if (!send({ type: 'talk', on: true })) return finish('offline')
    mine.untap = await tapMicrophone(mine.stream, (samples) => {
      if (!overWebRtc(mine))
        send(pack({ kind: PACKET.sound, data: compand(samples) }))
    })
    if (turn !== mine) return mine.untap()
    offer(mine).catch(stayOnSocket)
  }

  return {
    finish,

    set(on) {
      clearTimeout(turn?.tail)
      if (on && !turn) {
        const mine = (turn = {})
        begin(mine).catch(
          (error) => turn === mine && finish(PROBLEMS[error.name] ?? 'failed')
        )
      } else if (!on && turn) {
        turn.tail = setTimeout(finish, turn.stream ? TAIL_MS : 0)
      }
    },

    receive({ type, problem, sdp }) {
      if (!turn?.stream) return
      if (type === 'answer')
        turn.peer
          ?.setRemoteDescription({ type, sdp: withPageAddress(sdp) })
          .catch(stayOnSocket)
      else if (problem) finish(problem)
      else report(turn)
    }
  }
}
