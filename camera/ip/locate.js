// Makes sure that a camera is the one that was added, before its password is sent.
import { lookup } from 'node:dns/promises'
import { isLoopback } from '#protocol'
import { readDeviceId } from './onvif/device.js'
import { discover } from './onvif/discovery.js'
import { problem } from './problems.js'

const ipOf = (hostname) =>
  lookup(hostname, { family: 4 }).then(
    ({ address }) => address,
    () => null
  )

/**
 * A device's ONVIF identity, `{url, ids}` and any `signs` of its brand, or null if it gives none. It is asked at `url`,
 * if that is known, and by discovery, if that is on. Neither needs a login.
 */
export async function identify({ hostname, url }, { discovery, signal }) {
  const host = discovery && !isLoopback(hostname) && (await ipOf(hostname))
  const isIt = (camera) =>
    camera.hostname === host &&
    (!url || new URL(camera.url).port === new URL(url).port)
  const [id, found] = await Promise.all([
    url && readDeviceId(url, signal).catch(() => null),
    host ? discover({ host, until: isIt }).then((all) => all.find(isIt)) : null
  ])
  const ids = [...new Set([id, found?.id])].filter(Boolean)
  return ids.length
    ? { url: url ?? found.url, ids, signs: [found?.name, found?.model] }
    : null
}

export const onHost = (address, hostname) =>
  address && Object.assign(new URL(address), { hostname }).href

/** The same connection with each of its addresses at the place where the camera was `found`. */
function moveTo(connection, found) {
  const { typed, device, controls } = connection
  const { origin } = new URL(found.url)
  const move = (address) =>
    address?.startsWith(`${new URL(device.url).origin}/`)
      ? address.replace(new URL(device.url).origin, origin)
      : onHost(address, found.hostname)
  return {
    ...connection,
    typed: {
      address: controls ? found.url : move(typed.address),
      subAddress: move(typed.subAddress)
    },
    address: move(connection.address),
    subAddress: move(connection.subAddress),
    device: { ...device, url: found.url },
    controls: controls && {
      url: found.url,
      imaging: controls.imaging && {
        ...controls.imaging,
        url: move(controls.imaging.url)
      }
    }
  }
}

/**
 * Gives the connection as it stands now: unchanged, or moved to the camera's new address.
 * Throws if the camera is nowhere, or another device has its address. A camera that has no
 * ONVIF identity can only be taken at its address.
 */
export async function locate(connection, { discovery }) {
  const { device } = connection
  if (!device) return connection
  const id = await readDeviceId(device.url).catch(() => null)
  if (device.ids.includes(id)) return connection

  const { hostname } = new URL(device.url)
  const search = discovery && !isLoopback(hostname)
  const host = search && (await ipOf(hostname))
  const isOurs = (camera) => device.ids.includes(camera.id)
  const isInPlace = (camera) => isOurs(camera) && camera.hostname === host
  const answers = search ? await discover({ host, until: isInPlace }) : []
  const ours = answers.filter(isOurs)
  // A device that gave another identity itself is not ours, whatever discovery says.
  if (!id && ours.some(isInPlace)) return connection
  // Some cheap cameras all share one identity, which then tells nothing.
  if (ours.length === 1 && !(id && isInPlace(ours[0])))
    return moveTo(connection, ours[0])

  const isTaken = id !== null || answers.some((each) => each.hostname === host)
  throw problem(isTaken ? 'otherDevice' : 'noAnswer', { hostname })
}
