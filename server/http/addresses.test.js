import assert from 'node:assert/strict'
import test from 'node:test'
import { isDirectLoopback } from './addresses.js'

test('a request that a proxy passed on is not taken for a local one', () => {
  const direct = (headers, httpVersion = '1.1', remoteAddress = '127.0.0.1') =>
    isDirectLoopback({
      socket: { remoteAddress },
      httpVersion,
      headers: { host: 'localhost:8080', ...headers }
    })
  assert.ok(
    direct({}) && direct({ host: '[::1]:8080' }, '1.1', '::ffff:127.0.0.1')
  )
  assert.ok(
    ![
      direct({ 'x-forwarded-for': '192.0.2.1' }),
      direct({ host: 'cams.example' }),
      direct({}, '1.0'),
      direct({}, '1.1', '192.0.2.1')
    ].includes(true)
  )
})
