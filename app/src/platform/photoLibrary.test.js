import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import BlobUtil from 'react-native-blob-util'
import { fileName } from 'src/platform/fileName'
import { requestPermission } from 'src/platform/permissions'
import { saveToLibrary } from 'src/platform/photoLibrary'

jest.mock('src/platform/permissions')

const CLIP = {
  url: 'https://home.test/clips/1',
  kind: 'video',
  name: '门口 / Süd #2 🐕'
}
const fetch = jest.fn()
const answer = (status) => fetch.mockResolvedValue({ info: () => ({ status }) })
const folder = () => BlobUtil.fs.mkdir.mock.lastCall[0]

beforeEach(() => {
  jest.clearAllMocks()
  BlobUtil.config.mockReturnValue({ fetch })
  requestPermission.mockResolvedValue('granted')
  CameraRoll.saveAsset.mockResolvedValue({})
  answer(200)
})

test('a clip is downloaded under a usable name, saved, and its copy removed', async () => {
  const headers = { Authorization: 'Bearer token' }
  expect(await saveToLibrary({ ...CLIP, headers })).toBe(
    'Saved to your photo library'
  )
  expect(requestPermission).toHaveBeenCalledWith('photos')
  expect(BlobUtil.config).toHaveBeenCalledWith({
    path: `${folder()}/门口 Süd 2 🐕.mp4`
  })
  expect(fetch).toHaveBeenCalledWith('GET', CLIP.url, headers)
  const [uri, options] = CameraRoll.saveAsset.mock.lastCall
  expect(uri).toMatch(/^file:\/\/\/cache\/[\w%/.-]+$/)
  expect(decodeURIComponent(uri)).toBe(`file://${folder()}/门口 Süd 2 🐕.mp4`)
  expect(options).toEqual({ type: 'video' })
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(folder())
})

test('without the permission nothing is downloaded', async () => {
  requestPermission.mockResolvedValue('blocked')
  await expect(saveToLibrary(CLIP)).rejects.toMatchObject({ status: 'denied' })
  expect(fetch).not.toHaveBeenCalled()
})

test.each([
  ['refused', () => answer(404)],
  ['offline', () => fetch.mockRejectedValue(new Error('Network'))]
])(
  'a download that is %s saves nothing and leaves nothing',
  async (status, arrange) => {
    arrange()
    await expect(saveToLibrary(CLIP)).rejects.toMatchObject({ status })
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled()
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(folder())
  }
)

test("the library's own failure is put in words", async () => {
  CameraRoll.saveAsset.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'))
  await expect(saveToLibrary(CLIP)).rejects.toMatchObject({
    message: expect.stringContaining('free space')
  })
})

test.each([
  ["Nana's Porch.MP4", 'video', "Nana's Porch.mp4"],
  ['../../etc/passwd', 'photo', 'etc passwd.jpg'],
  ['a:b\n100%?', 'photo', 'a b 100.jpg'],
  ['///', 'video', 'video.mp4'],
  ['🐕'.repeat(100), 'video', `${'🐕'.repeat(60)}.mp4`]
])('%j becomes a safe file name', (name, kind, expected) => {
  expect(fileName(name, kind)).toBe(expected)
})
