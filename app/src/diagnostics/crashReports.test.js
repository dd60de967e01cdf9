import fc from 'fast-check'
import { DiagnosticsBody } from 'protocol'
import { scrub } from 'src/diagnostics/crashReports'

test('keeps the kind of fault and its places', () => {
  const error = new TypeError(
    "Cannot read properties of undefined (reading 'oak;T:elm')"
  )
  error.stack = `TypeError: ${error.message}
    at seal (https://home.test/app/assets/index-B1.js:12:345)
    at send (address at index.android.bundle:1:98765)`
  expect(scrub(error)).toEqual({
    message: 'TypeError: Cannot read properties',
    stack: 'index-B1.js:12:345\nandroid.bundle:1:98765'
  })
})

test('no text that an error quotes gets into its report', () => {
  const secrets = fc
    .oneof(fc.string({ unit: 'binary' }), fc.constant('.js:1:2'))
    .map((text) => `hunter${text}`)
  const wrappers = fc.constantFrom(
    (secret) => secret,
    (secret) => ({ name: secret, message: secret }),
    (secret) => new Error(`Could not join with ${secret}`),
    (secret) => new TypeError(`${secret} is not a function\n    at ${secret}`)
  )
  fc.assert(
    fc.property(secrets, wrappers, (secret, wrap) => {
      const report = DiagnosticsBody.parse({
        ...scrub(wrap(secret)),
        deviceId: 'id',
        platform: 'test'
      })
      expect(JSON.stringify(report)).not.toContain('hunter')
    }),
    { seed: 1 }
  )
})
