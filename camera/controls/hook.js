import pLimit from 'p-limit'
import { UserError } from '#protocol'
import { findProgram, runProgram } from '../runProgram.js'

const LIMIT_MS = 5000

/**
 * The board's own program for its lights, run as `PROGRAM light on|off|blink`
 * and `PROGRAM infrared on|off`: in order, and only when a value changes.
 */
export async function createHook(name, log) {
  if (!name) return { available: false, set: async () => {} }
  const program = await findProgram(name)
  if (!program)
    throw new UserError(
      `--hook ${name} is not a program that can be run. Give the path of an executable file.`
    )
  const inTurn = pLimit(1)
  const applied = new Map()

  async function apply(part, value) {
    if (applied.get(part) === value) return
    const options = { timeout: LIMIT_MS, quiet: true }
    const { code } = await runProgram(program, [part, value], options).catch(
      (error) => error
    )
    // After a failure the part's state is unknown, so the next change runs it again.
    applied.set(part, code === 0 ? value : null)
    if (code !== 0)
      log.warn(`"${program} ${part} ${value}" ended with ${code ?? 'a signal'}`)
  }

  return {
    available: true,
    set: (part, value) => inTurn(() => apply(part, value))
  }
}
