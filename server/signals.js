function createSignal() {
  const listeners = []
  return {
    listen: (listener) => void listeners.push(listener),
    /** Calls the listeners in order, and waits for each. */
    async send(details) {
      for (const listener of listeners) await listener(details)
    }
  }
}

/**
 * What a part tells the others once its change is committed. Anything that must be
 * part of the change, or that gives an answer, is a direct call instead.
 */
export const createSignals = () => ({
  /** `{jumpMs, runMs}`: by how much, and after how long a run */
  clockJumped: createSignal(),
  /** `{user}` */
  accountCreated: createSignal(),
  /** `{camera}` */
  cameraBound: createSignal(),
  /** `{camera}` */
  cameraUnbound: createSignal(),
  /** `{camera}`, with its new `guard` */
  guardChanged: createSignal(),
  // These three carry `{serial, report}`, and `camera` while the device is bound.
  cameraOnline: createSignal(),
  cameraReported: createSignal(),
  cameraOffline: createSignal()
})
