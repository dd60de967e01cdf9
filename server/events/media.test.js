import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'
import contentDisposition from 'content-disposition'
import { startHousehold } from '../groups/testing.js'
import { clipFileName } from './fileName.js'
import { addEvent } from './testing.js'

const clip = randomBytes(300_000)

async function start(t, name = 'Porch') {
  const home = await startHousehold(t, [name])
  const id = await addEvent(home.cameras[0], { clip })
  const urlsOf = async (user) => [
    (await user.ok.get(`/events/${id}/clip-url`)).url,
    (await user.ok.get(`/events/${id}`)).thumbnailUrl
  ]
  const statuses = (urls) =>
    Promise.all(urls.map(async (url) => (await home.server.get(url)).status))
  return { ...home, id, urlsOf, statuses }
}

test('an encrypted clip answers byte ranges', async (t) => {
  const { server, owner, urlsOf } = await start(t)
  const [url] = await urlsOf(owner)
  const get = (range, more) => server.get(url, undefined, { range, ...more })
  const parts = {
    'bytes=0-1': [0, 1],
    'bytes=70000-70999': [70_000, 70_999],
    'bytes=65535-131072': [65_535, 131_072],
    'bytes=-500': [299_500, 299_999],
    'bytes=-999999': [0, 299_999],
    'bytes=299999-400000': [299_999, 299_999],
    'bytes=200000-': [200_000, 299_999]
  }
  for (const [range, [from, to]] of Object.entries(parts)) {
    const { status, headers, body } = await get(range)
    assert.deepEqual(
      [status, headers.get('content-range')],
      [206, `bytes ${from}-${to}/300000`]
    )
    assert.ok(body.equals(clip.subarray(from, to + 1)), range)
  }

  const beyond = await get('bytes=300000-')
  assert.deepEqual(
    [beyond.status, beyond.headers.get('content-range')],
    [416, 'bytes */300000']
  )
  for (const whole of [
    await get('bytes=0-1,9-10'),
    await get('nonsense'),
    await get('bytes=0-1', { 'if-range': '"other"' })
  ])
    assert.ok(whole.status === 200 && whole.body.equals(clip))
  const { headers } = await server.call('HEAD', url)
  assert.deepEqual(
    ['content-length', 'content-type', 'accept-ranges'].map((name) =>
      headers.get(name)
    ),
    ['300000', 'video/mp4', 'bytes']
  )
})

test('URLs end with the share or session behind them, also for a cached thumbnail', async (t) => {
  const { server, owner, relative, cameraIds, share, urlsOf, statuses } =
    await start(t)
  const { id: shareId } = await share(cameraIds[0])
  const shared = await urlsOf(relative)
  const own = await urlsOf(owner)
  assert.deepEqual(await statuses([...shared, ...own]), [200, 200, 200, 200])
  const { headers } = await server.get(shared[1])
  const revalidate = async () =>
    (
      await server.get(shared[1], undefined, {
        'if-none-match': headers.get('etag')
      })
    ).status
  assert.deepEqual(
    [headers.get('cache-control'), await revalidate()],
    ['private, no-cache', 304]
  )

  await owner.ok.delete(`/shares/${shareId}`)
  assert.equal(await revalidate(), 403)
  await share(cameraIds[0])
  assert.deepEqual(await statuses([...shared, ...own]), [403, 403, 200, 200])
  await owner.ok.post('/auth/logout')
  assert.deepEqual(await statuses(own), [403, 403])
})

test('a clip downloads under the name of its camera', async (t) => {
  const { server, owner, id } = await start(t, '门口 / Süd #2 🐕')
  const { downloadUrl, fileName } = await owner.ok.get(`/events/${id}/clip-url`)
  assert.match(
    fileName,
    /^门口 Süd 2 🐕 \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d\.mp4$/u
  )
  const { headers, body } = await server.get(downloadUrl)
  const { type, parameters } = contentDisposition.parse(
    headers.get('content-disposition')
  )
  assert.deepEqual([type, parameters.filename], ['attachment', fileName])
  assert.ok(body.equals(clip))
})

test('any camera name gives a usable file name', () => {
  const named = (name) =>
    clipFileName(name, Date.parse('2026-03-07T14:05:41Z'), 'Asia/Tokyo')
  const names = {
    "Nana's Porch": "Nana's Porch",
    '../../etc': 'etc',
    '$(id)': '(id)',
    '<img src=x>': 'img src=x',
    '-rf': 'rf',
    '???': 'Clip'
  }
  for (const [name, safe] of Object.entries(names))
    assert.equal(named(name), `${safe} 2026-03-07 23.05.41.mp4`)
  const longest = named('👨‍👩‍👧‍👦'.repeat(30))
  assert.ok(Buffer.byteLength(longest) < 255 && longest.isWellFormed())
})
