import pLimit from 'p-limit'
import { DEFAULT_SETTINGS, SHAPES } from '#protocol'

const onOff = (on) => (on ? 'on' : 'off')

/**
 * Keeps the picture, the speaker and the board's lights as the owner set them.
 * An IP camera's own night vision, in `controls`, takes the place of ours.
 */
export function applySettings({ link, media, setup, hook, controls, log }) {
  const settings = () => link.state?.binding?.settings ?? DEFAULT_SETTINGS

  const driveLight = () =>
    hook.set(
      'light',
      setup.pairing ? 'blink' : onOff(settings().indicatorLight)
    )

  const driveInfrared = () => hook.set('infrared', onOff(media.night))

  const ownNightVision = controls?.setNightVision
  const inTurn = pLimit(1)
  let appliedMode = null

  // Only while there is a picture: that proves the password, and a camera that is back may have forgotten.
  async function driveOwnNightVision() {
    const mode = media.healthy
      ? link.state?.binding?.settings.nightVision
      : null
    if (mode === appliedMode) return
    appliedMode = mode
    if (mode)
      await ownNightVision(mode).catch(({ message }) => log.warn(message))
  }

  function apply() {
    const { rotation, nightVision, volume, shape } = settings()
    media.configure({
      rotation,
      volume,
      shape: SHAPES.includes(shape) ? shape : 'auto',
      nightVision: ownNightVision ? 'off' : nightVision
    })
    if (ownNightVision) inTurn(driveOwnNightVision)
    driveLight()
    driveInfrared()
  }

  link.on('state', apply)
  setup.on('pairing', driveLight)
  media.on('night', driveInfrared).on('health', apply)
  apply()

  return {
    async stop() {
      link.off('state', apply)
      setup.off('pairing', driveLight)
      media.off('night', driveInfrared).off('health', apply)
      await Promise.all([hook.set('light', 'off'), hook.set('infrared', 'off')])
    }
  }
}
