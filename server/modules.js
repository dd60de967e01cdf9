import accounts from './accounts/index.js'
import alerts from './alerts/index.js'
import cameras from './cameras/index.js'
import diagnostics from './diagnostics/index.js'
import events from './events/index.js'
import firmware from './firmware/index.js'
import live from './live/index.js'
import groups from './groups/index.js'
import about from './http/about.js'
import browserApp from './http/browserApp.js'
import pairings from './pairings/index.js'
import practice from './practice/index.js'
import shares from './shares/index.js'
import storage from './storage/index.js'
import welcome from './tls/welcome.js'

/** The server's resources. Each is a Fastify plugin. */
export const modules = [
  about,
  browserApp,
  welcome,
  accounts,
  diagnostics,
  pairings,
  cameras,
  firmware,
  practice,
  groups,
  shares,
  storage,
  events,
  alerts,
  live
]
