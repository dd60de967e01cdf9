import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { SERVER_NAME } from '#protocol'
import {
  createAuthority,
  issueServerCertificate
} from '../../server/tls/certificates.js'
import { limitsFor } from '../../server/tls/names.js'
import {
  ROOT,
  freePort,
  makeVideo,
  openApp,
  runSmartcam,
  serveRtsp,
  startHome,
  startProgram,
  startSmartcam,
  tempFolder,
  until
} from '../../tests/support/index.js'
import { doMainJob } from '../../tests/support/mainJob.js'
import { sh, trustingBrowser } from './support.js'

/** nginx with the shipped configuration, on loopback, in front of the server at `upstream`. */
async function startNginx(t, port, upstream) {
  const folder = await tempFolder(t)
  const authority = await createAuthority('proxy', limitsFor([SERVER_NAME]))
  const { cert, key } = await issueServerCertificate(authority, [
    SERVER_NAME,
    '127.0.0.1'
  ])
  const site = (await readFile(join(ROOT, 'deploy/nginx.conf'), 'utf8'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:8080', `127.0.0.1:${upstream}`)
    .replaceAll('/etc/ssl/cameras', folder)
  const main = `daemon off; pid ${folder}/pid; error_log stderr; events {} http { ${site} }`
  for (const [name, text] of Object.entries({
    'fullchain.pem': cert,
    'privkey.pem': key,
    'root.pem': authority.root,
    'nginx.conf': main
  }))
    await writeFile(join(folder, name), text)
  startProgram(t, 'nginx', ['-c', join(folder, 'nginx.conf')])
  const root = join(folder, 'root.pem')
  const get = (path, ...options) =>
    sh(
      'curl',
      '-s',
      '--cacert',
      root,
      ...options,
      `https://127.0.0.1:${port}${path}`
    )
  await until(() => get('/health'), { every: 200 })
  return { root, authority: authority.root, get }
}

test('the main job runs through nginx over TLS, with an RTSP camera', async (t) => {
  const [port, upstream, folder] = [
    await freePort(),
    await freePort(),
    await tempFolder(t)
  ]
  const url = `https://127.0.0.1:${port}`
  const [data, path] = [join(folder, 'server'), join(folder, 'identity.json')]
  const server = startSmartcam(t, [
    'serve',
    '--port',
    upstream,
    '--data',
    data,
    '--url',
    url,
    '--trust-proxy',
    '127.0.0.1'
  ])
  await server.waitFor(/Open https/)
  const nginx = await startNginx(t, port, upstream)

  await runSmartcam(t, [
    'enroll',
    '--server',
    url,
    '--authority',
    nginx.root,
    '--out',
    path,
    '--data',
    data
  ])
  const rtsp = await serveRtsp(t, await makeVideo(t))
  startSmartcam(t, [
    'camera',
    '--identity',
    path,
    '--source',
    rtsp.url,
    '--wifi',
    'none',
    '--data',
    folder
  ])

  const page = await openApp(
    t,
    { url },
    { browser: await trustingBrowser(t, nginx.authority) }
  )
  await doMainJob(page, server, {
    nearby: JSON.parse(await readFile(path, 'utf8')),
    move: rtsp.move
  })
})

test('a proxy that the server was not told of does not expose the practice camera', async (t) => {
  const home = await startHome(t, { args: ['--practice'] })
  const user = await home.user()
  const nginx = await startNginx(t, await freePort(), new URL(home.url).port)
  assert.equal((await user.get('/practice')).status, 200)
  assert.equal(JSON.parse(nginx.get('/info')).practice, false)
  assert.match(
    nginx.get('/practice', '-i', '-H', `authorization: Bearer ${user.token}`),
    /^HTTP\/1.1 40[34]/
  )
})

test('one command turns an RTSP camera into a smart one', async (t) => {
  const rtsp = await serveRtsp(t, await makeVideo(t))
  const home = await startHome(t, { args: ['--camera', rtsp.url] })
  const [, serial, setupCode] = await home.server.waitFor(
    /Camera (\S+) .* setup code (\S+)/
  )
  await doMainJob(await openApp(t, home), home.server, {
    nearby: { serial, setupCode },
    move: rtsp.move
  })
})
