const STOP_LIMIT_MS = 8000

/** Runs `stop` and exits, on a signal or when the parent that started this process is gone. */
export function stopOnExit(stop) {
  let stopping = false
  async function leave() {
    if (stopping) return
    stopping = true
    setTimeout(() => process.exit(1), STOP_LIMIT_MS).unref()
    await stop()
    process.exit(0)
  }
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'])
    process.on(event, leave)
  // The parent may have gone while this process was starting.
  if (process.send && !process.connected) leave()
}
