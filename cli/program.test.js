import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { sqlitePath } from '../server/database/index.js'
import { openHome } from '../server/home.js'
import { openAuthority } from '../server/tls/authority.js'
import { runSmartcam, tempFolder } from '../tests/support/processes.js'
import { withHome } from './home.js'

async function enrolledHome(t) {
  const data = await tempFolder(t)
  const enroll = (name) =>
    runSmartcam(t, [
      'enroll',
      '--data',
      data,
      '--server',
      'https://cameras.test:8080',
      '--out',
      join(data, name)
    ])
  await enroll('first.json')
  return {
    data,
    enroll,
    ...JSON.parse(await readFile(join(data, 'first.json')))
  }
}

test('variables are read as a file leaves them, and a misspelt one is named', async (t) => {
  const { data, serial } = await enrolledHome(t)
  const { stdout, output } = await runSmartcam(t, ['cameras'], {
    env: {
      SMARTCAM_DATA: `${data} \r`,
      SMARTCAM_DATABASE: '\r',
      SMARTCAM_RETENTION_DAYS: '90',
      SMARTCAM_RETENTION_DAY: '90'
    }
  })
  assert.equal(stdout, `${serial}  (not added)\n`)
  assert.deepEqual(output.match(/SMARTCAM_\w+/g), ['SMARTCAM_RETENTION_DAY'])
})

test("enrolling before the first start leaves an authority that covers the server's name", async (t) => {
  const home = await openHome({ data: (await enrolledHome(t)).data })
  const { limits } = await openAuthority(home).finally(home.close)
  assert.ok(limits.domains.includes('cameras.test'))
})

test("a command that is given the wrong database does not take it for the server's", async (t) => {
  const { data, enroll } = await enrolledHome(t)
  await assert.rejects(
    withHome({ data, database: ':memory:' }, assert.fail),
    /No server has used this database/
  )

  await rm(sqlitePath(data))
  const { code, output } = await enroll('second.json')
  assert.equal(code, 1)
  assert.match(output, /no server data.*--database/)
  assert.ok(![sqlitePath(data), join(data, 'second.json')].some(existsSync))
})
