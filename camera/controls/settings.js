import { DEFAULT_SETTINGS } from '#protocol'

const onOff = (on) => (on ? 'on' : 'off')

/** Keeps the picture, the speaker and the board's lights as the owner set them. */
export function applySettings({ link, media, setup, hook }) {
  const settings = () => link.state?.binding?.settings ?? DEFAULT_SETTINGS

  const driveLight = () =>
    hook.set(
      'light',
      setup.pairing ? 'blink' : onOff(settings().indicatorLight)
    )

  const driveInfrared = () => hook.set('infrared', onOff(media.night))

  function apply() {
    const { rotation, nightVision, volume } = settings()
    media.configure({ rotation, nightVision, volume })
    driveLight()
    driveInfrared()
  }

  link.on('state', apply)
  setup.on('pairing', driveLight)
  media.on('night', driveInfrared)
  apply()

  return {
    async stop() {
      link.off('state', apply)
      setup.off('pairing', driveLight)
      media.off('night', driveInfrared)
      await Promise.all([hook.set('light', 'off'), hook.set('infrared', 'off')])
    }
  }
}
