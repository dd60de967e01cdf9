import { DEFAULTS } from '../../server/config.js'
import { stopOnExit } from '../lifetime.js'
import { logLevel, option } from '../options.js'
import { lowerCase, origin, path } from '../values.js'

async function runCamera({ logLevel, ...options }) {
  const [{ launchCamera }, { createLog }] = await Promise.all([
    import('../../camera/firmware/launcher.js'),
    import('../log.js')
  ])
  const camera = await launchCamera({
    ...options,
    log: createLog(logLevel, 'camera')
  })
  stopOnExit(camera.stop)
}

export default (program) =>
  program
    .command('camera')
    .description(
      'run the agent that makes a smart camera of a webcam or an RTSP camera'
    )
    .addOption(
      option(
        '--identity <file>',
        'the file from smartcam enroll (default: the camera makes its own keys, and waits to be added)'
      )
    )
    .addOption(
      option(
        '--source <source>',
        'a device, an RTSP URL, or a file, which loops'
      ).makeOptionMandatory()
    )
    .addOption(
      option(
        '--mic <source>',
        "an ALSA device, URL or file (default: the source's own sound)"
      )
    )
    .addOption(
      option('--speaker <destination>', 'an ALSA device or a WAV file')
    )
    .addOption(
      option(
        '--wifi <how>',
        'nmcli, none, or a program (default: nmcli where there is a Wi-Fi device)'
      )
    )
    .addOption(
      option(
        '--hook <program>',
        "a program that drives the board's light and infrared"
      )
    )
    .addOption(
      option(
        '--server <url>',
        'where a camera with no identity looks for its server over a cable, or none (default: it asks the network)',
        {
          parse: (text) => (lowerCase(text) === 'none' ? 'none' : origin(text))
        }
      )
    )
    .addOption(
      option('--data <dir>', "the camera's own folder", {
        parse: path,
        fallback: DEFAULTS.data
      })
    )
    .addOption(logLevel())
    .action(runCamera)
