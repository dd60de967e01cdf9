import fc from 'fast-check'
import { nextPage } from 'src/api/events'

test('finds the next link among others, and keeps it on our server', () => {
  expect(
    nextPage(
      '</events?cursor=1.a>; rel="prev", </events?cursor=2.b>; rel="next"'
    )
  ).toBe('/events?cursor=2.b')
  expect(nextPage('<https://elsewhere.test/events?cursor=2.b>; rel=next')).toBe(
    '/events?cursor=2.b'
  )
  expect(nextPage(undefined)).toBeNull()
})

test('gives back any path, whatever follows it', () => {
  fc.assert(
    fc.property(fc.webPath(), fc.string(), (path, noise) => {
      expect(nextPage(`</events${path}>; rel="next", ${noise}`)).toBe(
        `/events${path}`
      )
    }),
    { seed: 1 }
  )
})
