import { join } from 'node:path'
import { cameraKeyOf, homeKeyId, openSetup } from '#protocol'
import { openStateFile } from '../stateFile.js'
import { createAttempts } from './attempt.js'
import { Setup } from './index.js'
import { createPairingMode } from './mode.js'

// The app asks again with each tone that it plays.
const ASKED_BY_SERVER_MS = 5 * 60_000

/** Setup for a camera that belongs to a home, and obeys no other. */
export function startSetup({ identity, link, wifi, folder, log, limits }) {
  const file = openStateFile(
    join(folder, 'setup.json'),
    { tried: [], reported: null },
    log
  )
  const control = new AbortController()
  const stopping = control.signal
  const attempts = createAttempts({ link, wifi, file, log, limits, stopping })
  const cameraKey = cameraKeyOf(identity.secret)
  const homeKey = () => link.state?.homeKey ?? identity.homeKey

  const steps = {
    open: (bytes) => openSetup(bytes, homeKey(), cameraKey),
    isValid: async (token) => (await link.ask('check-token', { token }))?.valid,
    attempt: (...args) => mode.during(() => attempts.attempt(...args)),
    recover: () => attempts.finish(),
    beginPairing: () => mode.begin(),
    stop() {
      link.off('state', reportHomeKey).socket.off('begin-pairing', onAsked)
      mode.stop()
      control.abort()
    }
  }
  const setup = new Setup({ steps, file, log })
  setup.on('pairing', (pairing) => link.report({ pairing }))
  const mode = createPairingMode({
    link,
    onChange: (on) => setup.setPairing(on)
  })

  const reportHomeKey = () => link.report({ homeKeyId: homeKeyId(homeKey()) })
  const onAsked = () => mode.begin(ASKED_BY_SERVER_MS)
  link.on('state', reportHomeKey).socket.on('begin-pairing', onAsked)
  reportHomeKey()
  return setup
}
