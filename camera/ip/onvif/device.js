// What we ask of an ONVIF camera: who it is, where its streams are, and its two controls.
import { SERVICES, createSession, send } from './soap.js'
import { deviceIdOf, escapeXml, textOf } from './xml.js'

// The detectors work at this width, so a smaller sub-stream would cost them detail.
const DETECTION_WIDTH = 640
// The filter keeps infrared light out, so night vision needs it off.
const IR_CUT_FILTER = { auto: 'AUTO', on: 'OFF', off: 'ON' }

const tag = (name, text) => `<${name}>${escapeXml(text)}</${name}>`

/** For a call that a camera need not support. A refused login or a changed key still ends everything. */
const orNothing = (call) =>
  call.catch((error) => {
    if (['login', 'otherKey'].includes(error.reason)) throw error
    return null
  })

/** The identity that a device gives without a login: '' if it gives none. Rejects if nothing answers. */
export async function readDeviceId(url, signal) {
  const request = { service: 'device', action: 'GetEndpointReference' }
  const { body } = await send(url, request, { signal })
  return deviceIdOf(body?.GetEndpointReferenceResponse?.GUID)
}

/**
 * An address that the camera named, at the host that we dialled and with no login. Cameras
 * often name 0.0.0.0 or a former address, and the password must not follow them elsewhere.
 */
function onSameHost(named, deviceUrl, schemes) {
  const url = URL.parse(textOf(named))
  if (!schemes.test(url?.protocol)) return null
  const device = new URL(deviceUrl)
  // Behind a forwarded port, its own idea of its web port is wrong too.
  if (url.protocol === device.protocol && url.hostname !== device.hostname)
    url.port = device.port
  Object.assign(url, { hostname: device.hostname, username: '', password: '' })
  return url.href
}

async function findServices(call, url) {
  const ask = (action, content) =>
    orNothing(call(url, { service: 'device', action, content }))
  const listed = await ask('GetServices', tag('IncludeCapability', 'false'))
  const named = Object.entries(SERVICES).map(([name, namespace]) => [
    name,
    listed?.Service?.find(({ Namespace }) => Namespace === namespace)?.XAddr
  ])
  if (!listed?.Service) {
    // Older cameras know only this call.
    const { Media, Imaging } =
      (await ask('GetCapabilities', tag('Category', 'All')))?.Capabilities ?? {}
    named.push(['media', Media?.XAddr], ['imaging', Imaging?.XAddr])
  }
  return Object.fromEntries(
    named.map(([name, xaddr]) => [name, onSameHost(xaddr, url, /^https?:$/)])
  )
}

function readProfile({ token, Configurations, ...first }) {
  const source = Configurations?.VideoSource ?? first.VideoSourceConfiguration
  const video = Configurations?.VideoEncoder ?? first.VideoEncoderConfiguration
  return {
    token: textOf(token),
    sourceToken: textOf(source?.SourceToken),
    width: Number(video?.Resolution?.Width) || 0,
    isJpeg: video?.Encoding === 'JPEG'
  }
}

/** The first lens's largest profile, and the smallest other one that is still good for detection. */
export function chooseProfiles(all) {
  const ofLens = all.filter(
    ({ sourceToken }) => sourceToken === all[0].sourceToken
  )
  const compressed = ofLens.filter(({ isJpeg }) => !isJpeg)
  const usable = compressed.length ? compressed : ofLens
  // Some cameras hide the size of an H.265 stream. They list the main stream first.
  const [main, ...others] = usable.every(({ width }) => width)
    ? usable.toSorted((a, b) => b.width - a.width)
    : usable
  const smaller = others.filter(
    ({ width }) => !main.width || width < main.width
  )
  const sub = smaller.findLast(({ width }) => width >= DETECTION_WIDTH)
  return { main, sub: sub ?? smaller[0] }
}

const STREAM_SETUP = {
  media2: tag('Protocol', 'RTSP'),
  media:
    '<StreamSetup><tt:Stream>RTP-Unicast</tt:Stream><tt:Transport><tt:Protocol>RTSP</tt:Protocol></tt:Transport></StreamSetup>'
}

async function readStreams(call, service, serviceUrl, deviceUrl) {
  const { Profiles = [] } = await call(serviceUrl, {
    service,
    action: 'GetProfiles',
    content: service === 'media2' ? tag('Type', 'All') : ''
  })
  const { main, sub } = chooseProfiles(Profiles.map(readProfile))

  async function addressOf({ token }) {
    const answer = await call(serviceUrl, {
      service,
      action: 'GetStreamUri',
      content: STREAM_SETUP[service] + tag('ProfileToken', token)
    })
    return onSameHost(
      answer.Uri ?? answer.MediaUri?.Uri,
      deviceUrl,
      /^rtsps?:$/
    )
  }
  const address = main && (await addressOf(main))
  if (!address) return null
  const subAddress = sub && (await orNothing(addressOf(sub)))
  return { address, subAddress, sourceToken: main.sourceToken }
}

const askImaging = (call, { url, sourceToken }, action, content = '') =>
  call(url, {
    service: 'imaging',
    action,
    content: tag('VideoSourceToken', sourceToken) + content
  })

const readIrCutFilter = async (call, imaging) =>
  (await askImaging(call, imaging, 'GetImagingSettings')).ImagingSettings
    ?.IrCutFilter

/**
 * Logs in, and gives `{maker, model, address, subAddress, imaging}`, or null if the camera
 * names no stream. `imaging` is null for a camera with no control of its night vision.
 */
export async function describeDevice(url, login, signal) {
  const call = createSession(url, login, signal)
  const about = await orNothing(
    call(url, { service: 'device', action: 'GetDeviceInformation' })
  )
  const services = await findServices(call, url)
  // Only Media2 knows H.265, but some cameras list it and cannot answer it.
  let streams = null
  for (const service of ['media2', 'media'].filter((name) => services[name]))
    streams ??= await orNothing(
      readStreams(call, service, services[service], url)
    )
  if (!streams) return null

  const { sourceToken, ...addresses } = streams
  const imaging = services.imaging && { url: services.imaging, sourceToken }
  // A user who may only watch is refused here, and can still add the camera.
  const filter =
    imaging && (await readIrCutFilter(call, imaging).catch(() => null))
  return {
    maker: textOf(about?.Manufacturer, 60),
    model: textOf(about?.Model, 60),
    ...addresses,
    imaging: filter ? imaging : null
  }
}

export async function setNightVision(call, imaging, mode) {
  const wanted = IR_CUT_FILTER[mode]
  if ((await readIrCutFilter(call, imaging)) === wanted) return
  await askImaging(
    call,
    imaging,
    'SetImagingSettings',
    `<ImagingSettings>${tag('tt:IrCutFilter', wanted)}</ImagingSettings>`
  )
}

/** Some cameras are slow to answer this, and some go down before they do. */
export const reboot = (call, url) =>
  call(url, {
    service: 'device',
    action: 'SystemReboot',
    answerMs: 8000
  }).catch((error) => {
    if (error.code !== 'ECONNRESET') throw error
  })
