// Talking through an IP camera: ONVIF's RTSP backchannel, with G.711 interleaved on TCP.
import { randomBytes } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { createResampler } from '../../protocol/modem/resample.js'
import { SAMPLE_RATE, fromPcm } from '../media/pcm.js'
import { openRtsp } from '../media/rtsp/connection.js'
import { readDescription } from '../media/rtsp/sdp.js'

const REQUIRE = { Require: 'www.onvif.org/ver20/backchannel' }
// An open backchannel keeps other apps from talking, and some doorbells from ringing.
const IDLE_MS = 3000
const KEEP_ALIVE_MS = 20_000
const MAX_BACKLOG_MS = 2000
const PACKET_MS = 40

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
const G711 = { PCMU: muLaw, PCMA: aLaw }

async function describe(camera, signal) {
  const rtsp = await openRtsp(camera, { signal, headers: REQUIRE })
  try {
    const answer = await rtsp.request('DESCRIBE', camera.address, {
      Accept: 'application/sdp'
    })
    const { url, tracks } = readDescription(answer, camera.address)
    const [offer] = tracks
      .filter(({ kind, backchannel }) => kind === 'audio' && backchannel)
      .flatMap((track) =>
        track.formats
          .filter(({ codec, rate }) => G711[codec] && rate === 8000)
          .map((format) => ({ ...format, trackUrl: track.url }))
      )
    if (!offer) throw new Error('it offers no G.711 backchannel')
    return { rtsp, url, ...offer }
  } catch (error) {
    rtsp.close()
    throw error
  }
}

/** Whether `{address, username, password}` can be talked through. Nothing is set up. */
export const hasBackchannel = async (camera, signal) =>
  /^rtsps?:/.test(camera.address) &&
  describe(camera, signal).then(
    ({ rtsp }) => (rtsp.close(), true),
    () => false
  )

/** Gives `send(samples)`, for one packet at 8 kHz, and `hangUp()`. */
async function dial(camera, { timestamps = true }, signal) {
  const { rtsp, url, trackUrl, type, codec } = await describe(camera, signal)
  async function insist(method, ...rest) {
    const answer = await rtsp.request(method, ...rest)
    if (answer.status === 200) return answer
    throw new Error(`it answered ${method} with ${answer.status}`)
  }
  let channel
  try {
    const { headers } = await insist('SETUP', trackUrl, {
      Transport: 'RTP/AVP/TCP;unicast;interleaved=0-1'
    })
    channel = Number(/interleaved=(\d+)/.exec(headers.transport)?.[1] ?? 0)
    await insist('PLAY', url)
  } catch (error) {
    rtsp.close()
    throw error
  }
  const keepAlive = setInterval(rtsp.notify, KEEP_ALIVE_MS, 'OPTIONS', url)
  rtsp.closed.then(() => clearInterval(keepAlive))

  // Four bytes of interleaving, then the RTP header, which ends in a random source id.
  const header = Buffer.concat([Buffer.alloc(12), randomBytes(4)])
  header.set([0x24, channel, 0, 0, 0x80])
  let packets = 0
  let time = 0
  return {
    send(samples) {
      if (!rtsp.socket.writable) throw new Error('it hung up')
      header.writeUInt16BE(12 + samples.length, 2)
      header[5] = (packets === 0 ? 0x80 : 0) | type
      header.writeUInt16BE(packets++ % 2 ** 16, 6)
      header.writeUInt32BE(timestamps ? time % 2 ** 32 : 0, 8)
      time += samples.length
      const codes = Uint8Array.from(samples, G711[codec])
      rtsp.socket.write(Buffer.concat([header, codes]))
    },
    hangUp: () => rtsp.request('TEARDOWN', url).then(rtsp.close, rtsp.close)
  }
}

/**
 * A speaker's sink (see media/sinks.js) that is connected only while there is sound.
 * `findCamera()` gives `{address, username, password}`; `habits` are the brand's `talk`.
 */
export function createBackchannel(findCamera, { habits = {}, log }) {
  const { packetBytes = PACKET_MS * 8 } = habits
  let closing = new AbortController()
  const waiting = []
  const resample = createResampler(SAMPLE_RATE, 8000, (sample) =>
    waiting.push(Math.round(Math.max(-1, Math.min(1, sample)) * 32767))
  )
  let lastWriteAt = -Infinity
  let call = null
  let refused = false

  const quietMs = () => performance.now() - lastWriteAt

  /** Sends what is waiting, at its own pace, until nothing has come for a while. */
  async function talk({ signal }) {
    const line = await dial(await findCamera(), habits, signal)
    let dueAt = 0
    try {
      while (waiting.length || quietMs() < IDLE_MS) {
        const isEnd = waiting.length > 0 && quietMs() > 3 * PACKET_MS
        const now = performance.now()
        if ((waiting.length >= packetBytes || isEnd) && now >= dueAt) {
          const samples = waiting.splice(0, packetBytes)
          line.send(samples)
          // A little faster than real time, so that a backlog from connecting shrinks.
          dueAt = Math.max(dueAt, now - PACKET_MS) + (0.9 * samples.length) / 8
        } else await sleep(10, null, { signal })
      }
    } finally {
      await line.hangUp()
    }
  }

  async function fail(error) {
    if (closing.signal.aborted) return
    refused = error.reason === 'login'
    log.warn(`Talking through the camera failed: ${error.message}`)
    // The rest of this speech would fail too, and a camera should not be called for each block.
    await sleep(IDLE_MS, null, closing).catch(() => null)
    waiting.length = 0
  }

  function connect() {
    if (refused || closing.signal.aborted) return
    call ??= talk(closing)
      .catch(fail)
      .then(() => {
        call = null
        // Someone began to talk while the last call was ending.
        if (waiting.length) connect()
      })
  }

  return {
    write(pcm) {
      lastWriteAt = performance.now()
      resample(fromPcm(pcm))
      waiting.splice(0, waiting.length - MAX_BACKLOG_MS * 8)
      connect()
    },
    async close() {
      waiting.length = 0
      closing.abort()
      await call
      // The agent uses the same sink again after a restart.
      closing = new AbortController()
    }
  }
}
