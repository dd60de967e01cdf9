import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { defer, tempFolder } from '../../tests/support/processes.js'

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
    active,
    ssid: () => active()?.['wifi.ssid'],
    ssids: () =>
      Object.values(world().profiles).map((profile) => profile['wifi.ssid'])
  }
}

/** A TCP relay to `url`. After `cut()` it swallows everything; `mend()` lets only new connections through. */
export async function startRelay(t, url) {
  const target = new URL(url)
  const sockets = new Set()
  let cut = false
  const track = (socket) =>
    sockets.add(socket.on('error', () => socket.destroy()))
  const server = createServer((near) => {
    track(near)
    if (cut) return
    const far = connect(target.port, target.hostname)
    track(far)
    near.pipe(far).pipe(near)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  defer(t, () => {
    server.close()
    sockets.forEach((socket) => socket.destroy())
  })
  return {
    url: `${target.protocol}//127.0.0.1:${server.address().port}`,
    cut() {
      cut = true
      sockets.forEach((socket) => socket.unpipe())
    },
    mend: () => (cut = false)
  }
}
