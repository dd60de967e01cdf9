import { foldVisits, nextToPlay } from 'src/components/Events/visits'

const CAMERAS = [
  { id: 'gate', groupId: 'front' },
  { id: 'porch', groupId: 'front' },
  { id: 'hall', groupId: 'front' },
  { id: 'shed', groupId: 'back' },
  { id: 'attic', groupId: null },
  { id: 'cellar', groupId: null }
]

/** Events are written as CAMERA@SECOND, oldest first. */
function fold(text) {
  const events = text.split(' ').map((id) => {
    const [cameraId, second] = id.split('@')
    return { id, cameraId, startedAt: new Date(second * 1000).toISOString() }
  })
  return foldVisits(events.reverse(), CAMERAS)
    .map((visit) => visit.map(({ id }) => id).join('+'))
    .join(' ')
}

test.each([
  ['gate@0 shed@5 porch@50 hall@110', 'shed@5 gate@0+porch@50+hall@110'],
  ['gate@0 porch@61', 'porch@61 gate@0'],
  ['gate@0 porch@40 gate@75 porch@115', 'gate@75+porch@115 gate@0+porch@40'],
  ['attic@0 cellar@1 unbound@2', 'unbound@2 cellar@1 attic@0']
])('%s is listed as %s', (events, visits) => expect(fold(events)).toBe(visits))

test('a visit plays on past a clip that was lost', () => {
  const visit = ['failed', 'ready', 'failed', 'uploading'].map(
    (clipStatus, id) => ({ id, clipStatus })
  )
  expect([undefined, 1, 3].map((id) => nextToPlay(visit, id)?.id)).toEqual([
    1,
    3,
    undefined
  ])
})
