import assert from 'node:assert/strict'
import { once } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import { get } from 'node:http'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import test from 'node:test'
import { tempFolder } from '../../tests/support/processes.js'
import { startTestServer } from '../testing.js'

async function serveBuild(t) {
  const folder = await tempFolder(t)
  await mkdir(join(folder, 'dist/assets/odd.js'), { recursive: true })
  for (const name of [
    'secret.txt',
    'secret.txt.br',
    'dist/.secret.txt',
    'dist/index.html',
    'dist/assets/a.js',
    'dist/assets/a.js.br',
    'dist/assets/a.js.gz'
  ])
    await writeFile(join(folder, name), name)
  const { url } = await startTestServer(t, { webRoot: join(folder, 'dist') })
  // Unlike fetch, this sends the path as it is and decodes nothing.
  return async (path, headers) => {
    const [reply] = await once(get(url, { path, headers }), 'response')
    return {
      ...reply.headers,
      status: reply.statusCode,
      body: await text(reply)
    }
  }
}

test('a screen gets the page, and an asset its smallest accepted form', async (t) => {
  const open = await serveBuild(t)
  const page = await open('/app/cameras/12')
  assert.deepEqual(
    [page.body, page['content-type'], page['cache-control']],
    ['dist/index.html', 'text/html; charset=utf-8', 'public, max-age=0']
  )
  assert.equal(
    (await open('/app/', { 'if-none-match': page.etag })).status,
    304
  )

  for (const [accepted, encoding, suffix] of [
    ['gzip, deflate, br, zstd', 'br', '.br'],
    ['gzip, br;q=0', 'gzip', '.gz'],
    ['', undefined, '']
  ]) {
    const asset = await open('/app/assets/a.js', {
      'accept-encoding': accepted
    })
    assert.deepEqual(
      [asset.body, asset['content-encoding'], asset.vary],
      [`dist/assets/a.js${suffix}`, encoding, 'accept-encoding']
    )
    assert.match(asset['content-type'], /javascript/)
    assert.match(asset['cache-control'], /immutable/)
  }
})

test('nothing but the files of the build is served', async (t) => {
  const open = await serveBuild(t)
  for (const path of [
    '../secret.txt',
    '..%2fsecret.txt',
    'assets/%2e%2e/%2e%2e/secret.txt',
    '%252e%252e/secret.txt',
    '.secret.txt',
    'assets/odd.js',
    'assets/gone.js'
  ]) {
    const reply = await open(`/app/${path}`, { 'accept-encoding': 'br' })
    assert.deepEqual(
      [reply.status, reply['cache-control'], JSON.parse(reply.body).message],
      [404, 'no-store', 'There is no such address.'],
      path
    )
  }
})
