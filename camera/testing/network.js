import { readFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { tempFolder } from '../../tests/support/processes.js'

export const HOME = {
  ssid: 'Maple House',
  password: 'tulip-river-42',
  security: 'WPA2'
}
export const OLD = {
  ssid: 'Old router',
  password: 'set-by-the-owner',
  security: 'WPA2'
}

/** Puts a scripted nmcli on the PATH of `env`. Its machine is on OLD, through a profile of the owner's. */
export async function scriptNmcli(t, networks, more) {
  const folder = await tempFolder(t)
  const path = join(folder, 'world.json')
  const profiles = {
    owners: {
      'wifi.ssid': OLD.ssid,
      'wifi-sec.key-mgmt': 'wpa-psk',
      psk: OLD.password
    }
  }
  await writeFile(
    path,
    JSON.stringify({
      networks: [OLD, ...networks],
      profiles,
      active: 'owners',
      calls: [],
      ...more
    })
  )
  const script = fileURLToPath(new URL('nmcli.js', import.meta.url))
  await writeFile(
    join(folder, 'nmcli'),
    `#!/bin/sh\nNMCLI_WORLD='${path}' exec '${process.execPath}' '${script}' "$@"\n`,
    { mode: 0o755 }
  )
  const world = () => JSON.parse(readFileSync(path, 'utf8'))
  const active = () => world().profiles[world().active]
  return {
    env: { PATH: folder + delimiter + process.env.PATH },
    world,
    /** As after a broken handshake: NetworkManager has stopped trying. */
    drop: () => writeFile(path, JSON.stringify({ ...world(), active: null })),
    active,
    ssid: () => active()?.['wifi.ssid'],
    ssids: () =>
      Object.values(world().profiles).map((profile) => profile['wifi.ssid'])
  }
}
