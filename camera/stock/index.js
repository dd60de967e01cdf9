// A stock camera has no identity file. While it is blank, only the modules in this file run.
import { join } from 'node:path'
import { openStockSetup } from '../../protocol/stock.js'
import { startBluetooth } from '../bluetooth/index.js'
import { createHook } from '../controls/hook.js'
import { modelOf } from '../report.js'
import { Setup } from '../setup/index.js'
import { watchForCodes } from '../setup/qr.js'
import { listenForTones } from '../setup/sound.js'
import { openMedia } from '../source.js'
import { openStateFile } from '../stateFile.js'
import { createWifi } from '../wifi/index.js'
import { waitOnCable } from './cable.js'
import { createEnrolment } from './enrolment.js'
import { startGreeting } from './greeting.js'

/** Setup for a blank camera, which obeys whoever has its public key. */
export function startBlankSetup({ stock, folder, onEnrolled, ...parts }) {
  const { log } = parts
  const file = openStateFile(
    join(folder, 'setup.json'),
    { tried: [], enrolling: null },
    log
  )
  const stopping = new AbortController()
  const { attempt, recover } = createEnrolment({
    ...parts,
    stock,
    file,
    onEnrolled() {
      setup.setPairing(false)
      onEnrolled()
    }
  })
  const steps = {
    open: (bytes) => openStockSetup(bytes, stock.keys),
    isValid: () => undefined,
    attempt,
    recover: () => recover(stopping.signal),
    stop: () => stopping.abort()
  }
  const setup = new Setup({ steps, file, log })
  setup.setPairing(true)
  return setup
}

/** Waits to be set up by sound, QR code, Bluetooth or cable, and then restarts as an enrolled camera. */
export async function startBlank(options, { stock, folder, use, restart }) {
  const { source, mic, speaker, server, bluetooth = true, log } = options
  const { keys } = stock
  const { serial, publicKey, privateKey: secret } = keys
  const model = modelOf(options)

  const hook = await createHook(options.hook, log)
  const wifi = await createWifi(options.wifi, { folder, log })
  const media = use(
    await openMedia({ source, mic, speaker, secret, folder, log })
  )
  const onEnrolled = restart
  const setup = use(
    startBlankSetup({ stock, wifi, folder, server, model, onEnrolled, log })
  )
  const parts = { setup, media, serial, publicKey, log }
  const { isHearing } = use(listenForTones({ ...parts, onTone: () => wake() }))
  const { wake } = use(
    startGreeting({ ...parts, speaker: media.speaker, isHearing })
  )
  hook.set('light', 'blink')
  use({ stop: () => hook.set('light', 'off') })
  use(watchForCodes(parts))
  if (bluetooth) use(startBluetooth(parts))
  if (server !== 'none') use(waitOnCable({ keys, setup, server, model, log }))

  // Printed at any log level, since a camera with no speaker cannot be added without it.
  console.log(
    `Camera ${serial.slice(-4)} waits to be added. It has the setup code ${keys.setupCode}`
  )
  return { setup }
}
