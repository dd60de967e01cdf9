// From what a person typed to a connection that is known to work. protocol/README.md has its shape.
import { readCameraAddress } from '#protocol'
import { probeSource } from '../media/probe.js'
import { openRtsp } from '../media/rtsp/connection.js'
import { hasBackchannel } from './backchannel.js'
import { USUAL_PORTS, brandOf, usualStreams, usualSubPath } from './brands.js'
import { identify, onHost } from './locate.js'
import { describeDevice } from './onvif/device.js'
import { askTime } from './onvif/soap.js'
import { isKnownProblem, problem } from './problems.js'

const FIRST_ANSWER_MS = 3000
// The app waits 15 seconds for a reply.
const DEADLINE_MS = 12_000

const isFinal = ({ reason }) => ['login', 'busy', 'otherKey'].includes(reason)

/** The ONVIF service among `urls`. A bare demand for a login counts only if none answers in SOAP. */
async function findOnvif(urls, signal) {
  let guarded
  return Promise.any(
    urls.map(async (url) => {
      const { status, body } = await askTime(url, signal)
      if (body) return { url }
      if (status === 401) guarded ??= url
      throw Object.assign(new Error('not ONVIF'), { answered: true })
    })
  ).catch(({ errors }) => ({ url: guarded, errors }))
}

/** The RTSP server among `origins`, with the `signs` by which its brand shows. No login is sent. */
function findRtsp(origins, signal) {
  return Promise.any(
    origins.map(async (origin) => {
      const rtsp = await openRtsp({ address: origin }, { signal }).catch(
        ({ code }) => {
          throw Object.assign(new Error('not connected'), {
            code,
            unreached: true
          })
        }
      )
      const { headers, challenges = [] } = await rtsp
        .request('DESCRIBE', `${origin}/`)
        .catch((error) => (error.headers ? error : Promise.reject(error)))
        .finally(rtsp.close)
      return { origin, signs: [headers.server, ...challenges].join(' ') }
    })
  ).catch(({ errors }) => ({ errors }))
}

/** Asks a host's ports what they serve. A typed port replaces the usual ONVIF ones. */
function survey({ url, scheme, hostname, port }, ports) {
  const signal = AbortSignal.timeout(FIRST_ANSWER_MS)
  const { pathname } = new URL(url)
  const path = pathname === '/' ? '/onvif/device_service' : pathname
  const onvifPorts = port ? [port] : scheme === 'https' ? [443] : ports.onvif
  const rtspAt = (list) =>
    findRtsp(
      list.map((each) => `rtsp://${hostname}:${each}`),
      AbortSignal.timeout(FIRST_ANSWER_MS)
    )
  return {
    onvif: findOnvif(
      onvifPorts.map(
        (each) => new URL(`${scheme}://${hostname}:${each}${path}`).href
      ),
      signal
    ),
    async rtsp({ errors = [] }) {
      // A typed port that gave no answer in HTTP may be the stream's own.
      const isWeb = errors.length === 0 || errors[0].answered
      const typed = port && !isWeb && (await rtspAt([port]))
      return typed?.origin ? typed : rtspAt(ports.rtsp)
    }
  }
}

function whyNothingServes(errors) {
  if (errors.some(({ code }) => /^(ENOTFOUND|EAI_)/.test(code)))
    return 'unknownHost'
  if (errors.some(({ answered }) => answered)) return 'onvifOff'
  return errors.some(({ code }) => code === 'ECONNREFUSED')
    ? 'refused'
    : 'noAnswer'
}

/** Tries `[main, sub]` paths one at a time, and stops at a refusal so that the camera does not lock. */
async function tryPaths(origin, paths, probe) {
  for (const [main, sub] of paths) {
    const failure = await probe(origin + main).then(
      () => null,
      (error) => error
    )
    if (!failure)
      return { address: origin + main, subAddress: sub && origin + sub }
    if (isFinal(failure)) throw failure
  }
  return null
}

/** One try at a camera. `brand` is filled in as soon as the camera gives it away. */
class Inspection {
  brand
  device = null

  constructor(place, login, { discovery, ports = USUAL_PORTS, former }) {
    Object.assign(this, { place, login, discovery, ports, former })
    this.signal = AbortSignal.timeout(DEADLINE_MS)
  }

  probe = (address) => probeSource({ address, ...this.login }, this.signal)

  /** Starts to learn who the device is. A saved password waits for the answer. */
  async identify(url) {
    const { place, former } = this
    const { hostname } = place
    url ??= onHost(former?.device?.url, hostname)
    this.device = identify({ hostname, url }, this)
    if (!former) return
    const isSame = former.device
      ? (await this.device)?.ids.some((id) => former.device.ids.includes(id))
      : ['hostname', 'port'].every(
          (part) =>
            readCameraAddress(former.typed.address)[part] === place[part]
        )
    if (!isSame) throw problem('otherDevice')
  }

