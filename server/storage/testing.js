import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { deleteCamera } from '../cameras/unbinding.js'

/** Leaves a test server as if it had died right after the commit that deletes a camera. */
export const deleteUnannounced = ({ parts: { db } }, camera) =>
  db.transaction().execute((trx) => deleteCamera(trx, camera.id))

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
