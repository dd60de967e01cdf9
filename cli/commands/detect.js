import { option } from '../options.js'
import { lowerCase } from '../values.js'

export default (program) =>
  program
    .command('detect')
    .description(
      "run the agent's detectors over a recording; prints a JSON line whenever one starts to fire"
    )
    .argument('<file>', 'a video or sound file')
    .addOption(
      option('--sensitivity <level>', 'low, medium or high', {
        parse: lowerCase,
        fallback: 'medium'
      })
    )
    .action(async (file, { sensitivity }) => {
      const { detectFile } = await import('../../camera/detect/index.js')
      for await (const detection of detectFile(file, { sensitivity }))
        console.log(JSON.stringify(detection))
    })
