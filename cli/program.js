import { VERSION } from '../server/config.js'
import { backup, restore } from './commands/backup.js'
import { camera, detect } from './commands/camera.js'
import { enroll } from './commands/enroll.js'
import { publish } from './commands/publish.js'
import {
  administrator,
  cameras,
  diagnostics,
  revoke
} from './commands/records.js'
import { demo, serve } from './commands/serve.js'
import { tunnel } from './commands/tunnel.js'
import { SmartcamCommand } from './options.js'
import { readSwitches, tidyVariables, unknownVariables } from './variables.js'

// Each command imports its part only when it runs, so the agent never loads the server.
const COMMANDS = [
  serve,
  demo,
  enroll,
  camera,
  detect,
  cameras,
  revoke,
  administrator,
  publish,
  backup,
  restore,
  tunnel,
  diagnostics
]

export function createProgram() {
  const program = new SmartcamCommand('smartcam')
    .description('A home security camera system that you run yourself.')
    .version(VERSION)
    .hook('preAction', (_program, command) =>
      readSwitches(command, process.env)
    )
  for (const add of COMMANDS) add(program)
  return program
}

export async function run(args, { newcomer = false } = {}) {
  // Any user can read a command line, and a URL on it may hold a password. A title replaces it.
  if (args.some((arg) => /:\/\/.*[@?=]/.test(arg)))
    process.title = `smartcam ${args[0]}`
  const program = createProgram().setOptionValue('newcomer', newcomer)
  tidyVariables(process.env)
  for (const name of unknownVariables(program, process.env))
    console.error(`${name} is not an option's variable, so it has no effect.`)
  try {
    await program.parseAsync(args, { from: 'user' })
  } catch (error) {
    console.error(error.name === 'UserError' ? error.message : error)
    process.exit(1)
  }
}
