// How a blank camera finds a server and talks to it, before it has credentials or knows whom to trust.
import http from 'node:http'
import https from 'node:https'
import { isInTheClear } from '#protocol'
import { SERVER_SERVICE } from '../../protocol/stock.js'
import { askHomeNetwork, resolveLocalNames } from '../link/localNames.js'

const CALL_MS = 4000
const MAX_REPLY_BYTES = 16 * 1024
const MAX_SERVERS = 4

/** For calls whose replies are sealed or signed, and that hold nothing secret. */
export const unverifiedAgent = new https.Agent({ rejectUnauthorized: false })

/** A GET, or with `body` a POST. Gives the reply's JSON; a refusal throws. */
export async function callServer(url, { agent, body, signal }) {
  const secure = url.startsWith('https:')
  const response = await new Promise((resolve, reject) => {
    const options = {
      method: body ? 'POST' : 'GET',
      headers: body && { 'content-type': 'application/json' },
      agent: secure && agent,
      signal
    }
    const request = (secure ? https : http).request(url, options, resolve)
    const timer = setTimeout(() => {
      reject(new Error('no answer'))
      request.destroy()
    }, CALL_MS)
    request
      .on('error', reject)
      .on('close', () => clearTimeout(timer))
      .end(body && JSON.stringify(body))
  })
  let text = ''
  for await (const piece of response.setEncoding('utf8'))
    if ((text += piece).length > MAX_REPLY_BYTES)
      throw new Error('its reply is too long')
  if (response.statusCode === 200) return JSON.parse(text)
  throw new Error(`it answered with status ${response.statusCode}`)
}

/** Where servers may be, given `--server`: an address, `none`, or nothing, which asks the home network. */
export async function findServers(server) {
  if (server) return server === 'none' ? [] : [server]
  const question = { name: SERVER_SERVICE, type: 'SRV' }
  const answers = await askHomeNetwork([question], { waitForAll: true })
  const found = answers.map(({ from, data }) => `https://${from}:${data.port}`)
  return [...new Set(found)].slice(0, MAX_SERVERS)
}

/** The address in a setup message, with a `.local` name looked up. */
export async function addressesIn({ server }) {
  if (!server || isInTheClear(server)) return []
  return [...(await resolveLocalNames([server])), server]
}
