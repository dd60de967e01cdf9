import { resolve } from 'node:path'
import { printDamage } from '../damage.js'
import { addStoreOptions, s3 } from '../options.js'
import { withHome } from '../home.js'

export default (program) =>
  addStoreOptions(
    program
      .command('backup')
      .description(
        'copy accounts, cameras, events and clips, also while the server runs; the key is left out'
      )
  )
    .addOption(s3())
    .argument('<folder>', 'a new folder')
    .action(async (folder, options) => {
      const [{ backUp }, { keyPath }] = await Promise.all([
        import('../../server/backup/index.js'),
        import('../../server/keys/index.js')
      ])
      const { copied, damaged } = await withHome(options, (home) =>
        backUp(home, folder)
      )
      console.log(
        `Backed up to ${resolve(folder)}, with ${copied} clips and thumbnails.`
      )
      printDamage(
        damaged,
        'Check the disk, and keep your older backups. If clips are in an S3 store, give --s3.'
      )
      console.log(
        `The backup cannot be read without the key, which is not in it. Keep a copy of ${resolve(keyPath(options))} in another safe place.`
      )
    })
