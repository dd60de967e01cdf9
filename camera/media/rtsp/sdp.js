const STATIC_TYPES = { 0: 'PCMU/8000', 8: 'PCMA/8000', 26: 'JPEG/90000' }

const attribute = (section, name) =>
  new RegExp(`^a=${name}[: ]\\s*(.*?)\\s*$`, 'mi').exec(section)?.[1]

/** Cameras expect a relative address to be appended to the base, after any query. */
function resolveControl(section, base) {
  const control = attribute(section, 'control') ?? '*'
  if (control === '*') return base
  if (/^rtsps?:\/\//i.test(control)) return control
  return `${base.replace(/\/$/, '')}/${control.replace(/^\//, '')}`
}

function readPayloadType(section, type) {
  const [codec, rate, channels = 1] = (
    attribute(section, `rtpmap:${type}`) ??
    STATIC_TYPES[type] ??
    ''
  ).split('/')
  const parameters = (attribute(section, `fmtp:${type}`) ?? '').matchAll(
    /([\w-]+)=([^;\s]*)/g
  )
  return {
    type,
    codec: codec.toUpperCase(),
    rate: Number(rate),
    channels: Number(channels),
    parameters: Object.fromEntries(
      [...parameters].map(([, name, value]) => [name.toLowerCase(), value])
    )
  }
}

/** A track has the fields of its first format, which is the one that a camera sends. */
function readTrack(section, base) {
  const [kind, , profile, ...types] = section.split('\n')[0].trim().split(/\s+/)
  const formats = types.map((type) => readPayloadType(section, parseInt(type)))
  return {
    kind,
    ...formats[0],
    formats,
    encrypted: profile?.includes('SAVP') || /^a=crypto/m.test(section),
    // ONVIF marks the way to the camera's speaker like this.
    backchannel: /^a=sendonly/m.test(section),
    url: resolveControl(section, base)
  }
}

/** What the answer to DESCRIBE `address` offers: the `url` for PLAY, and the `tracks` with their own for SETUP. */
export function readDescription({ headers, body }, address) {
  const base = headers['content-base'] ?? headers['content-location'] ?? address
  const [session, ...sections] = body.split(/^m=/m)
  return {
    url: resolveControl(session, base),
    tracks: sections.map((section) => readTrack(section, base))
  }
}
