import { execFileSync } from 'node:child_process'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { findChromium } from '../../scripts/programs.js'
import {
  SMARTCAM,
  defer,
  launchBrowser,
  startProgram,
  tempFolder
} from '../../tests/support/index.js'

export const sh = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' })

/** A network namespace that ends with the test. Commands that begin with `prefix` run in it. */
export function namespace(t, name) {
  const id = `smartcam-${process.pid}-${name}`
  sh('ip', 'netns', 'add', id)
  defer(t, () => sh('ip', 'netns', 'delete', id))
  const ip = (words) => sh('ip', '-n', id, ...words.split(' '))
  ip('link set lo up')
  return { id, ip, prefix: ['ip', 'netns', 'exec', id] }
}

/** A router, and `machine(name, address)` to plug one into it. With no address, it is on no network yet. */
export function homeNetwork(t) {
  const router = namespace(t, 'router')
  router.ip('link add lan up type bridge')

  return function machine(name, address) {
    const { id, ip, prefix } = namespace(t, name)
    router.ip(
      `link add ${name} up master lan type veth peer name eth0 netns ${id}`
    )
    if (address) ip(`address add ${address}/24 dev eth0`)
    ip('link set eth0 up')
    // Multicast stays on the home network. There is no other route.
    ip('route add 224.0.0.0/4 dev eth0')
    return {
      ip,
      prefix,
      run: (...words) => sh(...prefix, ...words),
      smartcam: (...args) =>
        startProgram(t, prefix[0], [
          ...prefix.slice(1),
          process.execPath,
          SMARTCAM,
          ...args
        ]),
      /** How often something here has tried to reach beyond the home. */
      strays: () =>
        Number(
          /IpOutNoRoutes\s+(\d+)/.exec(
            sh(...prefix, 'nstat', '-asz', 'IpOutNoRoutes')
          )[1]
        )
    }
  }
}

/** Chromium with `authority` installed as a phone would have it, started through `prefix`. */
export async function trustingBrowser(t, authority, prefix = []) {
  const home = await tempFolder(t)
  const store = join(home, '.pki/nssdb')
  await mkdir(store, { recursive: true })
  await writeFile(join(home, 'authority.pem'), authority)
  sh(
    'certutil',
    '-d',
    `sql:${store}`,
    '-A',
    '-t',
    'C,,',
    '-n',
    'home',
    '-i',
    join(home, 'authority.pem')
  )
  const executablePath = join(home, 'chromium')
  await writeFile(
    executablePath,
    `#!/bin/sh\nHOME=${home} exec ${prefix.join(' ')} ${findChromium()} "$@"\n`,
    { mode: 0o755 }
  )
  const ownHosts =
    '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE 192.168.77.*'
  return launchBrowser(t, [ownHosts], { executablePath })
}
