import { join } from 'node:path'
import { runProgram } from '../runProgram.js'
import { openStateFile } from '../stateFile.js'

const OUTCOMES = { 0: 'joined', 2: 'not-found', 3: 'wrong-password' }
const LIMIT_MS = 90_000

/**
 * Wi-Fi through the operator's program. Going back means running it again with
 * the former details, so those stay in a private file. Its output is dropped,
 * since it may hold the password.
 */
export function createProgramWifi({ program, folder, log }) {
  const file = openStateFile(
    join(folder, 'wifi-program.json'),
    { kept: null, trial: null },
    log
  )

  async function run(args, details, signal) {
    const input = details && `${JSON.stringify(details)}\n`
    const options = { input, signal, timeout: LIMIT_MS, quiet: true }
    const { code } = await runProgram(program, args, options)
    if (!(code in OUTCOMES))
      log.error(`${program} ended with ${code ?? 'a signal'}`)
    return OUTCOMES[code] ?? 'unreachable'
  }

  return {
    available: true,

    async join({ ssid, password }, signal) {
      file.update({ trial: { ssid, password } })
      const outcome = await run([], file.value.trial, signal)
      // Nothing was joined and nothing was left, so there is nothing to undo.
      if (outcome !== 'joined' && !file.value.kept) file.update({ trial: null })
      return outcome
    },

    async keep() {
      if (file.value.trial) file.update({ kept: file.value.trial, trial: null })
    },

    async revert() {
      const { kept, trial } = file.value
      if (!trial) return
      if (!kept) await run(['forget'])
      // The trial stays written down, so that the next start tries again.
      else if ((await run([], kept)) !== 'joined')
        throw new Error('the former network refused')
      file.update({ trial: null })
    },

    async forget() {
      if (file.value.kept && !file.value.trial) await run(['forget'])
      file.update({ kept: null })
    }
  }
}
