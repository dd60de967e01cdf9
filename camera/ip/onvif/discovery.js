// WS-Discovery: asks the networks that this computer is on for their ONVIF cameras.
import { randomUUID } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { networkInterfaces } from 'node:os'
import { deviceIdOf, envelope, readBody, textOf } from './xml.js'

const GROUP = '239.255.255.250'
const PORT = 3702
// A camera may wait half a second before it answers, and Wi-Fi loses multicast packets.
const PROBES_AT_MS = [0, 250, 600]
const LISTEN_MS = 1500
const MAX_DEVICES = 500

const probe = () =>
  envelope(
    [
      ['Action', 'http://schemas.xmlsoap.org/ws/2005/04/discovery/Probe'],
      ['MessageID', `urn:uuid:${randomUUID()}`],
      ['To', 'urn:schemas-xmlsoap-org:ws:2005:04:discovery']
    ]
      .map(
        ([name, value]) =>
          `<a:${name} xmlns:a="http://schemas.xmlsoap.org/ws/2004/08/addressing">${value}</a:${name}>`
      )
      .join(''),
    '<d:Probe xmlns:d="http://schemas.xmlsoap.org/ws/2005/04/discovery" xmlns:dn="http://www.onvif.org/ver10/network/wsdl"><d:Types>dn:NetworkVideoTransmitter</d:Types></d:Probe>'
  )

function scope(scopes, name) {
  const [, value = ''] =
    new RegExp(`onvif://www.onvif.org/${name}/(\\S+)`).exec(scopes) ?? []
  // Unlike decodeURIComponent, this survives a stray percent sign.
  const decoded = new URLSearchParams(`v=${value.replace(/[+&]/g, escape)}`)
  return textOf(decoded.get('v'), 60)
}

/** The cameras in one answer. Each is taken to be at the `sender`, since many misstate their own address. */
export function readMatches(xml, sender) {
  const matches = readBody(xml)?.ProbeMatches?.ProbeMatch ?? []
  return matches.flatMap(({ EndpointReference, XAddrs, Scopes, Types }) => {
    const urls = textOf(XAddrs)
      .split(/\s+/)
      .map((text) => URL.parse(text))
      .filter((url) => /^https?:$/.test(url?.protocol))
    const url = urls.find(({ hostname }) => hostname === sender) ?? urls[0]
    const scopes = textOf(Scopes, 8000)
    if (!url || !/onvif|NetworkVideo/i.test(scopes + textOf(Types))) return []
    url.hostname = sender
    return {
      id: deviceIdOf(EndpointReference?.Address),
      url: url.origin + url.pathname,
      hostname: sender,
      name: scope(scopes, 'name'),
      model: scope(scopes, 'hardware')
    }
  })
}

/**
 * Gives `[{id, url, hostname, name, model}]`. `host` is also asked directly, which reaches a
 * camera on another network. The search ends early at a camera for which `until` is true.
 */
export async function discover({ host, until } = {}) {
  const found = new Map()
  const timers = []
  // One socket for each network, since a multicast leaves by one interface only.
  const routes = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => ({ from: address, to: GROUP }))
  if (host) routes.push({ to: host })

  const sockets = routes.map(() => createSocket('udp4'))
  await new Promise((done) => {
    timers.push(setTimeout(done, LISTEN_MS))
    routes.forEach(({ from, to }, index) => {
      const socket = sockets[index]
      // A network that has gone away finds nothing, and must not spoil the others.
      socket.on('error', () => {})
      socket.on('message', (bytes, { address }) => {
        for (const camera of readMatches(bytes.toString(), address)) {
          if (found.size < MAX_DEVICES) found.set(camera.url, camera)
          if (until?.(camera)) done()
        }
      })
      socket.bind({ address: from }, () => {
        if (from) socket.setMulticastInterface(from)
        for (const ms of PROBES_AT_MS)
          timers.push(setTimeout(() => socket.send(probe(), PORT, to), ms))
      })
    })
  })
  timers.forEach(clearTimeout)
  sockets.forEach((socket) => socket.close())
  return [...found.values()]
}
