// A phone outside reaches a home behind a router through real WireGuard, all in namespaces.
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import qrcode from 'qrcode'
import {
  SMARTCAM,
  button,
  defer,
  openApp,
  runSmartcam,
  startProgram,
  stillScene,
  tempFolder,
  until
} from '../../tests/support/index.js'
import { addCamera, register, watchLive } from '../../tests/support/mainJob.js'
import { namespace, sh, trustingBrowser } from './support.js'

const HOME = '192.168.77.2'
const ROUTER = '198.51.100.1'

/** A machine with its own /etc/wireguard and /run, so that the real ones are never touched. */
async function machine(t, name) {
  const folder = await tempFolder(t)
  const { id, ip, prefix } = namespace(t, name)
  const [etc, run] = ['etc', 'run'].map((each) => join(folder, each))
  await Promise.all([mkdir(etc), mkdir(run)])
  const mounts = `mount --bind ${etc} /etc/wireguard && mount --bind ${run} /run && exec "$@"`
  const start = (...words) =>
    startProgram(t, prefix[0], [
      ...prefix.slice(1),
      'sh',
      '-c',
      mounts,
      '-',
      ...words
    ])
  async function finish(...words) {
    const program = start(...words)
    return { code: await program.finished(), output: program.output }
  }
  return { id, ip, prefix, etc, start, finish }
}

async function internet(t) {
  const [server, router, phone] = await Promise.all(
    ['home', 'gateway', 'afar'].map((name) => machine(t, name))
  )
  for (const [link, peer, own, other] of [
    ['lan', server, '192.168.77.1', HOME],
    ['wan', phone, ROUTER, '198.51.100.2']
  ]) {
    router.ip(`link add ${link} up type veth peer name eth0 netns ${peer.id}`)
    router.ip(`address add ${own}/24 dev ${link}`)
    peer.ip(`address add ${other}/24 dev eth0`)
    peer.ip('link set eth0 up')
  }
  server.ip('route add default via 192.168.77.1')
  sh(...router.prefix, 'sysctl', 'net.ipv4.ip_forward=1')
  const forward = (port) =>
    sh(
      ...router.prefix,
      'nft',
      `table ip home { chain arriving { type nat hook prerouting priority dstnat; iifname wan udp dport ${port} dnat to ${HOME}; }; }`
    )
  return { server, phone, forward }
}

test('one command lets a phone watch, talk and be alerted from outside', async (t) => {
  const { server, phone, forward } = await internet(t)
  const smartcam = [process.execPath, SMARTCAM]
  const tunnel = (...args) => server.finish(...smartcam, 'tunnel', ...args)
  // Without a kernel module, WireGuard is a process that ends with its interface.
  defer(t, () =>
    Promise.all([
      server.finish('ip', 'link', 'delete', 'smartcam'),
      phone.finish('ip', 'link', 'delete', 'home')
    ])
  )
  const settings = () =>
    [
      'ip -4 route show table all',
      'ip rule',
      'nft list ruleset',
      'sysctl net.ipv4.ip_forward'
    ]
      .flatMap((command) =>
        sh(...server.prefix, ...command.split(' ')).split('\n')
      )
      .filter((line) => !line.includes('dev smartcam'))
  const before = settings()
  const file = join(server.etc, 'smartcam.conf')

  await writeFile(file, '[Interface]\n')
  const refused = await tunnel('add', 'Ann', '--endpoint', ROUTER)
  assert.match(refused.output, /did not make/)
  assert.equal(await readFile(file, 'utf8'), '[Interface]\n')
  sh('rm', file)
  assert.match((await tunnel('add', 'Ann')).output, /--endpoint/)

  const out = join(phone.etc, 'home.conf')
  const added = await tunnel(
    'add',
    "Ann's phone",
    '--endpoint',
    ROUTER,
    '--out',
    out
  )
  assert.equal(added.code, 0, added.output)
  assert.ok(
    added.output.includes(
      await qrcode.toString(await readFile(out, 'utf8'), {
        type: 'terminal',
        small: true
      })
    )
  )
  forward(/forward UDP port (\d+) to 192\.168\.77\.2,/.exec(added.output)[1])
  assert.equal((await tunnel('add', 'Bob')).code, 0)
  assert.match((await tunnel('add', 'BOB')).output, /has the tunnel already/)
  assert.deepEqual(settings(), before)

  const folder = await tempFolder(t)
  const [data, path, speaker] = ['data', 'identity.json', 'speaker.wav'].map(
    (name) => join(folder, name)
  )
  const program = server.start(
    ...smartcam,
    'serve',
    '--host',
    '0.0.0.0',
    '--data',
    data
  )
  const [, url] = await program.waitFor(/Open (\S+)\/app\//)
  assert.equal(url, `https://${HOME}:8080`)
  await runSmartcam(t, [
    'enroll',
    '--server',
    url,
    '--out',
    path,
    '--data',
    data
  ])
  const { source, move } = await stillScene(t)
  server.start(
    ...smartcam,
    'camera',
    '--identity',
    path,
    '--source',
    source,
    '--speaker',
    speaker,
    '--wifi',
    'none',
    '--data',
    `${path}.data`
  )

  const fetchAuthority = () =>
    phone.finish('curl', '-sk', '-m', '3', `${url}/authority.crt`)
  assert.notEqual((await fetchAuthority()).code, 0)
  assert.equal((await phone.finish('wg-quick', 'up', 'home')).code, 0)
  const authority = await until(async () => (await fetchAuthority()).output)

  const browser = await trustingBrowser(t, authority, phone.prefix)
  const page = await openApp(t, { url }, { browser })
  await register(page, program)
  await addCamera(page, JSON.parse(await readFile(path, 'utf8')))
  await watchLive(page)
  await button(page, 'Talk').click()
  const WAV_HEADER = 44
  await until(
    async () => (await readFile(speaker)).subarray(WAV_HEADER).some(Boolean),
    { what: 'sound from the speaker' }
  )
  await move()
  await page
    .getByTestId('toasts')
    .getByRole('button', { name: 'View' })
    .first()
    .waitFor()
  await page.close()

  assert.match(
    (await tunnel('list')).output,
    /Ann's phone\tlast connected .*\n.*Bob\tnot connected/
  )
  await tunnel('remove', "ann's phone")
  assert.notEqual((await fetchAuthority()).code, 0)
  assert.match((await tunnel('remove', 'Bob')).output, /tunnel is gone/)
  assert.equal(existsSync(file), false)
  assert.doesNotMatch(server.ip('link'), /smartcam:/)
  assert.deepEqual(settings(), before)
})
