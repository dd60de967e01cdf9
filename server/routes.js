import { guardRoutes } from './access/guard.js'
import { addAccountRoutes } from './accounts/index.js'
import { addSignInRoutes } from './accounts/signIn.js'
import { addAddressRoutes } from './alerts/addresses.js'
import { addAlertRoutes } from './alerts/routes.js'
import { addCameraRoutes } from './cameras/index.js'
import { addSnapshotRoutes } from './cameras/snapshots.js'
import { addDiagnosticsRoutes } from './diagnostics/index.js'
import { addEventRoutes } from './events/index.js'
import { addKeptRoutes } from './events/kept.js'
import { addListRoutes } from './events/listing.js'
import { addMediaRoutes } from './events/media.js'
import { addUploadRoutes } from './events/uploads.js'
import { addWatchRoutes } from './events/watch.js'
import { addFirmwareRoutes } from './firmware/index.js'
import { addGroupRoutes } from './groups/index.js'
import { addAboutRoutes } from './http/about.js'
import { addBrowserApp } from './http/browserApp.js'
import { describeApi } from './http/openapi.js'
import { addIpCameraRoutes } from './ipCameras/index.js'
import { addLiveRoutes } from './live/index.js'
import { addMailServerRoutes } from './messages/routes.js'
import { addModeRoutes } from './modes/index.js'
import { addPairingRoutes } from './pairings/index.js'
import { addPracticeRoutes } from './practice/index.js'
import { addShareRoutes } from './shares/index.js'
import { addWelcomePage } from './tls/welcome.js'

/** Each takes `(app, parts)`, and names the parts that it needs in its signature. */
const ROUTES = [
  addAboutRoutes,
  addBrowserApp,
  addWelcomePage,

  addSignInRoutes,
  addAccountRoutes,
  addDiagnosticsRoutes,

  addPairingRoutes,
  addCameraRoutes,
  addSnapshotRoutes,
  addFirmwareRoutes,
  addIpCameraRoutes,
  addPracticeRoutes,

  addGroupRoutes,
  addModeRoutes,
  addShareRoutes,

  addUploadRoutes,
  addEventRoutes,
  addListRoutes,
  addKeptRoutes,
  addMediaRoutes,
  addWatchRoutes,

  addAlertRoutes,
  addAddressRoutes,
  addMailServerRoutes,

  addLiveRoutes
]

/** Adds every resource's routes. `parts` comes from parts.js, and nothing adds to it. */
export async function addRoutes(parts) {
  const { app } = parts
  guardRoutes(app, parts)
  await describeApi(app)
  // Each gets a Fastify scope of its own, so its hooks and body parsers stay with it.
  for (const add of ROUTES) app.register(async (scope) => add(scope, parts))
}
