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
    // `leftover`: the program still holds a network that it should forget.
    { kept: null, trial: null, leftover: false },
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

  async function forgetLeftover() {
    if (file.value.leftover && (await run(['forget'])) === 'joined')
      file.update({ leftover: false })
  }

  async function finishForgetting() {
    // During a trial the program would forget the wrong network.
    if (!file.value.trial) await forgetLeftover()
    if (file.value.leftover)
      throw new Error(`${program} has not forgotten the network`)
  }

  return {
    available: true,
    finishForgetting,

    async join({ ssid, password }, signal) {
      await forgetLeftover()
      file.update({ trial: { ssid, password } })
      const outcome = await run([], file.value.trial, signal)
      // Nothing was joined and nothing was left, so there is nothing to undo.
      if (outcome !== 'joined' && !file.value.kept) file.update({ trial: null })
      return outcome
    },

    async keep() {
      const { trial } = file.value
      if (trial) file.update({ kept: trial, trial: null, leftover: false })
    },

    async revert() {
      const { kept, trial } = file.value
      if (trial && kept && (await run([], kept)) !== 'joined')
        // The trial stays written down, so that the next start tries again.
        throw new Error('the former network refused')
      if (trial) file.update({ trial: null, leftover: !kept })
      await finishForgetting()
    },

    async forget() {
      if (file.value.kept) file.update({ kept: null, leftover: true })
      await finishForgetting()
    }
  }
}
