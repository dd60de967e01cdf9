import { createGrants } from './access/grants.js'
import { createAccess } from './access/index.js'
import { createCodes } from './accounts/codes.js'
import { createAccountDeletion } from './accounts/deletion.js'
import { createPasswordCheck } from './accounts/passwordCheck.js'
import { endIdleSessions } from './accounts/sessions.js'
import { createForwarding } from './alerts/forwarding.js'
import { createAlerts } from './alerts/index.js'
import { createLetters } from './alerts/letters.js'
import { watchOffline } from './alerts/offline.js'
import { createCameraConfig } from './cameras/configuration.js'
import { createCameraList } from './cameras/list.js'
import { watchDetectionSchedules } from './cameras/status.js'
import { createUnbinding } from './cameras/unbinding.js'
import { createChores } from './chores.js'
import { openClock } from './clock.js'
import { createLinks } from './devices/links.js'
import { createClips } from './events/clips.js'
import { createConversion } from './events/conversion.js'
import { createCopies } from './events/copies.js'
import { createFiles } from './events/files.js'
import { createRecordings } from './events/recordings.js'
import { acceptReports } from './events/reports.js'
import { createFirmwareJobs } from './firmware/jobs.js'
import { createHttp } from './http/index.js'
import { createAddresses } from './http/listen.js'
import { createChannels } from './live/channels.js'
import { createMessages } from './messages/index.js'
import { openMailServer } from './messages/mail.js'
import { createGuards } from './modes/guards.js'
import { createModes } from './modes/switching.js'
import { createBinder } from './pairings/binding.js'
import { answerCameras } from './pairings/reports.js'
import { createPhones } from './phones/index.js'
import { createIo } from './phones/io.js'
import { createShareChanges } from './shares/changing.js'
import { createInviting } from './shares/inviting.js'
import { createSignals } from './signals.js'
import { createStorage } from './storage/index.js'
import { openTls } from './tls/index.js'

/**
 * Builds each part of the server from the parts that it needs, which are above it.
 * `onClose(cleanUp)` notes what must be stopped; the last one noted stops first.
 */
export async function createParts({ config, log, db, vault }, onClose) {
  const signals = createSignals()
  const chores = createChores(log)
  onClose(chores.stop)
  const clock = await openClock({ config, db, signals, chores, log })

  // Who may do what
  const grants = createGrants(vault)
  const access = createAccess({ db, vault, clock, grants, log })

  // Connections to phones and cameras
  const tls = await openTls({ config, db, vault, log })
  const app = await createHttp({ config, tls, access, log })
  onClose(() => app.close())
  const addresses = createAddresses({ app, config, tls, vault })
  const io = createIo({ app, config })
  const phones = createPhones({ io, db, access, log })
  const links = createLinks({
    io,
    db,
    vault,
    access,
    addresses,
    phones,
    signals,
    log
  })
  onClose(links.close)
  const mailServer = await openMailServer({ config, db, vault })
  const messages = createMessages({ config, clock, mailServer })

  const storage = await createStorage({
    config,
    db,
    clock,
    vault,
    phones,
    chores,
    log
  })

  // Alerts
  const letters = createLetters({ db, vault, grants, storage, addresses, log })
  const forwarding = createForwarding({
    config,
    db,
    vault,
    clock,
    mailServer,
    letters,
    phones,
    chores,
    log
  })
  const alerts = createAlerts({
    config,
    db,
    clock,
    vault,
    grants,
    phones,
    forwarding,
    chores
  })
  onClose(
    await watchOffline({ config, db, clock, links, alerts, signals, log })
  )

  // Events and their clips
  const clips = createClips({ db, storage, alerts, phones, chores, log })
  const recordings = await createRecordings({
    config,
    db,
    storage,
    clips,
    phones,
    chores
  })
  const conversion = createConversion({ config, log })
  const copies = createCopies({ db, storage, recordings, conversion, log })
  onClose(copies.close)
  const files = createFiles({ db, clips, copies, conversion, log })
  const takeReport = acceptReports({
    config,
    db,
    clock,
    storage,
    recordings,
    alerts,
    phones,
    log
  })

  // Cameras
  answerCameras({ db, vault, links, phones })
  const bind = createBinder({ db, vault, links, phones, signals })
  const unbinding = createUnbinding({
    db,
    access,
    links,
    phones,
    storage,
    signals
  })
  const cameraList = createCameraList({ db, vault, grants, links })
  watchDetectionSchedules({ db, phones, chores })
  const cameraConfig = createCameraConfig({ db, access, links, phones })
  const firmwareJobs = createFirmwareJobs({
    config,
    db,
    access,
    links,
    phones,
    signals,
    chores
  })
  const channels = createChannels({ links, signals })
  onClose(channels.close)
  // The command that runs practice cameras puts them here.
  const practice = { cameras: null }
  // Likewise for the code that finds and runs IP cameras.
  const ipCameras = { driver: null }

  // Modes
  const guards = createGuards({ db, access, links, phones, signals })
  const modes = createModes({ db, vault, clock, guards, signals, chores })

  // People
  const shareChanges = createShareChanges({
    db,
    vault,
    clock,
    access,
    phones,
    signals,
    chores
  })
  const inviting = createInviting({ vault, access, shareChanges })

  // Accounts
  const codes = createCodes({ config, db, vault, messages, log })
  const checkPassword = createPasswordCheck()
  endIdleSessions({ db, clock, access, phones, chores })
  const deleteAccount = createAccountDeletion({
    db,
    access,
    phones,
    storage,
    unbinding
  })

  return Object.freeze({
    config,
    log,
    db,
    vault,
    signals,
    chores,
    clock,
    grants,
    access,
    tls,
    app,
    addresses,
    io,
    phones,
    links,
    mailServer,
    messages,
    forwarding,
    alerts,
    storage,
    takeReport,
    clips,
    recordings,
    conversion,
    files,
    bind,
    unbinding,
    cameraList,
    cameraConfig,
    firmwareJobs,
    channels,
    practice,
    guards,
    modes,
    ipCameras,
    shareChanges,
    inviting,
    codes,
    checkPassword,
    deleteAccount
  })
}
