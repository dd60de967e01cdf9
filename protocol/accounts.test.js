import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { Contact, Password, VerificationCode } from './accounts.js'
import { CameraName } from './cameras.js'

test('each spelling of a contact gives one form', () => {
  for (const typed of [
    '+442079460123',
    '+44 (0)20 7946 0123',
    ' +44 20-7946-0123 ',
    '\u202a+44 20 7946 0123\u202c',
    '＋４４２０７９４６０１２３',
    '+4402079460123'
  ])
    assert.equal(Contact.parse(typed), '+442079460123', typed)
  assert.equal(
    Contact.parse(' Second.User@Example.com\r\n'),
    'second.user@example.com'
  )
})

test('what nobody can hold is refused with the expected format', () => {
  for (const typed of [
    '020 7946 0123',
    '+44 20',
    '+999123456789',
    'a@b',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: x',
    ''
  ])
    assert.match(
      Contact.safeParse(typed).error.issues[0].message,
      /country code/,
      typed
    )
})

test('reading a contact never throws, and reading it again changes nothing', () => {
  const nearly = fc
    .tuple(
      fc.constantFrom('', '+', '+44'),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', '@example.com')
    )
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(fc.oneof(nearly, fc.emailAddress()), (typed) => {
      const { data } = Contact.safeParse(typed)
      if (data) assert.equal(Contact.parse(data), data)
    }),
    { seed: 1, numRuns: 500 }
  )
})

test('a password needs eight characters, a letter and a digit, in any script', () => {
  const accepts = (text) => Password.safeParse(text).success
  assert.deepEqual(
    ['abcdefg1', 'пароль123', 'abcdefgh', '12345678', 'abcdef1'].map(accepts),
    [true, true, false, false, false]
  )
})

test('a code may be typed with spaces', () =>
  assert.equal(VerificationCode.parse(' 123 456\n'), '123456'))

test('a name is counted as a person sees it, and is never blank', () => {
  assert.equal(CameraName.parse(` ${'👨‍👩‍👧‍👦'.repeat(30)} `), '👨‍👩‍👧‍👦'.repeat(30))
  for (const name of ['x'.repeat(31), '   ', '\u200b\u3164', 'two\nlines'])
    assert.ok(!CameraName.safeParse(name).success, name)
})
