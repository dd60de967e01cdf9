import assert from 'node:assert/strict'
import test from 'node:test'
import { AlertAddressBody, MailServerBody } from './alerts.js'

test('an alert address may be plain HTTP only at home', () => {
  const accepts = (url) =>
    AlertAddressBody.safeParse({ contact: 'a@example.com', kind: 'ntfy', url })
      .success
  for (const url of [
    ' HTTPS://ntfy.example.com/porch\n',
    'http://homeassistant.local:8123/api/webhook/a',
    'http://nas/porch',
    'http://192.168.1.9/a',
    'http://[fd00::9]/a'
  ])
    assert.ok(accepts(url), url)
  for (const url of [
    'http://ntfy.example.com/a',
    'http://192.168.1.9.example.com/a',
    'http://192.0.2.9/a',
    'http://3221225993/a',
    'ftp://nas/a',
    'nas/a',
    ''
  ])
    assert.ok(!accepts(url), url)
})

test("a mail server's settings are read as people type them", () => {
  const { host, port, username, password } = MailServerBody.parse({
    host: ' SMTP.Example.com ',
    port: ' 587',
    username: 'Me@example.com ',
    password: ' as is '
  })
  assert.deepEqual(
    [host, port, username, password],
    ['smtp.example.com', 587, 'Me@example.com', ' as is ']
  )
  for (const host of ['smtps://mail.example.com', 'mail.example.com:465', ''])
    assert.match(
      MailServerBody.safeParse({ host, port: 465 }).error.issues[0].message,
      /only the server’s name/
    )
})
