import BlobUtil from 'react-native-blob-util'
import { withDownload } from 'src/platform/download'
import { onRequest } from 'src/testing/fakeBlobUtil'

const FILE = { url: 'https://home.test/1', name: 'a.mp4', patienceMs: 1000 }
const folder = () => BlobUtil.fs.mkdir.mock.lastCall[0]

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

/** Starts a download that the server has not answered yet. */
async function start(handle) {
  onRequest.mockImplementationOnce(() => null)
  const outcome = withDownload(FILE, handle).catch((error) => error)
  await jest.advanceTimersByTimeAsync(0)
  return { request: onRequest.mock.lastCall[0], outcome }
}

test('a slow download goes on while bytes come, and its file lasts until it is handled', async () => {
  const { request, outcome } = await start(async (path) => {
    expect(BlobUtil.fs.unlink).not.toHaveBeenCalled()
    return path
  })
  for (let piece = 0; piece < 5; piece++) {
    await jest.advanceTimersByTimeAsync(FILE.patienceMs - 1)
    request.progressed()
  }
  request.answered(200)
  expect(await outcome).toBe(`${folder()}/a.mp4`)
  expect(request).toMatchObject({
    method: 'GET',
    url: FILE.url,
    path: await outcome
  })
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(folder())
  expect(jest.getTimerCount()).toBe(0)
})

test.each([
  ['is refused', 'refused', (request) => request.answered(404)],
  ['is cut off', 'offline', (request) => request.failed(new Error('reset'))],
  ['stalls', 'offline', () => jest.advanceTimersByTime(FILE.patienceMs)]
])('a download that %s leaves nothing', async (_, status, happen) => {
  const handle = jest.fn()
  const { request, outcome } = await start(handle)
  happen(request)
  expect(await outcome).toMatchObject({ status })
  expect(handle).not.toHaveBeenCalled()
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(folder())
})
