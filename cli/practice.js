import { existsSync } from 'node:fs'
import pLimit from 'p-limit'
import { SCENES } from '../camera/practice/scenes.js'
import { boundCamera } from '../server/devices/queries.js'
import { identityPath, localIdentity, runAgent } from './agents.js'

const ANSWER_MS = 30_000
const SILENT = { error: 'The practice camera did not answer. Try again.' }

export const nameOf = (scene) => `practice-${scene + 1}`

/** Asks an agent through its message channel; `cli/commands/camera.js` answers. */
function createAsker() {
  let asked = 0
  return (agent, question) =>
    new Promise((resolve) => {
      const id = ++asked
      const onMessage = (answer) => answer.id === id && finish(answer)
      const timer = setTimeout(finish, ANSWER_MS, SILENT).unref()
      function finish(answer) {
        clearTimeout(timer)
        agent.off('message', onMessage)
        resolve(answer)
      }
      agent.on('message', onMessage)
      if (!agent.send({ id, ...question })) finish(SILENT)
    })
}

/** Runs each practice camera that has been added, and one more that waits to be. */
export async function startPractice(parts) {
  const { db, signals, practice, log } = parts
  const inTurn = pLimit(1)
  const ask = createAsker()
  const identities = []
  const agents = new Map()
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
      if (!added) waiting ??= scene
      if (!added && waiting !== scene) {
        await agents.get(scene)?.stop()
        agents.delete(scene)
      } else if (!agents.has(scene)) {
        agents.set(
          scene,
          runAgent(parts, await identityOf(scene), {
            SOURCE: `practice:${scene + 1}`
          })
        )
      }
    }
  }

  const rearrange = () =>
    void inTurn(arrange).catch((error) =>
      log.error(`Could not start a practice camera: ${error.message}`)
    )
  signals.cameraBound.listen(rearrange)
  signals.cameraUnbound.listen(rearrange)
  await inTurn(arrange)

  practice.cameras = {
    waiting: () => inTurn(() => identities[waiting]),
    perceive: async (sense, bytes) => {
      const agent = await inTurn(() => agents.get(waiting))
      return agent ? ask(agent, { sense, bytes }) : { found: false }
    }
  }
  return {
    stop() {
      stopped = true
      return inTurn(() =>
        Promise.all([...agents.values()].map((agent) => agent.stop()))
      )
    }
  }
}
