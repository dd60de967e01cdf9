import { existsSync } from 'node:fs'
import pLimit from 'p-limit'
import { SCENES } from '../camera/practice/scenes.js'
import { boundCamera } from '../server/devices/queries.js'
import { identityPath, localIdentity } from './agents.js'

const SILENT = { error: 'The practice camera did not answer. Try again.' }

export const nameOf = (scene) => `practice-${scene + 1}`

/** Runs each practice camera that has been added, and with `--practice` one more that waits to be. */
export async function startPractice(parts, agents) {
  const { config, db, signals, practice, log } = parts
  const inTurn = pLimit(1)
  const identities = []
  let waiting = null
  let stopped = false

  const identityOf = async (scene) =>
    (identities[scene] ??= await localIdentity(parts, nameOf(scene)))

  async function isAdded(scene) {
    if (!existsSync(identityPath(parts, nameOf(scene)))) return false
    const { serial } = await identityOf(scene)
    return Boolean(await boundCamera(db, serial))
  }

  async function arrange() {
    if (stopped) return
    waiting = null
    for (const scene of SCENES.keys()) {
      const added = await isAdded(scene)
      if (!added && config.practice) waiting ??= scene
      if (added || waiting === scene)
        agents.run(await identityOf(scene), { source: `practice:${scene + 1}` })
      else await agents.stop(identities[scene]?.serial)
    }
  }

  const rearrange = () =>
    void inTurn(arrange).catch((error) =>
      log.error(`Could not start a practice camera: ${error.message}`)
    )
  signals.cameraBound.listen(rearrange)
  signals.cameraUnbound.listen(rearrange)
  if (config.practice) await inTurn(arrange)
  else rearrange()

  practice.cameras = config.practice && {
    waiting: () => inTurn(() => identities[waiting]),
    perceive: async (sense, bytes) => {
      const identity = await inTurn(() => identities[waiting])
      if (!identity) return { found: false }
      return agents.call(identity.serial, 'perceive', sense, bytes).then(
        (found) => ({ found }),
        () => SILENT
      )
    }
  }
  return {
    stop() {
      stopped = true
      return inTurn(() => {})
    }
  }
}
