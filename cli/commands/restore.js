import { resolve } from 'node:path'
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
      const { copied, missing } = await restore(
        { ...options, log: createLog('warn') },
        folder,
        key
      )
      console.log(
        `Restored to ${resolve(options.data)}, with ${copied} clips and thumbnails.`
      )
      if (missing.length)
        console.log(
          `${missing.length} more are missing from the backup, so their events show as failed.`
        )
    })
