// The project's one way to talk between processes and threads.
import { fork } from 'node:child_process'
import { createBirpc } from 'birpc'
import { UserError } from '#protocol'

// Node would keep only an error's message and stack, and lose its class and its fields.
function packError(error) {
  const { name, message, stack } = error
  const fields = Object.entries(error).filter(([, v]) => Object(v) !== v)
  return { ...Object.fromEntries(fields), name, message, stack }
}

const unpackError = (fields) =>
  Object.assign(
    fields.name === 'UserError' ? new UserError() : new Error(),
    fields
  )

/** Starts a file as a child process that `connect` can talk to. It gets none of this process's Node flags. */
export const forkPeer = (file, { args = [], ...options } = {}) =>
  fork(file, args, { execArgv: [], serialization: 'advanced', ...options })

/**
 * Offers `functions` to `peer`: a child process from `forkPeer`,
 * a worker, or from inside one, `process` or `parentPort`.
 *
 * `call(name, ...args)` gives the result of one of the peer's functions. It rejects with that
 * function's error, when the peer ends, or after `timeoutMs`. `notify` waits for no answer.
 * `ended` resolves with an error that says how the peer ended.
 */
export function connect(peer, functions = {}, { timeoutMs = -1 } = {}) {
  const post = (message) => {
    if (peer.postMessage) peer.postMessage(message)
    // A failed send means that the peer has gone, which `ended` reports.
    else peer.send(message, () => {})
  }
  const rpc = createBirpc(functions, {
    post,
    on: (listener) => peer.on('message', listener),
    serialize: (sent) => (sent.e ? { ...sent, e: packError(sent.e) } : sent),
    deserialize: (got) => (got.e ? { ...got, e: unpackError(got.e) } : got),
    timeout: timeoutMs,
    proxify: false
  })

  let endedBy = null
  const ended = new Promise((resolve) => {
    function close(error) {
      resolve((endedBy ??= error))
      rpc.$close(endedBy)
    }
    peer.on('error', close).on('exit', (code, signal) => {
      const how = signal ? `was ended by ${signal}` : `exited with code ${code}`
      close(new Error(`it ${how}`))
    })
  })

  return {
    ended,
    call: (name, ...args) =>
      endedBy ? Promise.reject(endedBy) : rpc.$call(name, ...args),
    notify: (name, ...args) => void (endedBy || rpc.$callEvent(name, ...args))
  }
}
