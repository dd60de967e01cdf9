import { existsSync } from 'node:fs'
import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Identity, UserError } from '#protocol'
import { createStockKeys, keysOfSetupCode } from '../../protocol/stock.js'
import { openStateFile } from '../stateFile.js'

const KEYS_FILE = 'keys.json'
const CODE_FILE = 'smartcam-setup-code.txt'
// Where Raspberry Pi OS mounts the partition that any computer can read.
const BOOT_PARTITION = '/boot/firmware'
// A release that came over the air may be the very code that is running.
const KEPT_AT_RESET = [KEYS_FILE, 'slots.json', 'releases']

async function writeSetupCode({ serial, setupCode }, folders, log) {
  const text = `Camera ${serial.slice(-4)} (${serial})\r\nSetup code: ${setupCode}\r\n`
  for (const folder of folders.filter(existsSync))
    await writeFile(join(folder, CODE_FILE), text, { mode: 0o600 }).catch(
      // Under systemd, smartcam-setup-code.path copies it to the boot partition.
      ({ code }) => log.debug(`No setup code written to ${folder} (${code})`)
    )
}

/**
 * A stock camera's own `keys`, made at its first start, and its `identity`, which is
 * null until it has joined a home. `join` and `reset` take effect at the next opening.
 */
export async function openStock(folder, { boot = BOOT_PARTITION, log }) {
  const path = join(folder, KEYS_FILE)
  const isNew = !existsSync(path)
  const file = openStateFile(path, { setupCode: '', home: null }, log)
  if (isNew || file.value.resetting) {
    for (const name of await readdir(folder))
      if (!KEPT_AT_RESET.includes(name))
        await rm(join(folder, name), { recursive: true, force: true })
    const { setupCode } = createStockKeys()
    file.update({ setupCode, home: null, resetting: false })
  }

  const keys = keysOfSetupCode(String(file.value.setupCode))
  const { home } = file.value
  const identity = home && Identity.safeParse({ ...home, ...keys }).data
  // Starting blank would hand the camera to whoever is nearby.
  if (!keys || (home && !identity))
    throw new UserError(
      `${path} is damaged or unreadable. Remove it to make this camera blank, then add it again.`
    )
  await writeSetupCode(keys, [folder, boot], log)

  return {
    keys,
    identity,
    join: (details) => file.update({ home: details }),
    reset(restart) {
      file.update({ resetting: true })
      restart()
    }
  }
}
