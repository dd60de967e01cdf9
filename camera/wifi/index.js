import pLimit from 'p-limit'
import { UserError } from '#protocol'
import { findProgram } from '../runProgram.js'
import { createNmcliWifi, findWifiDevice } from './nmcli.js'
import { createProgramWifi } from './program.js'

const REJOIN_MS = 60_000

const nothing = async () => {}
// A wired camera is added like any other; it just has no use for the details.
const NO_WIFI = {
  available: false,
  join: async () => 'joined',
  keep: nothing,
  revert: nothing,
  forget: nothing,
  finishForgetting: nothing
}

async function chooseDriver(how, options) {
  if (how === 'none') return NO_WIFI
  if (!how || how === 'nmcli') {
    const { device, problem } = await findWifiDevice()
    if (device) return createNmcliWifi({ device, ...options })
    if (!how) return NO_WIFI
    throw new UserError(
      `--wifi nmcli cannot work: ${problem}. Mend that, or use --wifi none.`
    )
  }
  const program = await findProgram(how)
  if (program) return createProgramWifi({ program, ...options })
  throw new UserError(
    `--wifi ${how} is not a program that can be run. Give nmcli, none, or the path of an executable file.`
  )
}

/**
 * The camera's Wi-Fi, one call at a time. Each step is written down before it
 * is taken, so `revert` also undoes a join that a crash cut short.
 *
 * - `join({ssid, password}, signal)` starts a trial. It gives `joined`,
 *   `not-found`, `wrong-password` or `unreachable`.
 * - `keep()` makes the trial's network the camera's own.
 * - `revert()` ends a trial, if there is one, and returns to the former network.
 * - `forget()` drops the network that was kept, and leaves a trial alone.
 * - `finishForgetting()` tries again after `forget` failed. It spares a network kept since.
 */
export async function createWifi(how, { folder, log, rejoinMs = REJOIN_MS }) {
  const driver = await chooseDriver(how, { folder, log })
  const inTurn = pLimit(1)
  if (driver.rejoin)
    setInterval(
      () =>
        inTurn(driver.rejoin).catch((error) =>
          log.warn(`Could not rejoin the Wi-Fi: ${error.message}`)
        ),
      rejoinMs
    ).unref()
  return {
    available: driver.available,
    join: (details, signal) => inTurn(() => driver.join(details, signal)),
    keep: () => inTurn(driver.keep),
    revert: () => inTurn(driver.revert),
    forget: () => inTurn(driver.forget),
    finishForgetting: () => inTurn(driver.finishForgetting)
  }
}
