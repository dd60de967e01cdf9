// One RTSP connection (RFC 2326): requests, the login, and the packets that travel between them.
import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'
import tls from 'node:tls'
import { SourceError } from '../errors.js'
import { checkPin } from '../pinning.js'

const ANSWER_MS = 8000
// Room for the largest packet, with a read's worth behind it.
const BUFFER_BYTES = 192 * 1024
const MAX_MESSAGE_BYTES = 64 * 1024
const GATHER_MS = 200
const PACKET_MARK = 0x24

function readChallenge(text) {
  const fields = [...text.matchAll(/(\w+)\s*=\s*(?:"([^"]*)"|([^\s,]*))/g)]
  return {
    algorithm: 'MD5',
    ...Object.fromEntries(
      fields.map(([, name, quoted, bare]) => [
        name.toLowerCase(),
        quoted ?? bare
      ])
    )
  }
}

/** Returns a function that gives a request's Authorization header, by the best of the camera's `challenges`. */
export function answerChallenge(challenges, { username, password }) {
  const digests = challenges
    .filter((text) => /^digest/i.test(text))
    .map(readChallenge)
  // MD5 comes first, because some cameras offer SHA-256 and then refuse it.
  const challenge =
    digests.find(({ algorithm }) => /^md5$/i.test(algorithm)) ?? digests[0]
  if (!challenge)
    return () =>
      `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`

  const { realm, nonce, opaque, qop, algorithm } = challenge
  const hash = (...parts) =>
    createHash(/^sha/i.test(algorithm) ? 'sha256' : 'md5')
      .update(parts.join(':'))
      .digest('hex')
  let count = 0
  return (method, uri) => {
    const nc = (++count).toString(16).padStart(8, '0')
    const cnonce = qop && randomBytes(8).toString('hex')
    const response = hash(
      hash(username, realm, password),
      nonce,
      ...(qop ? [nc, cnonce, 'auth'] : []),
      hash(method, uri)
    )
    const quoted = { username, realm, nonce, uri, response, opaque, cnonce }
    return `Digest ${[
      ...Object.entries(quoted)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}="${value.replace(/["\\]/g, '\\$&')}"`),
      ...(qop ? ['qop=auth', `nc=${nc}`] : []),
      ...(algorithm === 'MD5' ? [] : [`algorithm=${algorithm}`])
    ].join(', ')}`
  }
}

/** The text message at the start of `bytes` and its `length`, or null while part of it is missing. */
function readMessage(bytes) {
  const text = bytes.toString('latin1', 0, MAX_MESSAGE_BYTES)
  const gap = /\r?\n\r?\n/.exec(text)
  if (!gap) return null
  const [first, ...lines] = text.slice(0, gap.index).split(/\r?\n/)
  const fields = lines.map((line) => {
    const [name, ...value] = line.split(':')
    return [name.trim().toLowerCase(), value.join(':').trim()]
  })
  const headers = Object.fromEntries(fields)
  const start = gap.index + gap[0].length
  const length = start + Math.max(0, parseInt(headers['content-length']) || 0)
  if (length > text.length) return null
  return {
    length,
    status: Number(/^RTSP\/\S+ (\d+)/.exec(first)?.[1]),
    headers,
    challenges: fields
      .filter(([name]) => name === 'www-authenticate')
      .map(([, value]) => value),
    body: text.slice(start, length)
  }
}

/** A socket's `onread`, which cuts what arrives into packets and messages within one reused buffer. */
function splitIncoming({ onPacket, onMessage, onGarbage, onDrained }) {
  const buffer = Buffer.allocUnsafeSlow(BUFFER_BYTES)
  let filled = 0

  /** How many bytes from `at` on have been dealt with; 0 while more must come first. */
  function take(at) {
    if (filled - at < 12) return 0
    if (buffer[at] === PACKET_MARK) {
      const end = at + 4 + buffer.readUInt16BE(at + 2)
      if (end > filled) return 0
      onPacket(buffer[at + 1], buffer.subarray(at + 4, end))
      return end - at
    }
    // Some cameras leave stray bytes between packets.
    if (
      !/^(RTSP\/|[A-Z_]{4,}[ A-Z])/.test(buffer.toString('latin1', at, at + 5))
    )
      return 1
    const message = readMessage(buffer.subarray(at, filled))
    if (message) onMessage(message)
    else if (filled - at >= MAX_MESSAGE_BYTES) onGarbage()
    return message?.length ?? 0
  }

  return {
    buffer: () => buffer.subarray(filled),
    callback(count) {
      const drained = filled + count < buffer.length
      filled += count
      let at = 0
      for (let taken; (taken = take(at));) at += taken
      buffer.copyWithin(0, at, filled)
      filled -= at
      if (drained) onDrained()
    }
  }
}

/**
 * Connects to `address`, which holds no login. `headers` go with every request. `onPacket(channel, bytes)` gets the
 * interleaved packets, and must copy what it keeps. `beforeClosing()` may send a last request. While `canWait()`,
 * packets are left to gather between reads, since each waking of this process costs more than a packet does.
 *
 * `request(method, url, headers)` gives `{status, headers, body}`. It logs in when asked to, once, and rejects if that
 * is refused. `closed` resolves with the error that ended the connection.
 */
export async function openRtsp(
  { address, username = '', password = '', pins },
  { signal, headers: always, onPacket = () => {}, beforeClosing, canWait } = {}
) {
  signal?.throwIfAborted()
  const { protocol, hostname, port } = new URL(address)
  const secure = protocol === 'rtsps:'
  const waiting = new Map()
  let sequence = 0
  let session, authorize, lastNotice
  let loggedIn = false

  const socket = (secure ? tls : net).connect({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port || (secure ? 322 : 554),
    noDelay: true,
    // checkPin decides instead.
    rejectUnauthorized: false,
    onread: splitIncoming({
      onPacket,
      onMessage(message) {
        // A few cameras leave the number out of their answers.
        const [oldest] = waiting.keys()
        const waiter = waiting.get(Number(message.headers.cseq ?? oldest))
        if (waiter && message.status) waiter(message)
        else if (message.status === 401 && lastNotice) logInAgain(message)
      },
      onDrained() {
        if (waiting.size || !canWait?.()) return
        socket.pause()
        setTimeout(() => socket.resume(), GATHER_MS)
      },
      onGarbage: () => socket.destroy(new Error('it does not speak RTSP'))
    })
  })
  function close() {
    beforeClosing?.()
    socket.destroy()
  }
  const giveUp = () => socket.destroy(new SourceError('noAnswer'))
  signal?.addEventListener('abort', close)
  const closed = new Promise((resolve) =>
    socket.on('error', resolve).on('close', () => {
      signal?.removeEventListener('abort', close)
      resolve(new SourceError('hungUp'))
    })
  )

  /** Settles as `promise` does, unless the connection ends or stays silent first. */
  function inTime(promise) {
    const timer = setTimeout(giveUp, ANSWER_MS)
    const failed = closed.then((error) => Promise.reject(error))
    return Promise.race([promise, failed]).finally(() => clearTimeout(timer))
  }

  function send(method, url, headers) {
    const fields = Object.entries({
      CSeq: ++sequence,
      'User-Agent': 'smartcam',
      Authorization: authorize?.(method, url),
      Session: session,
      ...always,
      ...headers
    }).filter(([, value]) => value !== undefined)
    const lines = [
      `${method} ${url} RTSP/1.0`,
      ...fields.map((field) => field.join(': '))
    ].map((line) => line.replace(/[\r\n]/g, ''))
    socket.write(`${lines.join('\r\n')}\r\n\r\n`)
    return sequence
  }

  function exchange(...request) {
    const number = send(...request)
    return inTime(
      new Promise((resolve) => waiting.set(number, resolve))
    ).finally(() => waiting.delete(number))
  }

  async function request(...sent) {
    let answer = await exchange(...sent)
    // A login that has worked is asked for again when its nonce has expired.
    const mayLogIn = (username || password) && (!authorize || loggedIn)
    if (answer.status === 401 && mayLogIn) {
      authorize = answerChallenge(answer.challenges, { username, password })
      answer = await exchange(...sent)
    }
    if (answer.status === 401)
      throw Object.assign(new SourceError('login'), {
        challenges: answer.challenges,
        headers: answer.headers
      })
    loggedIn ||= !!authorize
    session ??= answer.headers.session?.split(';')[0].trim()
    return answer
  }

  /** Left alone, an expired nonce would make every keep-alive a failed login. */
  function logInAgain({ challenges }) {
    authorize = answerChallenge(challenges, { username, password })
    loggedIn = false
    request(...lastNotice).catch((error) => socket.destroy(error))
    lastNotice = null
  }

  await inTime(once(socket, secure ? 'secureConnect' : 'connect'))
  if (secure) checkPin(socket, pins)
  return {
    socket,
    request,
    /** Sends a request whose answer does not matter. */
    notify: (method, url) =>
      void (socket.writable && send(...(lastNotice = [method, url]))),
    close,
    closed
  }
}
