/** How long a camera that is turning on waits for video before it reports that it has none. */
const VIDEO_WAIT_MS = 10_000

export const isOff = (link) => link.state?.binding?.guard === 'off'

/**
 * Stops all capture while the guard is Off, and confirms each guard to the server. The
 * guard is part of the saved state, so it holds through a restart and an outage.
 */
export function followGuard({ link, media, setup }) {
  let pressed = false
  let confirmed
  let videoTimer

  function confirm() {
    clearTimeout(videoTimer)
    videoTimer = undefined
    const guard = link.state?.binding?.guard
    if (guard !== confirmed) link.report({ guard: (confirmed = guard) })
  }

  function apply() {
    // Without this, a camera that is off and has lost its Wi-Fi could never read new details.
    const inSetup = pressed && setup.pairing && !link.connected
    const suspend = isOff(link) && !inSetup
    if (suspend && !media.suspended) media.suspend()
    if (!suspend && media.suspended) media.resume()

    if (confirmed === 'off' && !isOff(link) && !media.healthy)
      videoTimer ??= setTimeout(confirm, VIDEO_WAIT_MS)
    else confirm()
  }

  function onPairing() {
    pressed &&= setup.pairing
    apply()
  }

  link.on('state', apply).on('disconnect', apply)
  media.on('health', apply)
  setup.on('pairing', onPairing)
  apply()

  return {
    /** Call after the setup button has begun pairing mode. */
    onSetupButton() {
      pressed = true
      apply()
    },
    stop() {
      link.off('state', apply).off('disconnect', apply)
      media.off('health', apply)
      setup.off('pairing', onPairing)
      clearTimeout(videoTimer)
    }
  }
}
