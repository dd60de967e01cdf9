const QUIET_MS = 1000
// With many users waiting, each waits longer, so that their lists never take the server's whole time.
const QUIET_MS_A_USER = 40

/**
 * Returns `announce(userId, cameraId)`. The first goes to `send` at once, and those of the
 * next second as one, so that a crowd of returning cameras does not cost a list each.
 */
export function gatherPresence(send) {
  const held = new Map()

  function announce(userId, cameraId) {
    if (held.has(userId)) return void held.get(userId).add(cameraId)
    send(userId, cameraId)
    const cameraIds = new Set()
    held.set(userId, cameraIds)
    setTimeout(
      () => {
        held.delete(userId)
        const [first, second] = cameraIds
        if (cameraIds.size) announce(userId, second ? undefined : first)
      },
      Math.max(QUIET_MS, held.size * QUIET_MS_A_USER)
    ).unref()
  }
  return announce
}
