import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { addEvent } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'

const NAME = 'Tür & "Hof"'

async function start(t) {
  const receiver = { calls: [], statusFor: () => 200 }
  const http = createServer(async (request, response) => {
    const call = {
      url: new URL(request.url, receiver.url),
      headers: request.headers,
      body: await text(request)
    }
    receiver.calls.push(call)
    response
      .writeHead(receiver.statusFor(call), { location: '/elsewhere' })
      .end()
  })
  await once(http.listen(0, '127.0.0.1'), 'listening')
  t.after(() => http.close())
  receiver.url = `http://127.0.0.1:${http.address().port}`

  const server = await startTestServer(t, { confirmWaitMs: 0 })
  const admin = await server.user()
  const add = (body) =>
    admin.post('/alert-addresses', {
      contact: admin.contact,
      kind: 'ntfy',
      url: `${receiver.url}/secret`,
      ...body
    })
  async function forwarded(owner = admin) {
    receiver.calls.length = 0
    const id = await addEvent(await server.camera(owner, { name: NAME }), {
      type: 'human'
    })
    const call = await until(() =>
      receiver.calls.find((each) => receiver.statusFor(each) === 200)
    )
    return { ...call, id, link: `${server.url}/app/events?eventId=${id}` }
  }
  return { server, admin, receiver, add, forwarded }
}

test('ntfy gets the picture as an attachment, or the alert alone if it takes none', async (t) => {
  const { receiver, add, forwarded } = await start(t)
  await add({ token: ' tk_1 ' })
  const { url, headers, body, link } = await forwarded()
  assert.deepEqual(
    [
      url.pathname,
      url.searchParams.get('title'),
      url.searchParams.get('click'),
      headers.authorization,
      body
    ],
    ['/secret', `Person at ${NAME}`, link, 'Bearer tk_1', 'picture']
  )
  receiver.statusFor = (call) => (call.body ? 400 : 200)
  assert.equal((await forwarded()).url.searchParams.get('filename'), null)
})

test('Gotify and a webhook get JSON, with a URL that serves the picture', async (t) => {
  const { server, receiver, add, forwarded } = await start(t)
  await add({ kind: 'gotify', url: `${receiver.url}/gotify/`, token: 'A1' })
  const gotify = await forwarded()
  const { title, extras } = JSON.parse(gotify.body)
  const { click, bigImageUrl } = extras['client::notification']
  assert.deepEqual(
    [
      gotify.url.pathname,
      gotify.headers['x-gotify-key'],
      title,
      click.url,
      String(await server.ok.get(bigImageUrl))
    ],
    ['/gotify/message', 'A1', `Person at ${NAME}`, gotify.link, 'picture']
  )

  await add({ kind: 'webhook', url: receiver.url.replace('//', '//me:50%@') })
  const webhook = await forwarded()
  const { picture, pictureUrl, alerts } = JSON.parse(webhook.body)
  assert.deepEqual(
    [
      webhook.headers.authorization,
      atob(picture),
      String(await server.ok.get(pictureUrl)),
      alerts[0].labels,
      alerts[0].eventId
    ],
    [`Basic ${btoa('me:50%')}`, 'picture', 'picture', ['person'], webhook.id]
  )
})

test("only its person can switch on another's address, again after each change", async (t) => {
  const { server, admin, add, forwarded } = await start(t)
  const sam = await server.user()
  const isOn = async () => (await admin.ok.get('/alert-addresses'))[0].enabled
  await add({ contact: sam.contact, token: 'secret' })
  assert.equal(await isOn(), false)
  await sam.ok.patch('/account', { addressAlerts: true })
  await forwarded(sam)
  await add({ contact: sam.contact, kind: 'webhook' })
  assert.equal(await isOn(), false)

  const said = [
    await admin.ok.get('/alert-addresses'),
    await sam.ok.get('/account/forwarding')
  ]
  const stored = await server.parts.db
    .selectFrom('alertAddresses')
    .selectAll()
    .execute()
  assert.doesNotMatch(JSON.stringify([said, stored]), /secret/)
  await admin.ok.delete(`/alert-addresses/${sam.id}`)
  assert.equal((await sam.ok.get('/account/forwarding')).address, null)
  assert.equal(
    (await sam.patch('/account', { addressAlerts: true })).status,
    409
  )
})

test('an address that does not work is not kept, and a later failure is shown', async (t) => {
  const { server, admin, receiver, add } = await start(t)
  const faultOf = async (body) => (await add(body)).body.field
  assert.equal(await faultOf({ url: 'file:///etc/passwd' }), 'url')
  assert.equal(await faultOf({ contact: 'nobody@example.com' }), 'contact')
  for (const [status, field] of [
    [401, 'token'],
    [404, 'url'],
    [307, 'url']
  ]) {
    receiver.statusFor = () => status
    assert.equal(await faultOf(), field)
  }
  assert.deepEqual(
    [receiver.calls.length, await admin.ok.get('/alert-addresses')],
    [3, []]
  )

  receiver.statusFor = () => 200
  await add()
  receiver.statusFor = () => 403
  await addEvent(await server.camera(admin))
  await until(async () =>
    /403/.test((await admin.ok.get('/account/forwarding')).address.problem)
  )
})
