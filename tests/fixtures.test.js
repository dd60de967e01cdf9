// Each folder in fixtures/ holds what a release stored, on the server (data/) and on one of its
// cameras (camera/), and what that release's API said of it. The keys there guard nothing else.
import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { cpSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import test from 'node:test'
import { clipOf } from '../server/events/testing.js'
import {
  PASSWORD,
  REPORT,
  apiClient,
  connectSocket,
  startTestServer,
  until
} from '../server/testing.js'
import { openAuthority } from '../server/tls/authority.js'
import { playClip } from './events/clips.js'
import { makeVideo } from './support/media.js'
import { ROOT, startSmartcam, tempFolder } from './support/processes.js'

const FIXTURES = join(ROOT, 'tests/fixtures')
const readJson = (...path) =>
  JSON.parse(readFileSync(join(FIXTURES, ...path), 'utf8'))
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')

/** `actual` without the fields that a later release has added. */
function trimmed(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') return actual
  if (Array.isArray(actual))
    return actual.map((item, index) => trimmed(item, expected[index]))
  return Object.fromEntries(
    Object.keys(expected).map((key) => [
      key,
      trimmed(actual[key], expected[key])
    ])
  )
}

/** A server on a copy of the format's data, and what it is expected to say. */
async function startFrom(t, format) {
  const data = await tempFolder(t)
  cpSync(join(FIXTURES, format, 'data'), data, { recursive: true })
  const server = await startTestServer(t, {
    data,
    database: undefined,
    s3: undefined,
    retentionDays: 36_500
  })
  return { server, ...readJson(format, 'expected.json') }
}

for (const format of readdirSync(FIXTURES))
  test(`data of ${format} opens whole`, async (t) => {
    const { server, ...expected } = await startFrom(t, format)

    for (const { contact, token, replies } of expected.users) {
      const user = apiClient(server.url, `Bearer ${token}`)
      for (const [path, reply] of Object.entries(replies))
        assert.deepEqual(trimmed(await user.ok.get(path), reply), reply, path)
      for (const { id, thumbnailUrl } of await user.ok.get('/events'))
        assert.deepEqual(
          [
            sha256(await clipOf(user, id)),
            sha256(await user.ok.get(thumbnailUrl))
          ],
          [expected.clip, expected.thumbnail]
        )
      await server.ok.post('/auth/login', { contact, password: PASSWORD })
    }

    const accounts = await Promise.all(
      expected.users.map(({ token }) =>
        apiClient(server.url, `Bearer ${token}`).ok.get('/account')
      )
    )
    assert.deepEqual(
      accounts.filter((account) => account.administrator),
      accounts
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .slice(0, 1)
    )

    const { serial, secret, homeKey, id } = expected.camera
    const camera = await connectSocket(`${server.url}/agent`, {
      serial,
      secret,
      report: REPORT
    })
    assert.equal(
      (await until(() => camera.received('state')[0])).binding.cameraId,
      id
    )
    assert.equal(server.parts.vault.homeKey, homeKey)
    assert.equal(
      sha256((await openAuthority(server.parts)).root),
      expected.authority
    )
  })

for (const format of readdirSync(FIXTURES))
  test(`a camera of ${format} delivers the event that it still holds`, async (t) => {
    const expected = readJson(format, 'camera/expected.json')
    const { server, users } = await startFrom(t, format)
    const owner = apiClient(server.url, `Bearer ${users[0].token}`)
    const folder = await tempFolder(t)
    const [identity, data] = ['identity.json', 'data'].map((name) =>
      join(folder, name)
    )
    cpSync(join(FIXTURES, format, 'camera'), folder, { recursive: true })
    writeFileSync(
      identity,
      JSON.stringify({
        ...readJson(format, 'camera/identity.json'),
        server: server.url
      })
    )

    const agent = startSmartcam(t, [
      ...['camera', '--identity', identity, '--data', data],
      ...['--source', await makeVideo(t), '--wifi', 'none']
    ])
    const event = await until(async () => {
      const now = await owner.ok.get(`/events/${expected.event.id}`)
      return now.clipStatus === 'ready' && now.thumbnailUrl && now
    })

    assert.deepEqual(trimmed(event, expected.event), expected.event)
    assert.equal(
      sha256(await owner.ok.get(event.thumbnailUrl)),
      expected.thumbnail
    )
    const seconds = await playClip({ folder }, owner, event.id)
    assert.ok(Math.abs(seconds - expected.clipSeconds) < 0.5, `${seconds} s`)
    await until(
      () => !readdirSync(data, { recursive: true }).join().includes(event.id),
      { what: 'the camera to remove its copy' }
    )
    assert.doesNotMatch(agent.output, /ERROR/)
  })
