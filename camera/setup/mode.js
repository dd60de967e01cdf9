export const PAIRING_MS = 30 * 60_000
const CUT_OFF_MS = 60_000

/**
 * Decides when an enrolled camera is in pairing mode, and calls `onChange(on)`. It is on:
 *
 * - for a while after an unbound start, an unbinding or `begin()`;
 * - from a minute after it lost its server, until it has the server back.
 */
export function createPairingMode({ link, onChange }) {
  let on = false
  let bound = Boolean(link.state?.binding)
  let asked = false
  let cutOff = false
  let onTrial = false
  let askedTimer, cutOffTimer

  function update() {
    if (on !== (asked || cutOff)) onChange((on = !on))
  }

  function setAsked(next, ms = PAIRING_MS) {
    clearTimeout(askedTimer)
    if (next) askedTimer = setTimeout(setAsked, ms, false)
    asked = next
    update()
  }

  function setCutOff(next) {
    clearTimeout(cutOffTimer)
    cutOff = next
    update()
  }

  function onState({ binding }) {
    if (bound !== Boolean(binding)) setAsked(!binding)
    bound = Boolean(binding)
  }

  // A network on trial may yet be refused, and the camera must then still be listening.
  function onConnect() {
    if (!onTrial) setCutOff(false)
  }

  function onDisconnect() {
    clearTimeout(cutOffTimer)
    cutOffTimer = setTimeout(setCutOff, CUT_OFF_MS, true)
  }

  function end() {
    asked = false
    setCutOff(false)
    setAsked(false)
  }

  link
    .on('state', onState)
    .on('connect', onConnect)
    .on('disconnect', onDisconnect)
  if (!link.connected) onDisconnect()
  if (!bound) setAsked(true)

  return {
    begin: (ms) => setAsked(true, ms),

    /** Runs an attempt, whose success ends pairing mode. */
    async during(attempt) {
      onTrial = true
      try {
        const approved = await attempt()
        if (approved) {
          // The server's state may say so only later, and must not undo a new `begin()`.
          bound = true
          end()
        }
        return approved
      } finally {
        onTrial = false
        if (link.connected) onConnect()
      }
    },

    stop() {
      link
        .off('state', onState)
        .off('connect', onConnect)
        .off('disconnect', onDisconnect)
      end()
    }
  }
}
