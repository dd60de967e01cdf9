import { UserError } from '#protocol'
import { startCamera } from '../index.js'
import { createBackchannel } from './backchannel.js'
import { BRANDS } from './brands.js'
import { locate } from './locate.js'
import { reboot, setNightVision } from './onvif/device.js'
import { createSession } from './onvif/soap.js'

// While a camera is lost, the network is not asked for it at every try.
const SEARCH_EVERY_MS = 10_000

/** Gives `find()`, which checks the camera's identity and follows it to a new address. */
function createFinder(saved, { discovery, log }) {
  let connection = saved
  let finding = null
  let searchedAt = -Infinity
  let lastProblem

  async function locateOnce() {
    const search = discovery && performance.now() - searchedAt > SEARCH_EVERY_MS
    const found = await locate(connection, { discovery: search }).catch(
      (error) => {
        if (search) searchedAt = performance.now()
        // Without a search, less is known than the last time.
        if (search || !discovery) lastProblem = error
        throw lastProblem
      }
    )
    if (found !== connection)
      log.warn(`It has moved to ${new URL(found.address).hostname}`)
    return (connection = found)
  }

  return {
    find: () => (finding ??= locateOnce().finally(() => (finding = null))),
    latest: () => connection
  }
}

/** The camera's own restart and night vision. One that refuses the login is not tried again. */
function createControls({ controls }, find) {
  function control(what, use) {
    let refusal = null
    return async (...args) => {
      if (refusal) throw refusal
      try {
        const camera = await find()
        const call = createSession(camera.controls.url, camera)
        await use(call, camera.controls, ...args)
      } catch (error) {
        if (error.reason === 'login')
          throw (refusal = new UserError(
            `The camera does not let this user ${what}. Enter its administrator's login under Connection.`
          ))
        throw new UserError(`The camera could not ${what}: ${error.message}`)
      }
    }
  }
  return {
    restart: control('restart', (call, { url }) => reboot(call, url)),
    setNightVision:
      controls.imaging &&
      control('switch night vision', (call, { imaging }, mode) =>
        setNightVision(call, imaging, mode)
      )
  }
}

/**
 * Runs the agent for an `ipCamera`, a connection that the server keeps: a network camera, or
 * else `{source, mic, speaker}`. It is the server's own code, so it has no launcher and takes
 * no updates. `call('connection')` gives the connection with the camera's latest address.
 */
export async function startIpCamera({ ipCamera, discovery, ...given }) {
  const options = {
    ...given,
    model: ipCamera.model,
    bluetooth: false,
    onServer: true
  }
  if (ipCamera.source) {
    const { source, mic, speaker } = ipCamera
    const { stop } = await startCamera({ ...options, source, mic, speaker })
    return { stop, call: () => ipCamera }
  }

  const { log } = options
  const { find, latest } = createFinder(ipCamera, { discovery, log })
  async function source() {
    const { address, subAddress, username, password, pins } = await find()
    return {
      address,
      subAddress: subAddress ?? undefined,
      username,
      password,
      pins
    }
  }
  const habits = BRANDS.find(({ name }) => name === ipCamera.brand)?.talk
  const { stop } = await startCamera({
    ...options,
    source,
    speaker: ipCamera.backchannel
      ? createBackchannel(source, { habits, log })
      : undefined,
    controls: ipCamera.controls ? createControls(ipCamera, find) : undefined
  })
  return { stop, call: latest }
}
