import { resolve } from 'node:path'
import { printDamage } from '../damage.js'
import { addStoreOptions, option, s3 } from '../options.js'

export default (program) =>
  addStoreOptions(
    program
      .command('restore')
      .description('fill an empty data folder or database from a backup')
  )
    .addOption(s3())
    .addOption(
      option(
        '--key <file>',
        'your copy of server.key, which is put in its place'
      )
    )
    .argument('<folder>', 'the folder that smartcam backup wrote')
    .action(async (folder, { key, ...options }) => {
      const [{ restore }, { createLog }] = await Promise.all([
        import('../../server/backup/index.js'),
        import('../log.js')
      ])
      const { copied, damaged } = await restore(
        { ...options, log: createLog('warn') },
        folder,
        key
      )
      console.log(
        `Restored to ${resolve(options.data)}, with ${copied} clips and thumbnails.`
      )
      printDamage(
        damaged,
        'Their events say that their clips are damaged. An older backup may hold them.'
      )
    })
