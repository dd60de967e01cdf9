import assert from 'node:assert/strict'
import test from 'node:test'
import { isInTheClear, isLoopback } from './addresses.js'

test('only the names and addresses of this machine are loopback', () => {
  const own = ['LocalHost', '127.0.1.1', '::1', '[::1]', '::ffff:127.0.0.1']
  const others = ['127.0.0.1.test', 'localhost.test', '0.0.0.0', undefined]
  assert.deepEqual([...own, ...others].filter(isLoopback), own)
})

test('plain HTTP is in the clear unless it stays on this machine', () => {
  const clear = ['http://192.168.1.20:8080', 'http://localhost@cameras.test']
  const safe = ['http://127.1:8080', 'http://[::1]', 'https://cameras.test']
  assert.deepEqual([...clear, ...safe].filter(isInTheClear), clear)
})
