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

/** Adds every resource's routes, each with the parts that it needs (see parts.js). */
export async function addRoutes({
  access,
  addresses,
  alerts,
  app,
  bind,
  cameraConfig,
  cameraList,
  channels,
  checkPassword,
  chores,
  clock,
  codes,
  config,
  db,
  deleteAccount,
  firmwareJobs,
  forwarding,
  grants,
  guards,
  ipCameras,
  inviting,
  links,
  log,
  mailServer,
  messages,
  modes,
  phones,
  practice,
  shareChanges,
  signals,
  storage,
  clips,
  recordings,
  takeReport,
  tls,
  unbinding,
  vault
}) {
  // Each gets a Fastify scope of its own, so its hooks and body parsers stay with it.
  const add = (routes, parts) =>
    app.register(async (scope) => routes(scope, parts))

  guardRoutes(app, { config, access })
  await describeApi(app)
  add(addAboutRoutes, { config, db, storage, mailServer })
  add(addBrowserApp, { config })
  add(addWelcomePage, { tls })

  add(addSignInRoutes, {
    db,
    vault,
    access,
    phones,
    codes,
    checkPassword,
    shareChanges,
    signals
  })
  add(addAccountRoutes, {
    db,
    vault,
    access,
    phones,
    messages,
    codes,
    checkPassword,
    deleteAccount
  })
  add(addDiagnosticsRoutes, { db, vault })

  add(addPairingRoutes, {
    db,
    vault,
    tls,
    addresses,
    links,
    phones,
    signals,
    bind,
    cameraList
  })
  add(addCameraRoutes, {
    db,
    vault,
    access,
    links,
    phones,
    cameraList,
    cameraConfig,
    guards,
    unbinding
  })
  add(addSnapshotRoutes, { links, grants })
  add(addFirmwareRoutes, { config, db, firmwareJobs })
  add(addIpCameraRoutes, {
    db,
    vault,
    addresses,
    cameraList,
    ipCameras,
    links,
    phones,
    signals
  })
  add(addPracticeRoutes, { practice })

  add(addGroupRoutes, { db, vault, links, phones, guards, cameraConfig })
  add(addModeRoutes, { modes })
  add(addShareRoutes, { db, vault, addresses, phones, inviting, shareChanges })

  add(addUploadRoutes, { db, takeReport, clips, recordings })
  add(addEventRoutes, { db, vault, grants, phones, storage, recordings })
  add(addListRoutes, { db, vault, access, grants })
  add(addKeptRoutes, { db, vault, clock, access, phones, storage, chores })
  add(addMediaRoutes, { db, vault, clips, log })
  add(addWatchRoutes, { db, recordings })

  add(addAlertRoutes, { db, clock, vault, access, phones, alerts, forwarding })
  add(addAddressRoutes, { db, vault, addresses, phones, forwarding })
  add(addMailServerRoutes, { db, vault, phones, mailServer, forwarding })

  add(addLiveRoutes, { config, db, grants, links, phones, channels, log })
}
