import { join } from 'node:path'
import pLimit from 'p-limit'
import { retry } from '../../protocol/retry.js'
import { openStateFile } from '../stateFile.js'

/**
 * Carries out unbinding and factory resets. Both are read from the server's
 * state, so a camera that was offline at the time catches up when it returns.
 */
export function followOwnership({
  link,
  media,
  events,
  wifi,
  setup,
  folder,
  onReset,
  log
}) {
  const file = openStateFile(
    join(folder, 'reset.json'),
    { pending: false },
    log
  )
  const inTurn = pLimit(1)
  const stopping = new AbortController()
  const { signal } = stopping
  const queue = (job) =>
    inTurn(job).catch(
      (error) =>
        signal.aborted || log.error(`Could not reset: ${error.message}`)
    )
  let cameraId = link.state?.binding?.cameraId
  let resetting = false

  // Waiting events are erased or delivered by events/index.js.
  function wipe() {
    media.clear()
    log.info('Unbound: only events that the owner kept are still sent')
  }

  async function forgetNetwork() {
    // A camera that has been added again keeps its new owner's network.
    let forget = link.state?.binding ? wifi.finishForgetting : wifi.forget
    await retry(() => forget(), {
      signal,
      longestPauseMs: 60_000,
      onFailure(error, isNew) {
        forget = wifi.finishForgetting
        if (isNew)
          log.error(`Could not reset, and will try again: ${error.message}`)
      }
    })
    // A stock camera goes blank, unless it has been added again meanwhile.
    if (!link.state?.binding) onReset?.()
    file.update({ pending: false })
    log.info('Factory reset: the Wi-Fi network was forgotten')
  }

  // Kept events and the confirmation go first, since they need the network.
  async function reset() {
    setup.beginPairing()
    await events.delivered(signal)
    file.update({ pending: true })
    await link.ask('reset-done', {})
    await forgetNetwork()
  }

  function onState({ binding, factoryReset }) {
    if (cameraId && cameraId !== binding?.cameraId) wipe()
    cameraId = binding?.cameraId
    if (!factoryReset || binding || resetting) return
    resetting = true
    queue(reset).then(() => (resetting = false))
  }

  if (file.value.pending) queue(forgetNetwork)
  link.on('state', onState)
  return {
    async stop() {
      link.off('state', onState)
      stopping.abort()
      await queue(() => {})
    }
  }
}
