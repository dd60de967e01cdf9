import { resolve } from 'node:path'
import { withHome } from '../home.js'
import { createLog } from '../log.js'

/** Lists the objects that a backup or restore had to leave out, and makes the command fail. */
function printDamage(damaged, advice) {
  if (!damaged.length) return
  process.exitCode = 1
  console.error(`${damaged.length} more could not be copied:`)
  for (const {
    thing,
    missing,
    eventId,
    cameraName,
    startedAt,
    name
  } of damaged)
    console.error(
      `  ${new Date(startedAt).toISOString()} ${JSON.stringify(cameraName)}: the ${thing} of event ${eventId} is ${missing ? 'missing' : 'damaged'} (${name})`
    )
  console.error(advice)
}

export const backup = (program) =>
  program
    .command('backup')
    .description(
      'copy accounts, cameras, events and clips, also while the server runs; the key is left out'
    )
    .storeOptions()
    .s3Option()
    .argument('<folder>', 'a new folder')
    .action(async (folder, options) => {
      const { backUp } = await import('../../server/backup/index.js')
      const { keyPath } = await import('../../server/keys/index.js')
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

export const restore = (program) =>
  program
    .command('restore')
    .description('fill an empty data folder or database from a backup')
    .storeOptions()
    .s3Option()
    .option(
      '--key <file>',
      'your copy of server.key, which is put in its place'
    )
    .argument('<folder>', 'the folder that smartcam backup wrote')
    .action(async (folder, { key, ...options }) => {
      const { restore } = await import('../../server/backup/index.js')
      const config = { ...options, log: createLog('warn') }
      const { copied, damaged } = await restore(config, folder, key)
      console.log(
        `Restored to ${resolve(options.data)}, with ${copied} clips and thumbnails.`
      )
      printDamage(
        damaged,
        'Their events say that their clips are damaged. An older backup may hold them.'
      )
    })
