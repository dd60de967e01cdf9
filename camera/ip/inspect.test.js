import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer, request } from 'node:http'
import test from 'node:test'
import { inspectCamera } from './inspect.js'
import { locate } from './locate.js'
import { chooseProfiles } from './onvif/device.js'
import { readMatches } from './onvif/discovery.js'
import { HABITS, startScriptedCamera } from './testing/index.js'
import { probeMatch } from './testing/onvif.js'

async function arrange(t, habits) {
  const camera = await startScriptedCamera(habits)
  t.after(camera.stop)
  const { address, username, password, ports } = camera
  camera.inspect = (fields, options) =>
    inspectCamera(
      { address, username, password, ...fields },
      { ports, ...options }
    )
  camera.refusal = (...args) =>
    camera.inspect(...args).then(assert.fail, (error) => error)
  camera.urls = camera.streams.map(
    ({ path }) => `rtsp://127.0.0.1:${camera.rtspPort}${path}`
  )
  return camera
}

for (const [brand, habits] of Object.entries(HABITS)) {
  test(`${brand}: both streams are found, with ONVIF and without`, async (t) => {
    const camera = await arrange(t, habits)
    const found = await camera.inspect()
    assert.deepEqual([found.address, found.subAddress], camera.urls)
    assert.ok(found.model.endsWith(habits.model))
    assert.equal(found.backchannel, Boolean(habits.backchannel))
    assert.equal(Boolean(found.controls.imaging), Boolean(habits.irCutFilter))
    assert.deepEqual(
      found.device?.ids,
      camera.tellsId ? [camera.id] : undefined
    )

    camera.onvif = false
    const guessed = await camera.inspect({ address: '127.0.0.1' })
    assert.deepEqual([guessed.address, guessed.subAddress], camera.urls)
    assert.deepEqual([guessed.brand, guessed.controls], [brand, null])
    assert.ok(camera.logins.every(Boolean))
  })

  test(`${brand}: a wrong password is sent once`, async (t) => {
    const camera = await arrange(t, habits)
    for (const address of [camera.address, camera.urls[0], '127.0.0.1']) {
      camera.onvif = address === camera.address
      camera.logins = []
      const error = await camera.refusal({ address, password: 'wrong' })
      assert.deepEqual([error.reason, error.field], ['login', 'password'])
      assert.deepEqual(camera.logins, [false], address)
      if (brand === 'Tapo') assert.match(error.message, /camera account/)
    }
  })
}

test('a login is taken from a pasted address, whatever it holds', async (t) => {
  const password = 'pä/ss?#@:%&<密'
  const camera = await arrange(t, { ...HABITS.Tapo, password })
  for (const typed of [password, encodeURIComponent(password)]) {
    const address = ` ${camera.urls[0].replace('rtsp://', `RTSP://admin:${typed}@`)}\n`
    const found = await camera.inspect({ address, username: '', password: '' })
    assert.deepEqual([found.address, found.subAddress], camera.urls)
    assert.equal(found.password, password)
  }
  assert.equal((await camera.inspect()).address, camera.urls[0])
})

test('each failure has its own reason, at its own field', async (t) => {
  const camera = await arrange(t, {
    ...HABITS.Reolink,
    streams: [{ path: '/odd', width: 640 }]
  })
  const why = async (fields) => {
    const { reason, field } = await camera.refusal(fields)
    return `${field} ${reason}`
  }
  const [url] = camera.urls
  assert.equal(await why({ username: '', password: '' }), 'username noLogin')
  assert.equal(await why({ address: `${url}er` }), 'address notFound')
  assert.equal(await why({ subAddress: `${url}er` }), 'subAddress notFound')
  assert.equal(
    await why({ subAddress: url.replace('127.0.0.1', 'localhost') }),
    'subAddress otherHost'
  )
  camera.busy = true
  assert.equal(await why(), 'address busy')
  Object.assign(camera, { busy: false, onvif: false })
  assert.match((await camera.refusal()).message, /switched off.*Reolink app/)
  camera.stop()
  assert.equal(await why(), 'address refused')
  assert.equal(await why({ address: url }), 'address refused')
})

