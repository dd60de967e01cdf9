/** Lets one resource take part in another's change. Listeners run in order, and are awaited. */
export function createHooks() {
  const listeners = new Map()
  return {
    on(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener])
    },
    async run(name, details) {
      for (const listener of listeners.get(name) ?? []) await listener(details)
    }
  }
}
