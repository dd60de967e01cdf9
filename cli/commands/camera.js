import { DEFAULTS } from '../../server/config.js'
import { stopOnExit } from '../lifetime.js'
import { createLog } from '../log.js'
import { lowerCase, origin, path } from '../values.js'

async function runCamera({ logLevel, ...options }) {
  const { launchCamera } = await import('../../camera/firmware/launcher.js')
  const log = createLog(logLevel, 'camera')
  const camera = await launchCamera({ ...options, log })
  stopOnExit(camera.stop)
}

export const camera = (program) =>
  program
    .command('camera')
    .description(
      'run the agent that makes a smart camera of a webcam or an RTSP camera'
    )
    .option(
      '--identity <file>',
      'the file from smartcam enroll (default: the camera makes its own keys, and waits to be added)'
    )
    .requiredOption(
      '--source <source>',
      'a device, an RTSP URL, or a file, which loops'
    )
    .option(
      '--mic <source>',
      "an ALSA device, URL or file (default: the source's own sound)"
    )
    .option('--speaker <destination>', 'an ALSA device or a WAV file')
    .option(
      '--wifi <how>',
      'nmcli, none, or a program (default: nmcli where there is a Wi-Fi device)'
    )
    .option(
      '--hook <program>',
      "a program that drives the board's light and infrared"
    )
    .option(
      '--server <url>',
      'where a camera with no identity looks for its server over a cable, or none (default: it asks the network)',
      (text) => (lowerCase(text) === 'none' ? 'none' : origin(text))
    )
    .option('--data <dir>', "the camera's own folder", path, DEFAULTS.data)
    .logLevelOption()
    .action(runCamera)

export const detect = (program) =>
  program
    .command('detect')
    .description(
      "run the agent's detectors over a recording; prints a JSON line whenever one starts to fire"
    )
    .argument('<file>', 'a video or sound file')
    .option('--sensitivity <level>', 'low, medium or high', lowerCase, 'medium')
    .action(async (file, { sensitivity }) => {
      const { detectFile } = await import('../../camera/detect/index.js')
      for await (const detection of detectFile(file, { sensitivity }))
        console.log(JSON.stringify(detection))
    })
