import assert from 'node:assert/strict'
import { test } from 'node:test'
import { args } from '../camera/media/ffmpeg.js'
import { serveCamera } from '../camera/media/rtsp/testing.js'
import { encodeScene, H264 } from '../camera/media/testing.js'
import { becomes, openApp, startHome, waitForPicture } from './support/index.js'

test("a recorder's squeezed stream says that it waits for a keyframe, and takes the shape that its owner chooses", async (t) => {
  const [key, ...rest] = await encodeScene(
    'testsrc=s=640x360:r=20,scale=320:360,setsar=1',
    {
      codec: args`${H264} -g 1000`
    }
  )
  // Until the test puts the keyframe back, the camera sends none.
  const pictures = [rest[0], ...rest]
  const camera = await serveCamera(t, { main: { pictures } })
  const home = await startHome(t)
  const owner = await home.user()
  const { id } = await owner.ok.post('/ip-cameras', {
    address: camera.url('main')
  })
  const open = (path) =>
    openApp(t, home, { user: owner, path: `cameras/${id}${path}` })

  const live = await open('')
  await live.getByText('Waiting for a full picture').waitFor()
  pictures[0] = key
  await waitForPicture(live.frameLocator('iframe'))
  const video = live.frameLocator('iframe').locator('video').first()
  const shape = () =>
    video.evaluate(({ videoWidth, videoHeight }) => [videoWidth, videoHeight])
  await becomes(shape, [320, 360])

  const settings = await open('/settings')
  await settings.getByRole('radio', { name: '16:9' }).click()
  await becomes(shape, [640, 360])
  assert.equal((await owner.ok.get(`/cameras/${id}/settings`)).shape, '16:9')
})
