import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { createVault } from '../keys/vault.js'
import { createGrants } from './grants.js'

test('a grant is good for its kind and 15 minutes, and for nothing once altered', (t) => {
  const grants = createGrants(createVault(Buffer.alloc(32)))
  const grant = grants.issue('clip', {
    session: { id: 's' },
    camera: { id: 'c', shareId: null },
    data: 'key'
  })
  assert.equal(grants.read('clip', grant).data, 'key')
  assert.equal(grants.read('live', grant), null)
  fc.assert(
    fc.property(
      fc.nat(grant.length),
      fc.nat(2),
      fc.string({ unit: 'binary', maxLength: 3 }),
      (at, cut, text) => {
        const altered = grant.slice(0, at) + text + grant.slice(at + cut)
        return altered === grant || grants.read('clip', altered) === null
      }
    ),
    { seed: 1, numRuns: 1000 }
  )
  const later = Date.now() + 15 * 60_000
  t.mock.method(Date, 'now', () => later)
  assert.equal(grants.read('clip', grant), null)
})
