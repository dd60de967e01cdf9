import { nameAdministrator } from '../accounts/users.js'
import { addEvent } from '../events/testing.js'
import { apiClient } from '../testing.js'

/** One home, with everything that a route can name. The stranger has an invitation that is still open. */
export async function household(server) {
  const [owner, family, revoked, stranger, guest, expired] = await Promise.all(
    Array.from({ length: 6 }, () => server.user())
  )
  const camera = await server.camera(owner, { name: 'Secret door' })
  camera.device.socket
    .on('snapshot', (_ask, ack) => ack({ jpeg: Buffer.from('picture') }))
    .on('restart', (_ask, ack) => ack({}))
  const invite = (user, terms) =>
    owner.ok.post(`/cameras/${camera.id}/shares`, {
      inviteeContact: user.contact,
      ...terms
    })
  const [kept, ended, open] = [
    await invite(family),
    await invite(revoked),
    await invite(stranger)
  ]
  await family.ok.post(`/shares/${kept.id}/accept`)
  await revoked.ok.post(`/shares/${ended.id}/accept`)
  const earlierId = await addEvent(camera, {
    startedAt: Date.now() - 5000,
    clip: Buffer.from('clip')
  })
  const until = new Date(Date.now() + 3_600_000).toISOString()
  for (const user of [guest, expired])
    await user.ok.post(
      `/shares/${(await invite(user, { role: 'guest', until })).id}/accept`
    )
  const eventId = await addEvent(camera, { clip: Buffer.from('clip') })
  const administrator = await server.user()
  await nameAdministrator(server.parts, administrator.contact)
  const signedOut = await server.signIn(owner)
  const nobody = apiClient(server.url)
  const otherCamera = (await server.camera(await server.user())).device
  const ids = {
    cameras: camera.id,
    events: eventId,
    shares: open.id,
    groups: (
      await owner.ok.post('/groups', {
        name: 'Secret group',
        cameraIds: [camera.id]
      })
    ).id,
    sessions: (await (await server.signIn(owner)).ok.get('/sessions')).find(
      ({ current }) => current
    ).id,
    pairings: (await owner.ok.post('/pairings')).token
  }
  return {
    callers: {
      nobody,
      otherCamera,
      signedOut,
      revoked,
      stranger,
      administrator,
      expired,
      guest,
      family,
      owner
    },
    camera,
    ids,
    /** An event from before the guests' invitation. */
    earlierId,
    invite,
    async endAccess() {
      await owner.ok.delete(`/shares/${ended.id}`)
      await server.parts.db
        .updateTable('shares')
        .set({ until: Date.now() })
        .where('inviteeId', '=', expired.id)
        .execute()
      await signedOut.ok.post('/auth/logout')
    }
  }
}
