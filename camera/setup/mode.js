const PAIRING_MS = 30 * 60_000
const STRANDED_MS = 10 * 60_000

/**
 * Decides when the camera is in pairing mode, and calls `onChange(on)`. It lasts
 * 30 minutes from an unbound start, an unbinding, or `begin()`. A camera that has
 * not reached its server for ten minutes enters it too, and stays while that lasts.
 */
export function createPairingMode({ link, onChange }) {
  let on = false
  let bound = Boolean(link.state?.binding)
  let stranded = false
  let endTimer
  let strandedTimer

  function set(next) {
    clearTimeout(endTimer)
    if (next) endTimer = setTimeout(() => set(stranded), PAIRING_MS)
    if (next !== on) onChange((on = next))
  }

  function onState({ binding }) {
    if (bound !== Boolean(binding)) set(!binding)
    bound = Boolean(binding)
  }

  function onConnect() {
    clearTimeout(strandedTimer)
    stranded = false
  }

  function onDisconnect() {
    strandedTimer = setTimeout(() => set((stranded = true)), STRANDED_MS)
  }

  link
    .on('state', onState)
    .on('connect', onConnect)
    .on('disconnect', onDisconnect)
  if (!link.connected) onDisconnect()
  if (!bound) set(true)

  return {
    begin: () => set(true),
    /** The server approved. Its state may say so only later, and must not undo a new `begin()`. */
    end() {
      bound = true
      set(false)
    },
    stop() {
      link
        .off('state', onState)
        .off('connect', onConnect)
        .off('disconnect', onDisconnect)
      clearTimeout(strandedTimer)
      set(false)
    }
  }
}