test("a host with its stream's port is searched for the usual paths", async (t) => {
  const camera = await arrange(t, { ...HABITS.Tapo, realm: 'unknown' })
  const host = `127.0.0.1:${camera.rtspPort}`
  for (const address of [host, `rtsp://${host}`]) {
    const found = await camera.inspect({ address })
    assert.deepEqual([found.address, found.subAddress], camera.urls)
  }
  assert.ok(!camera.requests.some((line) => line.includes('secret')))
})

test("the address of a camera's web page stands for the camera", async (t) => {
  const camera = await arrange(t, HABITS.Dahua)
  const web = createServer((asked, reply) => {
    const { method, url, headers } = asked
    if (method === 'GET') return reply.end('<html><body>Log in</body></html>')
    asked.pipe(
      request(`http://${camera.address}${url}`, { method, headers }, (answer) =>
        answer.pipe(reply.writeHead(answer.statusCode, answer.headers))
      )
    )
  }).listen(0, '127.0.0.1')
  t.after(() => web.close())
  await once(web, 'listening')
  const origin = `http://127.0.0.1:${web.address().port}`
  const address = `${origin}/doc/page/login.asp?_1`

  const error = await camera.refusal({ address, password: 'wrong' })
  assert.deepEqual([error.reason, camera.logins], ['login', [false]])
  const found = await camera.inspect({ address })
  assert.deepEqual([found.address, found.subAddress], camera.urls)
  assert.equal(found.typed.address, origin)
})

test('a saved password never goes to another device', async (t) => {
  const camera = await arrange(t)
  const former = await camera.inspect()
  assert.equal(await locate(former, {}), former)
  assert.equal((await camera.inspect({}, { former })).address, former.address)

  const stranger = await arrange(t)
  for (const change of [{ id: stranger.id }, { tellsId: false }]) {
    Object.assign(camera, change, { logins: [] })
    await assert.rejects(locate(former, {}), { reason: 'otherDevice' })
    for (const address of [camera.address, camera.urls[0]])
      assert.equal(
        (await camera.refusal({ address }, { former })).reason,
        'otherDevice'
      )
    assert.deepEqual(camera.logins, [])
  }
  const nameless = { ...former, device: null }
  const error = await stranger.refusal({}, { former: nameless })
  assert.deepEqual([error.reason, stranger.logins], ['otherDevice', []])

  camera.stop()
  await assert.rejects(locate(former, {}), { reason: 'noAnswer' })
  // Where nothing answers, the address is at fault and the password is not asked for.
  for (const address of [camera.address, camera.urls[0]])
    assert.equal(
      (await camera.refusal({ address }, { former })).reason,
      'refused'
    )
})

test('the main stream is the largest of the first lens, and the sub-stream is enough for detection', () => {
  const pick = (...widths) =>
    Object.values(
      chooseProfiles([
        ...widths.map((width) => ({ width, sourceToken: 'a' })),
        { width: 800, sourceToken: 'a', isJpeg: true },
        { width: 4000, sourceToken: 'b' }
      ])
    ).map((profile) => profile?.width)
  assert.deepEqual(pick(320, 1280, 2560, 640), [2560, 640])
  assert.deepEqual(pick(1920, 320, 480), [1920, 480])
  assert.deepEqual(pick(0, 640), [0, 640])
  assert.deepEqual(pick(1920, 1920), [1920, undefined])
})

test("a discovered camera is at its sender's address, and other answers are passed over", () => {
  const camera = {
    id: 'AB-12',
    statedHost: '0.0.0.0',
    onvifPort: 8899,
    name: 'Tür + Hof\u202e',
    model: '100%'
  }
  assert.deepEqual(readMatches(probeMatch(camera), '127.0.0.9'), [
    {
      id: 'ab-12',
      url: 'http://127.0.0.9:8899/onvif/device_service',
      hostname: '127.0.0.9',
      name: 'Tür + Hof',
      model: '100%'
    }
  ])
  const whole = probeMatch(camera)
  for (let length = 0; length < whole.length; length += 7)
    assert.ok(readMatches(whole.slice(0, length), '127.0.0.9').length <= 1)
  assert.deepEqual(readMatches(whole.replace('http://0', 'file://0'), 'a'), [])
})
