import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import pino from 'pino'
import { enroll } from '../../server/devices/enrolment.js'
import { REPORT } from '../../server/testing.js'
import { defer, tempFolder } from '../../tests/support/processes.js'
import { Link } from '../link/index.js'

export { startTestServer, until } from '../../server/testing.js'
export { defer, tempFolder }
export * from './network.js'
export * from './relay.js'

/** A logger whose `text` is all that it was told. */
export function recordingLog() {
  const log = pino({ level: 'debug' }, { write: (line) => (log.text += line) })
  return Object.assign(log, { text: '' })
}

export async function writeProgram(t, script) {
  const path = join(await tempFolder(t), 'program')
  await writeFile(path, `#!/bin/sh\n${script}\n`, { mode: 0o755 })
  return path
}

/** A real link to a test server, which is dialling. `address` puts something in between. */
export async function startLink(
  t,
  server,
  { address = server.url, identity, folder, report } = {}
) {
  identity ??= await enroll(server.parts, { server: address })
  folder ??= await tempFolder(t)
  const log = recordingLog()
  const link = new Link({ identity, folder, log })
  link.report({ ...REPORT, ...report })
  link.start()
  defer(t, () => link.stop())
  return { link, identity, folder, log }
}
