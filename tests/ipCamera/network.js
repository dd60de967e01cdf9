// A home network with IP cameras on it, in namespaces that end with their processes.
import { execFileSync, fork, spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { args } from '../../camera/media/ffmpeg.js'
import { connect } from '../../camera/rpc.js'
import { defer, ffmpeg, makeVideo, tempFolder } from '../support/index.js'

export const LAN = '192.168.78'
/** For `startHome`. Use it only after `enterOwnNetwork`. */
export const WITH_DISCOVERY = { env: { SMARTCAM_DISCOVERY: 'on' } }

const ip = (words) => execFileSync('ip', words.split(' '))
let cameras = 0

/**
 * Runs this program again in a network namespace of its own, and ends with it. It returns only
 * there, where loopback and a bridge at LAN.1 are all that can be reached.
 */
export function enterOwnNetwork() {
  if (!process.env.SMARTCAM_TEST_OWN_NETWORK) {
    const asRoot = process.getuid() === 0 ? [] : ['--map-root-user']
    const { status } = spawnSync(
      'unshare',
      ['--net', ...asRoot, process.execPath, ...process.argv.slice(1)],
      {
        stdio: 'inherit',
        env: { ...process.env, SMARTCAM_TEST_OWN_NETWORK: '1' }
      }
    )
    process.exit(status ?? 1)
  }
  ip('link set lo up')
  ip('link add lan up type bridge mcast_snooping 0')
  ip(`address add ${LAN}.1/24 dev lan`)
}

/** A camera in another namespace: `switchOn(host, habits)`, `switchOff()` and `read(field)`. */
export async function plugInCamera(t) {
  const child = fork(new URL('peer.js', import.meta.url), {
    execPath: 'unshare',
    execArgv: ['--net', process.execPath],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc']
  })
  const { call, ended } = connect(child)
  defer(t, () => (child.disconnect(), ended))
  await call('ready')
  ip(
    `link add camera${++cameras} up master lan type veth peer name eth0 netns ${child.pid}`
  )
  return Object.fromEntries(
    ['switchOn', 'switchOff', 'read'].map((name) => [
      name,
      (...rest) => call(name, ...rest)
    ])
  )
}

/** Habits for a camera whose streams GStreamer serves. A figure visits soon after each connection. */
export async function realStreams(t, { size = '1280x720' } = {}) {
  const folder = await tempFolder(t)
  const [main, heard] = ['main.mp4', 'heard'].map((name) => join(folder, name))
  const sub = await makeVideo(t, {
    moves: 'whole',
    from: 6,
    to: 9,
    seconds: 60
  })
  await ffmpeg(args`-i ${sub} -s ${size} -preset ultrafast -g 20 ${main}`)
  return {
    heard,
    streams: [
      { path: '/main', width: parseInt(size) },
      { path: '/sub', width: 640 }
    ],
    video: [heard, `/main=${main}`, `/sub=${sub}`]
  }
}
