import fc from 'fast-check'
import { ServerAddress } from 'src/components/Auth/AuthForm'

test.each([
  ['192.168.1.20:8080', 'https://192.168.1.20:8080'],
  [
    ' HTTPS://Cams.Example.com/app/events?eventId=1\n',
    'https://cams.example.com'
  ],
  ['[fd00::1]:8080', 'https://[fd00::1]:8080'],
  ['http://localhost:8080/', 'http://localhost:8080']
])('%j is %s', (typed, origin) => {
  expect(ServerAddress.parse(typed)).toBe(origin)
})

test.each([
  '',
  'my server',
  'ftp://home.test',
  'http://home.test',
  'http://localhost@home.test'
])('%j is refused', (typed) => {
  expect(ServerAddress.safeParse(typed).error.issues[0].message).toMatch(
    /https:\/\//
  )
})

test('any text gives an encrypted or loopback origin, or a message', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()),
      (typed) => {
        const { data, error } = ServerAddress.safeParse(typed)
        if (error) expect(error.issues[0].message).toMatch(/address/)
        else expect(data).toMatch(/^https:\/\/[^/]+$/)
      }
    ),
    { seed: 1 }
  )
})
