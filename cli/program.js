import { Command } from 'commander'
import { VERSION } from '../server/config.js'
import backup from './commands/backup.js'
import camera from './commands/camera.js'
import cameras from './commands/cameras.js'
import demo from './commands/demo.js'
import detect from './commands/detect.js'
import diagnostics from './commands/diagnostics.js'
import enroll from './commands/enroll.js'
import publish from './commands/publish.js'
import restore from './commands/restore.js'
import revoke from './commands/revoke.js'
import serve from './commands/serve.js'
import { readSwitches } from './options.js'

// Each command imports its part only when it runs, so the agent never loads the server.
const COMMANDS = [
  serve,
  demo,
  enroll,
  camera,
  detect,
  cameras,
  revoke,
  publish,
  backup,
  restore,
  diagnostics
]

export function createProgram() {
  const program = new Command('smartcam')
    .description('A home security camera system that you run yourself.')
    .version(VERSION)
    .hook('preAction', (_program, command) => readSwitches(command))
  for (const add of COMMANDS) add(program)
  return program
}

export async function run(args, { newcomer = false } = {}) {
  // Service files often leave a variable empty to mean "not set".
  for (const [name, value] of Object.entries(process.env))
    if (name.startsWith('SMARTCAM_') && !value) delete process.env[name]
  try {
    await createProgram()
      .setOptionValue('newcomer', newcomer)
      .parseAsync(args, { from: 'user' })
  } catch (error) {
    console.error(error.name === 'UserError' ? error.message : error)
    process.exit(1)
  }
}
