/** One request of react-native-blob-util. The test says when it has `progressed`, is `answered` or `failed`. */
function startRequest(options, method, url, headers) {
  const request = { ...options, method, url, headers }
  const task = new Promise((resolve, reject) => {
    request.answered = (status) => resolve({ info: () => ({ status }) })
    request.failed = reject
  })
  task.cancel = request.cancel = jest.fn(() =>
    request.failed(new Error('canceled'))
  )
  task.progress = (listener) => {
    request.progressed = listener
    return task
  }
  Promise.resolve().then(() => onRequest(request))
  return task
}

/** Gets each request. Unless a test says otherwise, the server answers at once. */
export const onRequest = jest.fn((request) => request.answered(200))

export default {
  config: (options) => ({ fetch: (...args) => startRequest(options, ...args) }),
  fs: {
    dirs: { CacheDir: '/cache' },
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    unlink: jest.fn()
  }
}
