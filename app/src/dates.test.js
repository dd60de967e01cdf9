import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const source = readFileSync(`${__dirname}/dates.js`, 'utf8')

/** Jest cannot change its own time zone, so a Node of its own works `expression` out. */
const inZone = (TZ, expression) =>
  JSON.parse(
    execFileSync(process.execPath, ['--input-type=module'], {
      input: `${source}\nconsole.log(JSON.stringify(${expression}))`,
      env: { TZ, LC_ALL: 'en_US.UTF-8' }
    })
  )

test.each([
  ['America/New_York', '2026-03-08', 23, '2026-03-09'],
  ['America/New_York', '2026-11-01', 25, '2026-11-02'],
  // This day has no midnight.
  ['America/Santiago', '2026-09-06', 23, '2026-09-07'],
  ['Asia/Kathmandu', '2026-12-31', 24, '2027-01-01']
])('in %s, %s has %i hours, and then comes %s', (zone, day, hours, next) => {
  expect(
    inZone(
      zone,
      `[hoursIn('${day}'), dayOf(startOfDay('${day}')), addDays('${day}', 1), addDays('${next}', -1)]`
    )
  ).toEqual([hours, day, next, day])
})

test('the hour that comes twice is told apart by its zone', () => {
  const times = ['2026-11-01T05:30Z', '2026-11-01T06:30Z', '2026-11-02T06:30Z']
  expect(
    inZone('America/New_York', `${JSON.stringify(times)}.map(formatTime)`).map(
      (text) => text.replace(/\s/g, ' ')
    )
  ).toEqual(['1:30:00 AM EDT', '1:30:00 AM EST', '1:30:00 AM'])
})
