import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import test from 'node:test'
import { args } from '../media/ffmpeg.js'
import { renderCode } from '../testing/codes.js'
import { recordingLog, until } from '../testing/index.js'
import { readCodes, watchForCodes } from './qr.js'

// As long as the longest setup message, with bytes that are not text.
const MESSAGE = Uint8Array.from({ length: 121 }, (_, index) => index * 37)
const TILT = 'perspective=40:0:600:40:0:360:640:320'

async function frameOf(filter) {
  const yuv = await renderCode(
    MESSAGE,
    `${filter},noise=alls=12:all_seed=1`,
    args`-f rawvideo pipe:1`
  )
  return { at: Infinity, width: 640, height: 360, yuv }
}

test('a code is read without the network: plain, mirrored, upside down, blurred, tilted, dim', async (t) => {
  t.mock.method(globalThis, 'fetch', () => assert.fail('fetched something'))
  for (const filter of [
    'null',
    'hflip',
    'hflip,vflip',
    'gblur=sigma=1.5',
    `hflip,${TILT}`,
    'eq=contrast=0.35'
  ])
    assert.deepEqual(await readCodes(await frameOf(filter)), [MESSAGE], filter)
})

test('frames are read only in pairing mode', async () => {
  const media = new EventEmitter()
  const received = []
  const setup = { pairing: false, receive: (bytes) => received.push(bytes) }
  watchForCodes({ media, setup, log: recordingLog() })
  media.emit('frame', {
    at: Infinity,
    get yuv() {
      return received.push('looked')
    }
  })
  setup.pairing = true
  media.emit('frame', await frameOf('null'))
  await until(() => received.length)
  assert.deepEqual(received, [MESSAGE])
})
