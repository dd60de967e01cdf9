/** Resolves after `ms`, or as soon as `signal` aborts. */
export const wait = (ms, signal) =>
  new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', finish)
      resolve()
    }
    const timer = setTimeout(finish, signal?.aborted ? 0 : ms)
    signal?.addEventListener('abort', finish)
  })
