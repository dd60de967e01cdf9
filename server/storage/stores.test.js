import assert from 'node:assert/strict'
import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { after, test } from 'node:test'
import { AwsClient } from 'aws4fetch'
import { diskStore } from './disk.js'
import { ObjectMissing, StoreDown, StoreFull } from './errors.js'
import { s3Store } from './s3.js'
import { memoryStore } from './stores.js'

const S3 = process.env.SMARTCAM_TEST_S3
const folder = await mkdtemp(join(tmpdir(), 'smartcam-'))
after(() => rm(folder, { recursive: true }))

const bytes = randomBytes(300_000)
const stores = {
  disk: diskStore(folder),
  memory: memoryStore(),
  ...(S3 && { S3: s3Store(`${S3}/${randomUUID()}`) })
}

for (const [kind, store] of Object.entries(stores)) {
  test(`${kind}: an object is written, read by range and removed`, async () => {
    await store.write(
      'aa1',
      [bytes.subarray(0, 9), bytes.subarray(9)],
      bytes.length
    )
    assert.ok(bytes.equals(await buffer(await store.read('aa1'))))
    const part = await buffer(
      await store.read('aa1', { start: 70_000, end: 70_999 })
    )
    assert.ok(part.equals(bytes.subarray(70_000, 71_000)))

    await store.remove('aa1')
    await store.remove('aa1')
    await assert.rejects(store.read('aa1'), ObjectMissing)
  })

  test(`${kind}: a broken upload leaves nothing, and is not blamed on the store`, async () => {
    const broken = new Error('the camera hung up')
    async function* source() {
      yield bytes.subarray(0, 200_000)
      throw broken
    }
    await assert.rejects(store.write('bb1', source(), bytes.length), broken)
    await assert.rejects(store.read('bb1'), ObjectMissing)
    const files = await readdir(folder, { recursive: true })
    assert.deepEqual(
      files.filter((file) => file.includes('bb1')),
      []
    )
  })
}

test('S3: refusals and silence are told apart, and never repeat the secret', async (t) => {
  let answer
  const server = createServer((request, response) => {
    request.resume()
    response
      .writeHead(answer[0])
      .end(`<Error><Code>${answer[1]}</Code></Error>`)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close())
  const store = s3Store(
    `http://key:hush@127.0.0.1:${server.address().port}/clips`
  )
  const fails = (Kind) =>
    assert.rejects(store.write('a', [Buffer.from('x')], 1), (error) => {
      assert.doesNotMatch(error.stack, /hush/)
      return error instanceof Kind
    })

  for (answer of [
    [503, 'SlowDown'],
    [403, 'SignatureDoesNotMatch'],
    [404, 'NoSuchBucket']
  ])
    await fails(StoreDown)
  for (answer of [
    [507, 'XMinioStorageFull'],
    [403, 'QuotaExceeded']
  ])
    await fails(StoreFull)
  server.close().closeAllConnections()
  await fails(StoreDown)
})

test('S3: a wrong address is explained without its secret', () => {
  for (const address of [
    's3://a:hush@host/b',
    'https://a:hush/x@host/b',
    'https://host/b',
    'https://a:hush@host/',
    'https://a:hush%@host/b'
  ])
    assert.throws(
      () => s3Store(address),
      ({ name, message }) => name === 'UserError' && !message.includes('hush')
    )
})

test(
  'S3: a versioned bucket keeps no version of a removed object',
  { skip: !S3 },
  async () => {
    const { origin, username, password } = new URL(S3)
    const client = new AwsClient({
      accessKeyId: username,
      secretAccessKey: password,
      service: 's3'
    })
    const bucket = `versioned-${randomUUID()}`
    const call = async (method, query, body) =>
      (
        await client.fetch(`${origin}/${bucket}${query}`, { method, body })
      ).text()
    await call('PUT', '')
    await call(
      'PUT',
      '?versioning',
      '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>'
    )
    const store = s3Store(new URL(`/${bucket}`, S3).href)
    for (const text of ['a', 'b'])
      await store.write('dd1', [Buffer.from(text)], 1)
    assert.match(await call('GET', '?versions'), /dd1.*dd1/s)
    await store.remove('dd1')
    assert.doesNotMatch(await call('GET', '?versions'), /dd1/)
  }
)
