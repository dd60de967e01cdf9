// A scripted ONVIF device. It reads requests with patterns of its own, so that it shares no mistake with the client.
import { createHash } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { challenge, isRightDigest } from './digest.js'

const OPEN = /^Get(SystemDateAndTime|EndpointReference|Services|Capabilities)$/
const WSDL = 'http://www.onvif.org/ver'

const soap = (body) =>
  `<?xml version="1.0"?><env:Envelope xmlns:env="http://www.w3.org/2003/05/soap-envelope" xmlns:tt="${WSDL}10/schema" xmlns:d="http://schemas.xmlsoap.org/ws/2005/04/discovery" xmlns:o="${WSDL}10/device/wsdl"><env:Body>${body}</env:Body></env:Envelope>`
const fault = (code) =>
  `<env:Fault><env:Code><env:Subcode><env:Value>ter:${code}</env:Value></env:Subcode></env:Code><env:Reason><env:Text>${code}</env:Text></env:Reason></env:Fault>`
const tags = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => {
      const content = typeof value === 'object' ? tags(value) : value
      return `<tt:${name}>${content}</tt:${name}>`
    })
    .join('')
const field = (xml, name) =>
  new RegExp(`<(?:\\w+:)?${name}(?: [^>]*)?>([^<]*)`).exec(xml)?.[1]

function isRightToken(xml, camera) {
  const created = field(xml, 'Created')
  const digest = createHash('sha1')
    .update(Buffer.from(field(xml, 'Nonce') ?? '', 'base64'))
    .update(`${created}${camera.password}`, 'utf8')
    .digest('base64')
  const age = Date.now() + camera.clockOffsetMs - Date.parse(created)
  return (
    field(xml, 'Username') === camera.username &&
    field(xml, 'Password') === digest &&
    Math.abs(age) < 30_000
  )
}

function profiles({ streams }, isMedia2) {
  return streams.map(({ width }, index) => {
    const source = { SourceToken: 'lens' }
    const encoder = { Encoding: 'H264', Resolution: { Width: width } }
    const content = isMedia2
      ? { Configurations: { VideoSource: source, VideoEncoder: encoder } }
      : { VideoSourceConfiguration: source, VideoEncoderConfiguration: encoder }
    return `<o:Profiles token="p${index}" fixed="true">${tags(content)}</o:Profiles>`
  })
}

/** The content of the answer to `action`; undefined for one that this camera lacks. */
function perform(camera, action, xml) {
  const host = camera.statedHost ?? camera.host
  const at = (name) => `http://${host}:${camera.onvifPort}/onvif/${name}`
  const isMedia2 = xml.includes(`${WSDL}20/media/wsdl`)
  if (isMedia2 && camera.media2 !== true) return undefined
  const now = new Date(Date.now() + camera.clockOffsetMs).toISOString()
  const [Year, Month, Day, Hour, Minute, Second] = now.split(/\D/).map(Number)
  const actions = {
    GetSystemDateAndTime: () =>
      tags({
        SystemDateAndTime: {
          UTCDateTime: {
            Time: { Hour, Minute, Second },
            Date: { Year, Month, Day }
          }
        }
      }),
    GetEndpointReference: () =>
      camera.tellsId ? tags({ GUID: camera.id.toUpperCase() }) : undefined,
    GetDeviceInformation: () =>
      tags({ Manufacturer: camera.maker, Model: camera.model }),
    GetCapabilities: () =>
      tags({ Capabilities: { Media: { XAddr: at('media') } } }),
    GetServices: () =>
      camera.knowsServices
        ? ['10/media', '20/imaging', ...(camera.media2 ? ['20/media'] : [])]
            .map((name) =>
              tags({
                Service: { Namespace: `${WSDL}${name}/wsdl`, XAddr: at(name) }
              })
            )
            .join('')
        : undefined,
    GetProfiles: () => profiles(camera, isMedia2).join(''),
    GetStreamUri() {
      const { path } = camera.streams[field(xml, 'ProfileToken').slice(1)]
      const Uri = `rtsp://${host}:${camera.rtspPort}${path.replaceAll('&', '&amp;')}`
      return tags(isMedia2 ? { Uri } : { MediaUri: { Uri } })
    },
    GetImagingSettings: () =>
      camera.irCutFilter
        ? tags({ ImagingSettings: { IrCutFilter: camera.irCutFilter } })
        : undefined,
    SetImagingSettings: () => (
      (camera.irCutFilter = field(xml, 'IrCutFilter')),
      ''
    ),
    SystemReboot: () => (camera.reboots++, tags({ Message: 'Rebooting' }))
  }
  return actions[action]?.()
}

export const onvifServer = (camera) =>
  createServer(async (request, response) => {
    const xml = await text(request)
    const action = /Body>\s*<(?:\w+:)?(\w+)/.exec(xml)?.[1]
    const { authorization } = request.headers
    const reply = (status, body, headers) =>
      response.writeHead(status, headers).end(soap(body))
    if (!camera.onvif) return response.writeHead(404).end('<html></html>')

    const hasLogin = authorization || xml.includes('UsernameToken')
    const isRight = camera.httpDigest
      ? isRightDigest(authorization, 'POST', camera)
      : isRightToken(xml, camera)
    if (hasLogin) camera.logins.push(isRight)
    if (!isRight && !OPEN.test(action))
      return camera.httpDigest
        ? reply(401, fault('NotAuthorized'), {
            'www-authenticate': `${challenge(camera)}, qop="auth", algorithm=${camera.httpDigest}`
          })
        : reply(400, fault('NotAuthorized'))

    const content = perform(camera, action, xml)
    if (content === undefined) return reply(500, fault('ActionNotSupported'))
    reply(200, `<o:${action}Response>${content}</o:${action}Response>`)
  })

export const probeMatch = (camera) =>
  soap(
    `<d:ProbeMatches><d:ProbeMatch><d:EndpointReference><d:Address>urn:uuid:${camera.id}</d:Address></d:EndpointReference><d:Types>dn:NetworkVideoTransmitter</d:Types><d:Scopes>onvif://www.onvif.org/name/${encodeURIComponent(camera.name)} onvif://www.onvif.org/hardware/${encodeURIComponent(camera.model)}</d:Scopes><d:XAddrs>http://${camera.statedHost ?? camera.host}:${camera.onvifPort}/onvif/device_service</d:XAddrs></d:ProbeMatch></d:ProbeMatches>`
  )

/** Answers WS-Discovery. It joins a multicast group, so use it only inside a network namespace. */
export function answerProbes(camera, interfaceAddress) {
  const socket = createSocket({ type: 'udp4', reuseAddr: true })
  socket.on('message', (bytes, { address, port }) => {
    if (!/Probe[ >].*NetworkVideoTransmitter/s.test(bytes)) return
    camera.probes++
    socket.send(probeMatch(camera), port, address)
  })
  return socket.bind(3702, () =>
    socket.addMembership('239.255.255.250', interfaceAddress)
  )
}
