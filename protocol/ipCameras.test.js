import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { IpCameraFields, readCameraAddress } from './ipCameras.js'

test('an address is read as people type it', () => {
  const cases = {
    ' 192.168.1.64\n': ['http://192.168.1.64', false],
    '１９２。168．1.64：8000': ['http://192.168.1.64:8000', false],
    'HTTP://Porch.local/': ['http://porch.local/', false],
    'cam:2020/onvif/device_service': [
      'http://cam:2020/onvif/device_service',
      false
    ],
    '[fd00::5]:80': ['http://[fd00::5]:80', false],
    '10.0.0.5:554/stream 1': ['rtsp://10.0.0.5:554/stream%201', true],
    'RTSP://me:p@10.0.0.5/A@b?c=d': ['rtsp://10.0.0.5/A@b?c=d', true],
    'http://cam/video.mjpg': ['http://cam/video.mjpg', true]
  }
  for (const [typed, wanted] of Object.entries(cases)) {
    const { url, isStream } = readCameraAddress(typed)
    assert.deepEqual([url, isStream], wanted)
  }
})

test('nothing but a network address is accepted', () => {
  for (const address of [
    '',
    '/dev/video0',
    '../clip.mp4',
    'file:///tmp/clip.mp4',
    'file:clip.mp4',
    'concat:a.mp4|b.mp4',
    'subfile://cam/a',
    'pipe:0',
    'practice:1',
    'udp://10.0.0.5:1234',
    'rtsp:///tmp/clip.mp4',
    'rtsp://cam/a\r\nb',
    '192.168.1',
    '192.168.1.256',
    'cam:70000',
    '-i'
  ])
    assert.equal(IpCameraFields.safeParse({ address }).success, false, address)
})

test('whatever is accepted is a URL with a stream scheme, the same host and no login', () => {
  const pieces = fc.constantFrom(
    ...[
      'rtsp://',
      'http://',
      'file:',
      'cam',
      '10.0.0.5',
      '0x7f',
      '[::1]',
      '[:]'
    ],
    ...[':', '554', '@', '/', '\\', '?', '#', '%', '.', ' ', 'é', 'xn--']
  )
  const typed = fc.array(pieces, { maxLength: 8 }).map((list) => list.join(''))
  fc.assert(
    fc.property(typed, (text) => {
      const place = readCameraAddress(text)
      if (!place) return
      const url = new URL(place.url)
      assert.match(url.protocol, /^(rtsp|http):$/)
      assert.deepEqual(
        [url.hostname, url.username, url.password],
        [place.hostname, '', '']
      )
    }),
    { seed: 12, numRuns: 5000 }
  )
})