  async ofHost() {
    const { onvif, rtsp } = survey(this.place, this.ports)
    const service = await onvif
    if (service.url) {
      await this.identify(service.url)
      const described = await describeDevice(
        service.url,
        this.login,
        this.signal
      ).catch(async (error) => {
        if (error.reason === 'otherKey') throw error
        if (error.reason !== 'login') return null
        this.brand =
          brandOf(error.signs, (await this.device)?.signs) ??
          brandOf((await rtsp(service)).signs)
        throw error
      })
      if (described) return this.#ofDevice(service.url, described)
    }

    const server = await rtsp(service)
    if (!server.origin)
      throw problem(service.url ? 'onvifOff' : whyNothingServes(service.errors))
    if (!service.url) await this.identify()
    const streams = await this.#ofServer(server)
    if (!streams) throw problem('onvifOff')
    return streams
  }

  async ofStream() {
    const { url, scheme } = this.place
    const { pathname, search } = new URL(url)
    const origin = /^\w+:\/\/[^/?]+/.exec(url)[0]
    const path = pathname + search
    const server =
      scheme.startsWith('rtsp') &&
      (await findRtsp([origin], AbortSignal.timeout(FIRST_ANSWER_MS)))
    if (server.errors?.[0].unreached)
      throw problem(whyNothingServes(server.errors))
    await this.identify()
    this.brand = brandOf(server.signs)
    if (server.origin && path.length <= 1) {
      const streams = await this.#ofServer(server)
      if (!streams) throw problem('notFound')
      return streams
    }
    try {
      await this.probe(url)
    } catch (error) {
      if (!scheme.startsWith('http') || error.reason !== 'other') throw error
      // What answers but does not play may be the camera's web page, copied from a browser.
      this.place = readCameraAddress(origin)
      return this.ofHost().catch((later) => {
        throw isFinal(later) ? later : error
      })
    }
    const sub = usualSubPath(path)
    return { address: url, subAddress: sub && origin + sub }
  }

  async #ofDevice(url, { maker, model, imaging, ...streams }) {
    this.brand = brandOf(maker, model)
    await this.probe(streams.address)
    const named = model.toLowerCase().startsWith(maker.toLowerCase())
    return {
      ...streams,
      model: (named ? model : `${maker} ${model}`).trim().slice(0, 60),
      controls: { url, imaging }
    }
  }

  #ofServer({ origin, signs }) {
    this.brand ??= brandOf(signs)
    const paths = [...usualStreams(this.brand, this.login), ['/']]
    return tryPaths(origin, paths, this.probe)
  }
}

/** A typed sub-stream must work. One that we found is simply left out if it does not. */
async function checkSubStream(inspection, typed, found) {
  if (!typed) {
    const isUsable = (error) => !error || error.reason === 'busy'
    return found &&
      isUsable(
        await inspection.probe(found).then(
          () => null,
          (error) => error
        )
      )
      ? found
      : null
  }
  await inspection.probe(typed).catch((error) => {
    throw Object.assign(error, { inSubStream: !isFinal(error) })
  })
  return typed
}

/**
 * Logs in to a camera, once, and finds its streams. Throws a UserError with a `reason` and a
 * `field`. Give `former`, the camera's saved connection, when the password was taken from it.
 * `discovery` allows multicast, and `ports` replaces the usual ones.
 */
export async function inspectCamera(fields, options) {
  const place = readCameraAddress(fields.address)
  const typedSub = fields.subAddress && readCameraAddress(fields.subAddress)
  const login = {
    username: fields.username || place.username,
    password: fields.password || place.password,
    // A saved password goes only to the keys that it was given for.
    pins: { ...options?.former?.pins }
  }
  if (typedSub && typedSub.hostname !== place.hostname)
    throw problem('otherHost')

  const inspection = new Inspection(place, login, options)
  try {
    const found = await (place.isStream
      ? inspection.ofStream()
      : inspection.ofHost())
    const { address, model, controls = null } = found
    const { brand, signal } = inspection
    const [subAddress, backchannel] = await Promise.all([
      checkSubStream(inspection, typedSub?.url, found.subAddress),
      hasBackchannel({ address, ...login }, signal)
    ])
    return {
      typed: {
        address: inspection.place.url,
        subAddress: typedSub?.url ?? null
      },
      ...login,
      address,
      subAddress,
      model: model || `${brand?.name ?? 'IP'} camera`,
      brand: brand?.name ?? null,
      backchannel,
      controls,
      device: await inspection.device
    }
  } catch (error) {
    const hasLogin = login.username || login.password
    let reason = inspection.signal.aborted ? 'noAnswer' : error.reason
    if (reason === 'otherKey') reason = 'otherDevice'
    if (reason === 'login' && !hasLogin) reason = 'noLogin'
    const explained = isKnownProblem(reason)
      ? problem(reason, { hostname: place.hostname, brand: inspection.brand })
      : Object.assign(error, { field: 'address' })
    if (error.inSubStream) explained.field = 'subAddress'
    throw explained
  }
}
