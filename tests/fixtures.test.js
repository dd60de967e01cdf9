// Each folder in fixtures/ is the data of a released format, with what the API then said. Its key guards nothing else.
import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { cpSync, readFileSync, readdirSync } from 'node:fs'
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
import { ROOT, tempFolder } from './support/processes.js'

const FIXTURES = join(ROOT, 'tests/fixtures')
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

for (const format of readdirSync(FIXTURES))
  test(`data of ${format} opens whole`, async (t) => {
    const expected = JSON.parse(
      readFileSync(join(FIXTURES, format, 'expected.json'), 'utf8')
    )
    const data = await tempFolder(t)
    cpSync(join(FIXTURES, format, 'data'), data, { recursive: true })
    const server = await startTestServer(t, {
      data,
      database: undefined,
      s3: undefined,
      retentionDays: 36_500
    })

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
