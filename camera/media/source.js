import { resolve } from 'node:path'
import { args, renamedOptions } from './ffmpeg.js'

const NETWORK_TIMEOUT_US = 8_000_000
const ADDRESS = /^[a-z][a-z0-9+.-]*:\/\//i
// A host and a path come straight after any login, so an @ further on belongs to the path.
const PLAIN_START = /^\w+:\/\/([^/?#]*@)?[\w-]+(\.[\w-]+)+(:\d+)?\//
const SOUND_CARD =
  /^(default|pulse|pipewire|(plughw|hw|sysdefault|plug|dmix|dsnoop|front)(:.*)?)$/
// What ffmpeg says around a typed command, and after it has named a fault.
const CHATTER =
  /^(Enter command|Command reply)|Could not write header|Error (initializing output|sending frames)|Task finished with|Terminating thread|Nothing was written/

/** People paste passwords as they are, with the characters that end a URL's host part. */
function escapePassword(address) {
  if (PLAIN_START.test(address)) return address
  return address.replace(/(?<=:\/\/).*(?=@)/, (login) =>
    login.replace(/[/?#]/g, encodeURIComponent)
  )
}

function networkSource(typed) {
  const address = escapePassword(typed).replace(ADDRESS, (scheme) =>
    scheme.toLowerCase()
  )
  // Some cameras take their password in the path or the query, so only the host is ever shown.
  const { protocol, host } = URL.parse(address) ?? {}
  const label = host ? `${protocol}//${host}` : 'that address'
  const options = /^rtsps?:/.test(address)
    ? args`-rtsp_transport tcp ${renamedOptions().rtspTimeout} ${NETWORK_TIMEOUT_US} -fpsprobesize 0`
    : args`-rw_timeout ${NETWORK_TIMEOUT_US}`
  return { kind: 'network', label, input: [...options, '-i', address], address }
}

/** Turns what a person gave as a source into its `kind`, ffmpeg's `input` options and a `label` that is safe to show. */
export function describeSource(source) {
  if (source.lavfi)
    return {
      kind: 'scene',
      label: 'the generated scene',
      input: args`-f lavfi -i ${source.lavfi}`
    }
  if (ADDRESS.test(source.trim())) return networkSource(source.trim())
  if (SOUND_CARD.test(source))
    return { kind: 'device', label: source, input: args`-f alsa -i ${source}` }
  if (/^\/dev\/(video|v4l\/)/.test(source)) {
    return {
      kind: 'webcam',
      label: source,
      path: source,
      input: args`-f v4l2 -i ${source}`
    }
  }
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

/** ffmpeg's last complaint, without any address or password that it quotes. */
export function lastComplaint(errors, { address } = {}) {
  const lines = (address ? errors.replaceAll(address, '') : errors).split(
    /[\r\n]+/
  )
  const line =
    lines.findLast((text) => text.trim() && !CHATTER.test(text)) ?? ''
  return line.replace(/\S*:\/\/\S*|^\[.*? @ \w+\]/g, '').replace(/^[\s:]+/, '')
}
