import { mock } from 'node:test'
import { startTestServer } from '../testing.js'

export const namesOf = (items) => items.map(({ name }) => name)

/** A test server with an owner of the named cameras, and a relative whom `share(cameraId)` lets in. */
export async function startHousehold(t, names = []) {
  const server = await startTestServer(t)
  const owner = await server.user('owner@example.com')
  const relative = await server.user('relative@example.com')
  const cameras = []
  for (const name of names) cameras.push(await server.camera(owner, { name }))

  const invite = (cameraId, inviteeContact = relative.contact) =>
    owner.ok.post(`/cameras/${cameraId}/shares`, { inviteeContact })
  const share = async (cameraId) =>
    relative.ok.post(`/shares/${(await invite(cameraId)).id}/accept`)
  const cameraIds = cameras.map(({ id }) => id)
  return { server, owner, relative, cameras, cameraIds, invite, share }
}

/** How many statements the server runs while `work` does. */
export async function countQueries(server, work) {
  const executor = server.parts.db.getExecutor()
  const spy = mock.method(executor, 'executeQuery')
  // The server's background work can only add to a count, so the least of several is the true one.
  const counts = []
  while (counts.length < 8) {
    spy.mock.resetCalls()
    await work()
    counts.push(spy.mock.callCount())
  }
  spy.mock.restore()
  return Math.min(...counts)
}
