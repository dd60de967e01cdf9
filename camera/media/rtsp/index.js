// Reads an RTSP camera in this process. Its video is only passed on, for which ffmpeg would cost a process, a frame of
// delay and the camera's own timestamps.
import { readRtp } from '#protocol'
import { explain, SourceError } from '../errors.js'
import { createLiveReader } from '../frames.js'
import { openRtsp } from './connection.js'
import { readDescription } from './sdp.js'
import { soundReaderFor } from './sound.js'
import { openPorts } from './udp.js'
import { assemblePictures } from './video.js'

const VIDEO_CODECS = { H264: 'h264', H265: 'h265', HEVC: 'h265' }
const FIRST_PACKET_S = 6
// Some servers hold video back until its next keyframe, and meanwhile send only sound or reports.
const FIRST_PICTURE_S = 130
const MAX_KEEP_ALIVE_MS = 25_000
const MAX_REDIRECTS = 3

/** Marks a failure that another transport might not have. */
const ofTransport = (error) => Object.assign(error, { tryOther: true })
const refusalOf = ({ status }) =>
  explain(`${status} `, `it answered with status ${status}`)

/** The parameter sets that a description holds, as Annex B. */
const parameterSetsOf = ({ parameters }) =>
  Buffer.concat(
    ['parameter-sets', 'vps', 'sps', 'pps']
      .flatMap((name) => parameters[`sprop-${name}`]?.split(',') ?? [])
      .flatMap((set) => [Buffer.of(0, 0, 1), Buffer.from(set, 'base64')])
  )

/** Connects and asks for the description. A login never follows a redirect to another host. */
async function describe(camera, options, redirects = MAX_REDIRECTS) {
  const { address } = camera
  const connection = await openRtsp(camera, options)
  try {
    const offered = await connection.request('OPTIONS', address)
    const answer = await connection.request('DESCRIBE', address, {
      Accept: 'application/sdp'
    })
    if (answer.status === 200)
      return {
        connection,
        ...readDescription(answer, address),
        keepAlive: /GET_PARAMETER/.test(offered.headers.public)
          ? 'GET_PARAMETER'
          : 'OPTIONS'
      }
    const moved = URL.parse(answer.headers.location)
    if (!redirects || !/^rtsps?:/.test(moved)) throw refusalOf(answer)
    connection.close()
    const login = moved.hostname === new URL(address).hostname && camera
    return describe({ ...login, address: moved.href }, options, redirects - 1)
  } catch (error) {
    connection.close()
    throw error
  }
}

/** The tracks to read, or null when ffmpeg has to read this camera. */
function chooseTracks(tracks, wantsSound) {
  const video = tracks.find(({ kind }) => kind === 'video')
  if (!video) throw new SourceError('noPicture')
  const sounds = tracks
    .filter(({ kind }) => wantsSound && kind === 'audio')
    .sort((a, b) => a.backchannel - b.backchannel)
  const audio = sounds.find(soundReaderFor)
  const known = VIDEO_CODECS[video.codec] && (audio || !sounds.length)
  return known && !video.encrypted ? { video, audio } : null
}

