import assert from 'node:assert/strict'
import { test } from 'node:test'
import { stillCamera } from '../detection/cameras.js'
import { dragOnPicture } from '../detection/screens.js'
import { QUICK_EVENTS, openApp, startHome, until } from '../support/index.js'

test('6. With a zone on the left half, movement in the right half makes no event and no push', async (t) => {
  const home = await startHome(t, { timing: QUICK_EVENTS })
  const owner = await home.user()
  // The witness has no zone. Its event shows that the same movement counts, and when it is over.
  const [porch, witness] = await Promise.all(
    ['Porch', 'Witness'].map((name) => stillCamera(t, home, owner, { name }))
  )
  const socket = await owner.connect()
  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${porch.id}/detection`
  })
  await dragOnPicture(page, [0.5, 0.97], [0.01, 0.02])
  await page.getByText('0–50% across, 0–100% down').waitFor()
  await until(
    async () =>
      (await owner.ok.get(`/cameras/${porch.id}/detection`)).zones.length
  )

  await porch.move('right')
  await witness.move('right')
  await page.getByTestId('toasts').getByText('Motion at Witness').waitFor()
  await until(
    async () => (await owner.ok.get('/events'))[0]?.clipStatus === 'ready',
    { every: 250 }
  )

  assert.deepEqual(await owner.ok.get(`/events?cameraId=${porch.id}`), [])
  assert.deepEqual(
    socket.received('alert').filter(({ cameraId }) => cameraId === porch.id),
    []
  )
})
