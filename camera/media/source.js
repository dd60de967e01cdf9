import { resolve } from 'node:path'
import { unescape } from 'node:querystring'
import { UserError } from '#protocol'
import { args, ffmpegTraits } from './ffmpeg.js'

const NETWORK_TIMEOUT_US = 8_000_000
const ADDRESS = /^[a-z][a-z0-9+.-]*:\/\//i
const STREAM_SCHEMES = /^(rtsps?|https?|rtmps?):\/\//i
// Without `file`, neither a playlist nor a redirect can lead ffmpeg to this computer's files.
const PROTOCOLS =
  'pipe,tcp,udp,rtp,srtp,tls,http,https,httpproxy,rtmp,rtmps,srt,crypto'
// A host and a path come straight after any login, so an @ further on belongs to the path.
const PLAIN_START = /^\w+:\/\/(?:([^/?#]*)@)?[\w-]+(\.[\w-]+)+(:\d+)?\//
const SOUND_CARD =
  /^(default|pulse|pipewire|(plughw|hw|sysdefault|plug|dmix|dsnoop|front)(:.*)?)$/

/** A bare hw: device takes only its own rate and number of channels, which are rarely those that ffmpeg asks for. */
export const soundCard = (name) => name.replace(/^hw(?=:|$)/, 'plughw')

/** People paste passwords as they are, with the characters that would end a URL's host part. */
function splitLogin(typed) {
  const [, login] = PLAIN_START.exec(typed) ?? /:\/\/(.*)@/s.exec(typed) ?? []
  if (login === undefined) return { url: URL.parse(typed) }
  const [name, ...password] = login.split(':')
  return {
    url: URL.parse(typed.replace(`://${login}@`, '://')),
    username: unescape(name),
    password: unescape(password.join(':')),
    loginHasEscape: /%[\da-f]{2}/i.test(login)
  }
}

/** Any user can read a command line, so ffmpeg learns an address from a script on its standard input. */
function scriptFor(address, { isRtsp, transport }) {
  const options = isRtsp
    ? [
        transport ? `rtsp_transport ${transport}` : 'rtsp_flags prefer_tcp',
        `timeout ${NETWORK_TIMEOUT_US}`
      ]
    : [`rw_timeout ${NETWORK_TIMEOUT_US}`]
  const lines = ffmpegTraits().scriptOptions
    ? [...options, 'fpsprobesize 0'].map((option) => `option ${option}`)
    : []
  const quoted = address.replaceAll("'", "'\\''")
  return ['ffconcat version 1.0', `file '${quoted}'`, ...lines, ''].join('\n')
}

function networkSource({ address: typed, transport, pins, ...given }) {
  const { url, ...inAddress } = splitLogin(typed.trim())
  if (!url?.host)
    throw new UserError(
      'That is not the address of a stream, such as rtsp://host/path.'
    )
  const login = given.username || given.password ? given : inAddress
  const { username = '', password = '', loginHasEscape } = login
  const isRtsp = /^rtsps?:/.test(url.protocol)
  const rtsp = isRtsp && { address: url.href, username, password, pins }
  url.username = encodeURIComponent(username)
  url.password = encodeURIComponent(password)
  return {
    kind: 'network',
    // Some cameras take their password in the path or the query, so only the host is ever shown.
    label: `${url.protocol}//${url.host}`,
    address: url.href,
    hasLogin: !!(username || password),
    loginHasEscape,
    rtsp,
    pins,
    transport,
    input: args`-protocol_whitelist ${PROTOCOLS} -fpsprobesize 0 -f concat -safe 0 -auto_convert 0 -i pipe:0`,
    script: () => scriptFor(url.href, { isRtsp, transport })
  }
}

/**
 * Turns a source into its `kind`, ffmpeg's `input` options and a `label` that is safe to show. A source is what a
 * person typed, or a network stream `{address, username, password, transport, pins}`, which is never taken for a file.
 */
export function describeSource(source) {
  if (source.lavfi)
    return {
      kind: 'scene',
      label: 'the generated scene',
      input: args`-f lavfi -i ${source.lavfi}`
    }
  if (typeof source !== 'string') {
    if (STREAM_SCHEMES.test(source.address.trim())) return networkSource(source)
    throw new UserError(
      'A stream’s address begins with rtsp://, http:// or rtmp://.'
    )
  }
  if (ADDRESS.test(source.trim())) return networkSource({ address: source })
  if (SOUND_CARD.test(source))
    return {
      kind: 'device',
      label: source,
      input: args`-f alsa -i ${soundCard(source)}`
    }
  if (/^\/dev\/(video|v4l\/)/.test(source))
    return { kind: 'webcam', label: source, path: source }
  const path = resolve(source)
  // A mistyped address is taken for a file name, and may still hold a password.
  const label = source.replace(/^.*:.*@/, '…@')
  return { kind: 'file', label, path, input: ['-i', `file:${path}`] }
}

/** The input options that make a source deliver in real time, for ever. */
export function liveInput({ kind, input, still }) {
  if (still)
    return args`-re -f image2 -pattern_type none -loop 1 -framerate 10 ${input}`
  if (kind === 'file') return args`-re -fflags +genpts -stream_loop -1 ${input}`
  return kind === 'scene' ? ['-re', ...input] : input
}