async function play(camera, transport, handlers) {
  const { sound, signal, onOpen, onFrame, onLoss, onSound } = handlers
  const channels = new Map()
  let playing = false
  let heard = false
  const { connection, url, tracks, keepAlive } = await describe(camera, {
    signal,
    canWait: handlers.canWait,
    onPacket(channel, bytes) {
      heard = true
      const packet = channels.has(channel) && readRtp(bytes)
      if (packet) channels.get(channel).push(packet)
    },
    // A camera that is not told keeps the session, and has few to give.
    beforeClosing: () => playing && connection.notify('TEARDOWN', url)
  })
  const cleanups = [connection.close]
  let opened = false

  async function setUp(track, { push, lose }) {
    const receiver = {
      push(packet) {
        heard = true
        if (packet.type === track.type) push(packet)
      },
      lose
    }
    const ports =
      transport === 'udp' && (await openPorts(connection.socket, receiver))
    if (ports) cleanups.push(ports.close)
    const first = ports ? ports.port : 2 * channels.size
    const answer = await connection.request('SETUP', track.url, {
      Transport: ports
        ? `RTP/AVP;unicast;client_port=${first}-${first + 1}`
        : `RTP/AVP/TCP;unicast;interleaved=${first}-${first + 1}`
    })
    const given = answer.headers.transport ?? ''
    if (
      answer.status !== 200 ||
      (!ports && /client_port/.test(given) && !/TCP/.test(given))
    )
      return { refusal: refusalOf(answer) }
    const numberOf = (name) =>
      Number(new RegExp(`${name}=(\\d+)`).exec(given)?.[1] ?? first)
    if (!ports) channels.set(numberOf('interleaved'), receiver)
    else if (numberOf('server_port') % 65_536)
      ports.greet(numberOf('server_port') % 65_536)
    return { timeoutS: /timeout=(\d+)/.exec(answer.headers.session)?.[1] }
  }

  try {
    const chosen = chooseTracks(tracks, sound)
    if (!chosen) return false
    const codec = VIDEO_CODECS[chosen.video.codec]
    const reader = createLiveReader(codec, handlers.allocate)
    reader.read(parameterSetsOf(chosen.video))
    let audio = false
    let waitedS = 0

    function open() {
      if (opened) return
      opened = true
      const { width = null, height = null } = reader.format() ?? {}
      onOpen({ video: { codec, width, height }, audio })
    }

    const pictures = assemblePictures(codec, {
      rate: chosen.video.rate || 90_000,
      onLoss,
      onPicture(bytes, time) {
        const frame = reader.read(bytes, time)
        waitedS = Infinity
        open()
        onFrame(frame)
      }
    })
    const { refusal, timeoutS } = await setUp(chosen.video, pictures).catch(
      (error) => {
        // Some cameras hang up on a transport that they lack.
        if (error.reason === 'login' || signal.aborted) throw error
        return { refusal: error }
      }
    )
    if (refusal)
      throw refusal.reason === 'busy' ? refusal : ofTransport(refusal)

    if (chosen.audio) {
      const sounds = soundReaderFor(chosen.audio)(chosen.audio, onSound)
      if (sounds.stop) cleanups.push(sounds.stop)
      sounds.ended?.then(connection.close)
      audio = !(await setUp(chosen.audio, sounds)).refusal
    }
    const answer = await connection.request('PLAY', url, {
      Range: 'npt=0.000-'
    })
    if (answer.status !== 200) throw refusalOf(answer)
    playing = true

    const pulse = setInterval(
      () => connection.notify(keepAlive, url),
      Math.min(MAX_KEEP_ALIVE_MS, (Number(timeoutS) || Infinity) * 400)
    )
    const patience = setInterval(() => {
      if (++waitedS < FIRST_PACKET_S) return
      if (waitedS > FIRST_PICTURE_S) return clearInterval(patience)
      if (!heard) return connection.close()
      open()
      onFrame(null)
    }, 1000)
    cleanups.push(() => [pulse, patience].forEach(clearInterval))
    const error = await connection.closed
    if (opened) throw error
    throw ofTransport(
      new SourceError(
        'noAnswer',
        'it accepted the connection, but sent no video'
      )
    )
  } finally {
    await Promise.all(cleanups.map((cleanup) => cleanup()))
  }
}

/**
 * Reads a camera until it fails or `signal` aborts, and then rejects. It resolves with false, having read nothing, when
 * the camera uses a codec that only ffmpeg knows. TCP comes first, since it loses no packets.
 */
export async function readRtsp({ rtsp: camera, transport }, handlers) {
  try {
    return await play(camera, transport ?? 'tcp', handlers)
  } catch (error) {
    if (transport || !error.tryOther) throw error
    return play(camera, 'udp', handlers)
  }
}
