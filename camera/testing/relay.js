import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { defer } from '../../tests/support/processes.js'

/** Listens in front of `url`, and gives its own URL. `join(near, dial)` decides what passes to `far = dial()`. */
export async function standBetween(t, url, join) {
  const target = new URL(url)
  const sockets = new Set()
  function track(socket) {
    sockets.add(socket)
    return socket.on('error', () => socket.destroy())
  }
  const dial = () => track(connect(target.port, target.hostname))
  const server = createServer((near) => join(track(near), dial))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  defer(t, () => {
    server.close()
    sockets.forEach((socket) => socket.destroy())
  })
  return `${target.protocol}//127.0.0.1:${server.address().port}`
}

/** A TCP relay to `url`. After `cut()` it swallows everything; `mend()` lets only new connections through. */
export async function startRelay(t, url) {
  const passing = []
  let isCut = false
  function join(near, dial) {
    if (isCut) return
    const far = dial()
    near.pipe(far).pipe(near)
    passing.push(near, far)
  }
  return {
    url: await standBetween(t, url, join),
    cut() {
      isCut = true
      passing.forEach((socket) => socket.unpipe())
    },
    mend: () => (isCut = false)
  }
}
