// What the server needs to know of a connection. protocol/README.md describes its shape.
import { readCameraAddress } from '#protocol'

// Some cameras take their login in the path or the query, and UniFi's path is itself the key.
const SECRET = /(pass\w*|pwd|token|key|auth)=|:744[17]\//i

const pathOf = (address) => address.replace(/^\w+:\/\/[^/?]*/, '')
const sharesId = (one, other) =>
  one.device?.ids.some((id) => other.device?.ids.includes(id))

/** Whether two connections show the same picture. A recorder has one identity and many paths. */
export function isSameCamera(one, other) {
  if (!one || !other) return false
  if (one.source || other.source) return one.source === other.source
  const [ours, theirs] = [one, other].map(({ address }) =>
    readCameraAddress(address)
  )
  const samePlace =
    ours.hostname === theirs.hostname &&
    (ours.port ?? 554) === (theirs.port ?? 554)
  return (
    pathOf(one.address) === pathOf(other.address) &&
    // An address that another device has taken over is no longer this camera's.
    (one.device && other.device ? sharesId(one, other) : samePlace)
  )
}

const hostOf = ({ address }) => readCameraAddress(address).hostname

/** Whether two connections claim one identity at different hosts. */
export const sharesIdAcrossHosts = (one, other) =>
  Boolean(one && sharesId(one, other)) && hostOf(one) !== hostOf(other)

/** Whether a camera that discovery has `found` is this one. One that `hasVideo` has not moved. */
export function isAt(connection, found, hasVideo) {
  if (!connection || connection.source || found.source)
    return Boolean(found.source) && connection?.source === found.source
  return connection.device && found.id && !hasVideo
    ? connection.device.ids.includes(found.id)
    : hostOf(connection) === found.hostname
}

/** An address as the app may show it: a path that may hold a secret is cut off. */
function shown(address, password) {
  if (!address) return ''
  const path = pathOf(address)
  const holdsPassword =
    password &&
    [password, encodeURIComponent(password)].some((text) => path.includes(text))
  return holdsPassword || SECRET.test(address)
    ? `${address.slice(0, -path.length)}/…`
    : address.replace(/^http:\/\/([^/]+)(\/onvif\/device_service)?$/, '$1')
}

export function presentLogin({ cameraId, connection }) {
  const { typed, username = '', password } = connection ?? {}
  return {
    cameraId,
    address: shown(typed?.address, password),
    subAddress: shown(typed?.subAddress, password),
    username,
    hasPassword: Boolean(password)
  }
}

/**
 * The saved fields with a PATCH's `changes`. `keepsPassword` says that the saved password is
 * among them, and so may only go to the device that it was given for.
 */
export function withChanges(connection, changes) {
  const { typed, username, password } = connection ?? {}
  const login = presentLogin({ connection })
  // An address that comes back as it was shown has not been changed.
  const isNew = (field) =>
    changes[field] !== undefined && changes[field] !== login[field]
  const inAddress = isNew('address') && readCameraAddress(changes.address)
  const keepsPassword = changes.password === undefined && !inAddress?.password
  const keptSub = () =>
    inAddress
      ? Object.assign(new URL(typed.subAddress), {
          hostname: inAddress.hostname
        }).href
      : typed.subAddress
  return {
    keepsPassword: keepsPassword && Boolean(password),
    fields: {
      address: isNew('address') ? changes.address : typed?.address,
      subAddress: isNew('subAddress')
        ? changes.subAddress
        : typed?.subAddress && keptSub(),
      username: inAddress?.username || (changes.username ?? username),
      password: keepsPassword ? password : changes.password
    }
  }
}
