// ONVIF's requests and its two ways to log in. The `onvif` package is not used, because it
// repeats a refused password in every call of `connect`, and garbles any that is not ASCII.
import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import pLimit from 'p-limit'
import { checkPin } from '../../media/pinning.js'
import { answerChallenge } from '../../media/rtsp/connection.js'
import { problem } from '../problems.js'
import { envelope, escapeXml, readBody, textOf } from './xml.js'

const ANSWER_MS = 4000
const MAX_BYTES = 1024 ** 2
const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss'
const REFUSAL = /authoriz|authenticat|InvalidSecurity/i

export const SERVICES = {
  device: 'http://www.onvif.org/ver10/device/wsdl',
  media: 'http://www.onvif.org/ver10/media/wsdl',
  media2: 'http://www.onvif.org/ver20/media/wsdl',
  imaging: 'http://www.onvif.org/ver20/imaging/wsdl'
}

/** Sends one request. Gives `{status, challenges, body}`, where `body` is null unless the answer is SOAP. */
export async function send(url, call, options) {
  const { service, action, content = '', answerMs = ANSWER_MS } = call
  const { header = '', authorization, pins, signal } = options
  const namespace = SERVICES[service]
  const xml = envelope(
    header,
    `<${action} xmlns="${namespace}">${content}</${action}>`
  )
  const secure = url.startsWith('https:')
  const request = (secure ? https : http).request(url, {
    method: 'POST',
    agent: false,
    // checkPin decides instead.
    rejectUnauthorized: false,
    // Many cameras write sloppy headers.
    insecureHTTPParser: true,
    signal,
    headers: {
      'Content-Type': `application/soap+xml; charset=utf-8; action="${namespace}/${action}"`,
      ...(authorization && { Authorization: authorization })
    }
  })
  const timer = setTimeout(
    () => request.destroy(new Error('it timed out')),
    answerMs
  )
  try {
    // Each wait below hears of a failure by itself.
    request.on('error', () => {})
    if (secure) {
      const [socket] = await once(request, 'socket')
      await once(socket, 'secureConnect')
      checkPin(socket, pins)
    }
    const [response] = await once(request.end(xml), 'response')
    let text = ''
    for await (const chunk of response.setEncoding('utf8'))
      if ((text += chunk).length > MAX_BYTES)
        throw new Error('its answer is too long')
    return {
      status: response.statusCode,
      challenges: response.headersDistinct['www-authenticate'] ?? [],
      body: readBody(text)
    }
  } finally {
    clearTimeout(timer)
  }
}

export const askTime = (url, signal) =>
  send(url, { service: 'device', action: 'GetSystemDateAndTime' }, { signal })

/** How far the camera's clock is ahead of ours. It refuses a login that is dated by ours. */
function clockOffset({ body }) {
  const { Date: date, Time: time } =
    body?.GetSystemDateAndTimeResponse?.SystemDateAndTime?.UTCDateTime ?? {}
  const { Year, Month, Day, Hour, Minute, Second } = { ...date, ...time }
  return Date.UTC(Year, Month - 1, Day, Hour, Minute, Second) - Date.now() || 0
}

function usernameToken({ username, password }, offsetMs) {
  const nonce = randomBytes(16)
  const created = new Date(Date.now() + offsetMs).toISOString()
  const digest = createHash('sha1')
    .update(nonce)
    .update(created + password)
    .digest('base64')
  return `<wsse:Security xmlns:wsse="${WSS}-wssecurity-secext-1.0.xsd" xmlns:wsu="${WSS}-wssecurity-utility-1.0.xsd"><wsse:UsernameToken><wsse:Username>${escapeXml(username)}</wsse:Username><wsse:Password Type="${WSS}-username-token-profile-1.0#PasswordDigest">${digest}</wsse:Password><wsse:Nonce EncodingType="${WSS}-soap-message-security-1.0#Base64Binary">${nonce.toString('base64')}</wsse:Nonce><wsu:Created>${created}</wsu:Created></wsse:UsernameToken></wsse:Security>`
}

const isRefusal = ({ status, body }) =>
  status === 401 ||
  status === 403 ||
  REFUSAL.test(JSON.stringify(body?.Fault ?? ''))

/**
 * Returns `call(url, {service, action, content})`, which gives the content of the answer.
 * The login goes out only once the camera has asked for it, as a UsernameToken and, if it
 * asked for that too, an HTTP digest in the same request. After one refusal nothing more is sent.
 */
export function createSession(deviceUrl, login, signal) {
  // Tapo cameras refuse requests that overlap.
  const inTurn = pLimit(1)
  let offsetMs = null
  let authorize
  let accepted = false
  let refused = false

  function sendWithLogin(url, request, challenges = []) {
    const usable = challenges.filter((text) => /^basic|nonce=/i.test(text))
    if (usable.length) authorize = answerChallenge(usable, login)
    const { pathname, search } = new URL(url)
    return send(url, request, {
      header: usernameToken(login, offsetMs),
      authorization: authorize?.('POST', pathname + search),
      pins: login.pins,
      signal
    })
  }

  async function exchange(url, request) {
    if (offsetMs === null) {
      const answer = await send(url, request, { signal })
      if (answer.status === 200 && !answer.body?.Fault) return answer
      // Cameras ask for a login with all sorts of faults, so any fault counts as asking.
      if (answer.status === 404 || !(login.username || login.password))
        return answer
      offsetMs = clockOffset(await askTime(deviceUrl, signal))
      return sendWithLogin(url, request, answer.challenges)
    }
    const answer = await sendWithLogin(url, request)
    // A new challenge is no refusal if the last has expired, or if none was answered yet.
    return answer.challenges.length && (accepted || !authorize)
      ? sendWithLogin(url, request, answer.challenges)
      : answer
  }

  return (url, request) =>
    inTurn(async () => {
      if (refused) throw problem('login')
      const answer = await exchange(url, request)
      if ((refused = isRefusal(answer)))
        throw Object.assign(problem('login'), { signs: answer.challenges })
      const result = answer.body?.[`${request.action}Response`]
      if (result === undefined)
        throw new Error(
          textOf(answer.body?.Fault?.Reason?.Text, 200) ||
            `it answered ${request.action} with status ${answer.status}`
        )
      accepted ||= offsetMs !== null
      return result
    })
}
