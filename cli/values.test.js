import assert from 'node:assert/strict'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import fc from 'fast-check'
import { tempFolder } from '../tests/support/processes.js'
import {
  builtApp,
  host,
  oneOf,
  origin,
  path,
  port,
  positive,
  proxies,
  secretUrl
} from './values.js'

const smtp = secretUrl('--smtp', ['smtps', 'smtp'])

test('what people type is read as they mean it', () => {
  for (const [read, typed, value] of [
    [port, ' 8080', 8080],
    [oneOf(['warn']), 'WARN', 'warn'],
    [positive, '.5', 0.5],
    [host, 'LocalHost', 'localhost'],
    [host, '[::]', '::'],
    [origin, 'HTTPS://Cameras.test:443/app/', 'https://cameras.test'],
    [origin, 'http://localhost:8080', 'http://localhost:8080'],
    [proxies, '10.0.0.0/24, ::1', ['10.0.0.0/24', '::1']],
    [
      smtp,
      'SMTPS://me@home.test:p@ss@mail.test',
      'smtps://me%40home.test:p%40ss@mail.test'
    ]
  ])
    assert.deepEqual(read(typed), value)
})

test('what would be misread is refused with the remedy', () => {
  for (const [read, typed, remedy] of [
    [port, ['', '80.5', '65536'], /0 to 65535/],
    [oneOf(['info', 'warn']), ['loud'], /one of info, warn/],
    [positive, ['0', '2,5', '20GB'], /above 0/],
    [host, ['', '0.0.0.0:8080', 'https://home', '192.168.1'], /address alone/],
    [origin, ['192.168.1.20:8080', 'https://home.test/cameras'], /no path/],
    [origin, ['https://0.0.0.0:8080'], /that the server prints/],
    [origin, ['http://cameras.test'], /loopback only/],
    [proxies, ['true', '10.0.0.0/33', '0.0.0.0/0', '::1,'], /or ranges/],
    [path, ['', '~/cameras', '"/srv/cameras"'], /in full/],
    [
      smtp,
      [
        'me:pw@mail.test',
        'smtps://me:50%@mail.test',
        'smtps://me:12/x@mail.test',
        'smtps://me@home.test:#x@mail.test'
      ],
      /%2F/
    ]
  ])
    for (const text of typed) assert.throws(() => read(text), remedy, text)
})

test('only a built app is taken as the web root', async (t) => {
  const folder = await tempFolder(t)
  assert.throws(() => builtApp(join(folder, 'typo')), /built browser app/)
  // The app's source folder has an index.html too.
  await writeFile(join(folder, 'index.html'), '')
  assert.throws(() => builtApp(folder), /built browser app/)
  await mkdir(join(folder, 'assets'))
  assert.equal(builtApp(folder), folder)
})

test('a password reaches the named host whole, or its URL is refused unquoted', () => {
  const unit = fc.constantFrom(...'a1F:/?#@% é\\')
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (password) => {
      const escaped = smtp(
        `smtps://me:${encodeURIComponent(password)}@mail.test`
      )
      assert.equal(decodeURIComponent(new URL(escaped).password), password)

      let url
      try {
        url = new URL(smtp(`smtps://me:${password}@mail.test`))
      } catch (error) {
        return assert.doesNotMatch(error.message, /mail\.test|Invalid/)
      }
      assert.equal(url.host, 'mail.test')
      assert.ok(decodeURIComponent(url.password))
    }),
    { seed: 1, numRuns: 5000 }
  )
})
