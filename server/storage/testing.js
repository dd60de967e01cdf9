import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'

/** A bucket in memory whose `state` is up, refusing or silent. */
export async function startBucket(t) {
  const bucket = { state: 'up', objects: new Map() }
  const server = createServer(async (request, response) => {
    if (bucket.state === 'refusing') return request.socket.destroy()
    if (bucket.state === 'silent') return
    if (request.method === 'PUT')
      bucket.objects.set(request.url, await buffer(request))
    if (request.method === 'DELETE') bucket.objects.delete(request.url)
    response.end(
      request.method === 'GET' ? bucket.objects.get(request.url) : undefined
    )
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close().closeAllConnections())
  return Object.assign(bucket, {
    s3: `http://key:secret@127.0.0.1:${server.address().port}/clips`
  })
}
