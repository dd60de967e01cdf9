import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import BlobUtil from 'react-native-blob-util'
import { requestPermission } from 'src/platform/permissions'
import { saveToLibrary } from 'src/platform/photoLibrary'
import { onRequest } from 'src/testing/fakeBlobUtil'

jest.mock('src/platform/permissions')

const CLIP = {
  url: 'https://home.test/clips/1',
  kind: 'video',
  name: '门口 / Süd #2 🐕'
}

beforeEach(() => {
  jest.clearAllMocks()
  requestPermission.mockResolvedValue('granted')
  CameraRoll.saveAsset.mockResolvedValue({})
})

test('a clip is downloaded under a usable name, and saved', async () => {
  const headers = { Authorization: 'Bearer token' }
  expect(await saveToLibrary({ ...CLIP, headers })).toBe(
    'Saved to your photo library'
  )
  expect(requestPermission).toHaveBeenCalledWith('photos')
  const path = `${BlobUtil.fs.mkdir.mock.lastCall[0]}/门口 Süd 2 🐕.mp4`
  expect(onRequest.mock.lastCall[0]).toMatchObject({
    url: CLIP.url,
    headers,
    path
  })
  const [uri, options] = CameraRoll.saveAsset.mock.lastCall
  expect(uri).toMatch(/^file:\/\/\/cache\/[\w%/.-]+$/)
  expect(decodeURIComponent(uri)).toBe(`file://${path}`)
  expect(options).toEqual({ type: 'video' })
})

test('without the permission nothing is downloaded', async () => {
  requestPermission.mockResolvedValue('blocked')
  await expect(saveToLibrary(CLIP)).rejects.toMatchObject({ status: 'denied' })
  expect(onRequest).not.toHaveBeenCalled()
})

test("the library's own failure is put in words, and leaves no copy", async () => {
  CameraRoll.saveAsset.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'))
  await expect(saveToLibrary(CLIP)).rejects.toMatchObject({
    message: expect.stringContaining('free space')
  })
  expect(BlobUtil.fs.unlink).toHaveBeenCalled()
})
