import { z } from 'zod'
import { Id, TimeZone } from './fields.js'

const STREAM_SCHEMES = ['rtsp', 'rtsps', 'rtmp', 'rtmps', 'http', 'https']
const HOST = /^(\[[\da-f:.]+\]|\w[\w-]*(?:\.[\w-]+)*)(?::(\d{1,5}))?$/
// A dotted host with a path comes straight after any login, so a later @ belongs to the path.
const PLAIN_START = /^(?:([^/?#]*)@)?([\w-]+(?:\.[\w-]+)+(?::\d+)?[/?].*)$/
const ANY_START = /^(?:(.*)@)?(.*)$/

/** How `GET /ip-cameras/discovered` names a webcam that is plugged into the server. */
export const isWebcamAddress = (address) => /^webcam:\d+$/.test(address)

function isHost(name = '') {
  if (name.startsWith('[')) return z.ipv6().safeParse(name.slice(1, -1)).success
  // A name that ends in a number would be read as a short or odd IPv4 address.
  if (/(^|\.)(\d+|0x[\da-f]*)$/.test(name))
    return z.ipv4().safeParse(name).success
  // Whoever types pipe:0 or file:1 does not mean a host and a port.
  return !/^(pipe|fd|file|practice|)$|xn--/.test(name)
}

function decode(text) {
  try {
    return decodeURIComponent(text)
  } catch {
    // A bare % is part of the password.
    return text
  }
}

/**
 * Reads what a person typed for an IP camera, or gives null. The result has its `hostname`
 * and `port`, any `username` and `password` that it held, and `url`, the address without
 * them. `isStream` is false for a camera's host, whose streams have yet to be found.
 */
export function readCameraAddress(typed) {
  if (/[\p{Cc}\p{Cs}\u2028\u2029]/u.test(typed.trim())) return null
  const [, prefix, rest] = /^(?:([a-z\d+.-]+):\/\/)?(.*)$/i.exec(typed.trim())
  const [, login = '', place] = PLAIN_START.exec(rest) ?? ANY_START.exec(rest)
  const [, authority, path] = /^([^/?#]*)([^#]*)/.exec(place)
  const host = authority.normalize('NFKC').replace(/。/g, '.').toLowerCase()
  const [, hostname, port] = HOST.exec(host) ?? []
  const hasPath = path.length > 1
  const isService = /onvif\/.*service|device_service/i.test(path)
  const scheme =
    prefix?.toLowerCase() ?? (hasPath && !isService ? 'rtsp' : 'http')
  if (!isHost(hostname) || port > 65535 || port < 1) return null
  if (!STREAM_SCHEMES.includes(scheme)) return null

  const [username, ...password] = login.split(':')
  return {
    url: `${scheme}://${host}${path.replace(/ /g, '%20')}`,
    scheme,
    hostname,
    port: port ? Number(port) : null,
    isStream: !scheme.startsWith('http') || (hasPath && !isService),
    username: decode(username),
    password: decode(password.join(':'))
  }
}

const text = (missing) => z.string(missing).trim().max(1000)
const oneLine = z
  .string()
  .max(128, 'Use at most 128 characters.')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'This cannot hold line breaks.')

export const IpCameraFields = z.strictObject({
  address: text("Enter the camera's address.")
    .min(1, { error: "Enter the camera's address.", abort: true })
    .refine(
      (address) => isWebcamAddress(address) || readCameraAddress(address),
      'Enter an address such as 192.168.1.64, or a stream that starts with rtsp://, rtmp:// or http://.'
    ),
  /** A smaller stream of the same camera. Empty means that the server looks for one. */
  subAddress: text()
    .refine(
      (address) => !address || readCameraAddress(address)?.isStream,
      'Enter a stream that starts with rtsp://, rtmp:// or http://.'
    )
    .optional(),
  username: z.string().trim().pipe(oneLine).optional(),
  password: oneLine.optional()
})

export const IpCameraBody = IpCameraFields.extend({
  timeZone: TimeZone.optional()
})
export const IpCameraPatch = IpCameraFields.partial()

/** What the app may know of how the server reaches a camera. */
export const IpCameraLogin = z.object({
  cameraId: Id,
  address: z.string(),
  subAddress: z.string(),
  username: z.string(),
  hasPassword: z.boolean()
})

export const DiscoveredCamera = z.object({
  address: z.string(),
  name: z.string(),
  model: z.string(),
  added: z.boolean()
})
