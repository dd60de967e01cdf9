import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { isNewer, Version } from './firmware.js'

test('versions compare as numbers', () => {
  assert.equal(isNewer('0.10.0', '0.9.9'), true)
  assert.equal(isNewer('1.0.0', 'unknown'), true)
  const version = fc
    .array(fc.nat(11), { minLength: 3, maxLength: 3 })
    .map((parts) => parts.join('.'))
  fc.assert(
    fc.property(
      version,
      version,
      (a, b) =>
        isNewer(a, b) === a.localeCompare(b, 'en', { numeric: true }) > 0
    ),
    { seed: 1, examples: [['1.2.3', '1.2.3']] }
  )
})

test('a version is safe as a folder name', () => {
  for (const text of ['1.2', '../1.2.3', '1.2.3/', '1.2.3\n', '01.2.3'])
    assert.equal(Version.safeParse(text).success, false)
})
