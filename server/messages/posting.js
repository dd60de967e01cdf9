// Messages that go out as an HTTP POST: texts to the SMS gateway, and alerts to an alert address.
import { unescape } from 'node:querystring'
import { SendError } from './errors.js'

const TIMEOUT_MS = 10_000

const json = (body) => ({
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body)
})

/** Gives the reply's status. A user name and password in the URL become basic authentication. */
async function post(name, address, { headers, body }) {
  const url = new URL(address)
  const login =
    (url.username || url.password) && `${url.username}:${url.password}`
  url.username = url.password = ''
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        ...(login && {
          authorization: `Basic ${Buffer.from(unescape(login)).toString('base64')}`
        }),
        ...headers
      },
      body,
      // A redirect would take the token and the picture to a host that nobody named.
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS)
    })
    await response.body?.cancel()
    return response.status
  } catch (error) {
    const code = error.cause?.code ?? error.name
    const cause = /CERT|VERIFY/.test(code)
      ? 'has a certificate that cannot be trusted'
      : 'did not answer. Check its name and port'
    throw new SendError(`The ${name} ${cause} (${code}).`, { field: 'url' })
  }
}

function checkStatus(name, status) {
  if (status < 300) return
  const refused = status === 401 || status === 403
  const advice = refused
    ? 'Check its token or password.'
    : status < 400
      ? 'It redirects; enter the address that it leads to.'
      : 'Check its address.'
  throw new SendError(
    `The ${name} did not take a message (${status}). ${advice}`,
    {
      field: refused ? 'token' : 'url',
      permanent: status < 500 && ![408, 429].includes(status)
    }
  )
}

export async function sendText(gateway, to, { text }) {
  const name = 'SMS gateway'
  checkStatus(name, await post(name, gateway, json({ to, text })))
}

/**
 * Each makes the request for one kind of alert address. A message is `{id, title, text, link,
 * urgent, picture, pictureUrl, alerts}`, where `picture` is a JPEG.
 */
const FORMATS = {
  // The body is the attachment. The rest goes in the query, which unlike a header takes any text.
  ntfy(url, token, { id, title, text, link, urgent, picture }) {
    const query = {
      title,
      message: text,
      click: link,
      priority: urgent ? 'high' : 'default',
      // From ntfy 2.16, a message replaces the notification that has the same sequence id.
      ...(id && { sid: id }),
      ...(picture && { filename: 'picture.jpg' })
    }
    for (const entry of Object.entries(query)) url.searchParams.set(...entry)
    return {
      headers: token && { authorization: `Bearer ${token}` },
      body: picture
    }
  },

  // Gotify stores no files, so its app fetches the picture from us.
  gotify(url, token, { title, text, link, urgent, pictureUrl }) {
    url.pathname = url.pathname.replace(/(\/message)?\/*$/, '/message')
    const request = json({
      title,
      message: text,
      priority: urgent ? 8 : 5,
      extras: {
        'client::notification': {
          click: { url: link },
          bigImageUrl: pictureUrl
        }
      }
    })
    if (token) request.headers['x-gotify-key'] = token
    return request
  },

  webhook(_url, token, { id, title, text, link, picture, pictureUrl, alerts }) {
    const request = json({
      id: id ?? null,
      title,
      message: text,
      url: link,
      pictureUrl: pictureUrl ?? null,
      picture: picture?.toString('base64') ?? null,
      alerts: alerts ?? []
    })
    if (token) request.headers.authorization = `Bearer ${token}`
    return request
  }
}

export async function sendToAddress(address, message) {
  const name = 'alert address'
  const url = new URL(address.url)
  const request = FORMATS[address.kind](url, address.token, message)
  const status = await post(name, url, request)
  // ntfy refuses attachments unless it is set up for them, and the alert matters more.
  if (message.picture && [400, 413].includes(status))
    return sendToAddress(address, { ...message, picture: undefined })
  checkStatus(name, status)
}
