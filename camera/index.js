import { join } from 'node:path'
import { startBluetooth } from './bluetooth/index.js'
import { answerCommands } from './controls/commands.js'
import { followGuard, isOff } from './controls/guard.js'
import { createHook } from './controls/hook.js'
import { followOwnership } from './controls/ownership.js'
import { applySettings } from './controls/settings.js'
import { openCameraFolder } from './dataFolder.js'
import { startEvents } from './events/index.js'
import { startUpdates } from './firmware/index.js'
import { runRestartable } from './lifecycle.js'
import { Link } from './link/index.js'
import { startLive } from './live/index.js'
import { reportToServer } from './report.js'
import { startSetup } from './setup/enrolled.js'
import { watchForCodes } from './setup/qr.js'
import { listenForTones } from './setup/sound.js'
import { openMedia } from './source.js'
import { createWifi } from './wifi/index.js'

/** Starts the modules in order. `use` registers each to be stopped, last first. */
async function startModules(options, { use, restart }) {
  const { source, mic, speaker, model, onServer, controls, log } = options
  const { identity, folder, stock } = await openCameraFolder(options)
  if (!identity) {
    const { startBlank } = await import('./stock/index.js')
    return startBlank(options, { stock, folder, use, restart })
  }
  const { serial, secret, firmwareKey } = identity

  const hook = await createHook(options.hook, log)
  const wifi = await createWifi(options.wifi, { folder, log })
  const link = use(new Link({ identity, folder, log }))
  const setup = use(startSetup({ identity, link, wifi, folder, log }))
  const capture = { source, mic, speaker, suspended: isOff(link) }
  const media = use(await openMedia({ ...capture, secret, folder, log }))
  const parts = { link, wifi, hook, setup, media, serial, folder, log }

  use(reportToServer({ ...parts, source, model, onServer }))
  const guard = use(followGuard(parts))
  use(applySettings({ ...parts, controls }))
  use(answerCommands({ ...parts, controls, restart }))
  use(watchForCodes(parts))
  use(listenForTones(parts))
  if (options.bluetooth !== false) use(startBluetooth(parts))
  use(startLive(parts))
  const events = use(
    await startEvents({ ...parts, secret, folder: join(folder, 'events') })
  )
  const onReset = stock && (() => stock.reset(restart))
  use(followOwnership({ ...parts, events, onReset }))
  use(startUpdates({ ...parts, firmwareKey, handOver: options.handOver }))

  if (options.onState) link.on('state', options.onState)
  link.start()
  return { setup, guard }
}

/**
 * Runs the camera agent until `stop()`. It rejects with a UserError when an
 * option is wrong. `beginPairing()` presses the setup button, and `receive(bytes)`
 * takes a sealed setup message.
 */
export async function startCamera(options) {
  let started
  const running = await runRestartable(async (controls) => {
    started = await startModules(options, controls)
  }, options.log)
  return {
    beginPairing() {
      started.setup.beginPairing()
      started.guard?.onSetupButton()
    },
    receive: (bytes) => started.setup.receive(bytes),
    stop: running.stop
  }
}
