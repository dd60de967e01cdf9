import assert from 'node:assert/strict'
import { until } from '../testing.js'

// The model is written apart from protocol/arrangement.js, so that it can disagree with it.
// A person is `{api, order, groups, filed, mode, setBy}`.
// A share is `{id, cameraId, to, status, group, switches}`.
const NAMES = ['Farm', 'FARM', 'Town', 'Yard', 'Shed']
const ROLES = [undefined, 'family', 'guest']
export const pick = (list, n) => list[n % list.length]
const subset = (list, n) =>
  list.filter((_, at) => (n >> (at % 16)) & 1).reverse()
const same = (a, b) => a.toLowerCase() === b.toLowerCase()
const members = (person, id) =>
  person.order.filter((camera) => person.filed[camera] === id)
const allGroups = ({ people }) => people.flatMap(({ groups }) => groups)
const sees = (person, cameraIds) =>
  cameraIds.every((id) => person.order.includes(id))
const live = ({ status }) => status === 'pending' || status === 'accepted'

const MODES = ['home', 'away', 'night']
const GUARDS = ['alert', 'record', 'live', 'off']
const familyShares = (world, owner, person) =>
  world.shares.filter(
    ({ cameraId, to, status, role }) =>
      to === person &&
      status === 'accepted' &&
      role === 'family' &&
      world.owners.get(cameraId) === owner
  )
const maySwitch = (world, owner, person) =>
  owner === person ||
  familyShares(world, owner, person).some(({ switches }) => switches)

function guardOf(world, cameraId) {
  const { groups, filed, mode = 'home' } = world.owners.get(cameraId)
  const group = groups.find(({ id }) => id === filed[cameraId])
  return group?.modes?.[mode] ?? 'alert'
}

function sortAmong(list, wanted) {
  const queue = [...wanted]
  return list.map((item) => (wanted.includes(item) ? queue.shift() : item))
}

function forget(person, cameraId) {
  person.order = person.order.filter((id) => id !== cameraId)
  delete person.filed[cameraId]
}

function endShare(share) {
  if (share.status === 'accepted') forget(share.to, share.cameraId)
  share.status = 'ended'
}

/** Makes a call, checks that its status is the model's, and gives the body if it succeeded. */
async function expect(refusal, call) {
  const { status, body } = await call
  assert.equal(status < 300 ? null : status, refusal, body.message)
  return refusal ? null : body
}

/** Mostly the person's own things, and now and then anyone's. */
const aGroup = (world, me, n) =>
  pick(n % 5 ? me.groups : allGroups(world), n >> 3)
const someCameras = (world, me, n) =>
  subset(n % 5 ? me.order : [...world.owners.keys()], n >> 3)

function ownerRefusal(world, me, cameraId) {
  if (!sees(me, [cameraId])) return 404
  return world.owners.get(cameraId) === me ? null : 403
}

function noteShare(world, { id, cameraId }, to, { group, role } = {}) {
  const share = world.shares.find(
    (old) => old.cameraId === cameraId && old.to === to && live(old)
  )
  if (share) assert.equal(id, share.id)
  else
    world.shares.push({ id, cameraId, to, status: 'pending', role: 'family' })
  if (role) (share ?? world.shares.at(-1)).role = role
  if (group) (share ?? world.shares.at(-1)).group = { ...group }
}

async function acceptInto(me, shares) {
  const cameraIds = shares.map(({ cameraId }) => cameraId)
  me.order.push(...cameraIds)
  const source = shares[0].group
  if (!source) return
  let group =
    me.groups.find(({ sourceId }) => sourceId === source.id) ??
    me.groups.find(({ name }) => same(name, source.name))
  if (!group) {
    group = {
      id: (await me.api.ok.get('/groups')).at(-1).id,
      name: source.name
    }
    me.groups.push(group)
  }
  group.sourceId = source.id
  for (const id of cameraIds) me.filed[id] = group.id
}

export const STEPS = {
  async bind(world, me) {
    const { id, device } = await world.server.camera(me.api)
    world.devices.set(id, device)
    world.owners.set(id, me)
    me.order.push(id)
  },
  async unbind(world, me, a, b) {
    const id = pick([...world.owners.keys()], a)
    if (!id) return
    const call = me.api.delete(`/cameras/${id}?keepEvents=${b % 2 === 0}`)
    if (!(await expect(ownerRefusal(world, me, id), call))) return
    world.owners.delete(id)
    world.shares = world.shares.filter(({ cameraId }) => cameraId !== id)
    for (const person of world.people) forget(person, id)
  },
  async create(world, me, a, b) {
    const name = pick(NAMES, a)
    const taken = me.groups.some((group) => same(group.name, name))
    const cameraIds = subset(me.order, b)
    const made = await expect(
      taken ? 409 : null,
      me.api.post('/groups', { name, cameraIds })
    )
    if (!made) return
    me.groups.push({ id: made.id, name })
    for (const id of cameraIds) me.filed[id] = made.id
    me.order = sortAmong(me.order, cameraIds)
  },
  async edit(world, me, a, b) {
    const group = aGroup(world, me, a)
    if (!group) return
    const name = b % 2 ? group.name : pick(NAMES, b)
    const cameraIds = someCameras(world, me, b)
    const taken = me.groups.some(
      (other) => other !== group && same(other.name, name)
    )
    const found = me.groups.includes(group) && sees(me, cameraIds)
    const call = me.api.patch(`/groups/${group.id}`, { name, cameraIds })
    if (!(await expect(found ? (taken ? 409 : null) : 404, call))) return
    group.name = name
    for (const id of members(me, group.id)) delete me.filed[id]
    for (const id of cameraIds) me.filed[id] = group.id
    me.order = sortAmong(me.order, cameraIds)
  },
  async remove(world, me, a) {
    const group = aGroup(world, me, a)
    if (!group) return
    if (
      !(await expect(
        me.groups.includes(group) ? null : 404,
        me.api.delete(`/groups/${group.id}`)
      ))
    )
      return
    for (const id of members(me, group.id)) delete me.filed[id]
    me.groups = me.groups.filter((other) => other !== group)
  },
  async move(world, me, a, b) {
    const group = aGroup(world, me, a)
    const cameraIds = someCameras(world, me, b)
    const found = (!group || me.groups.includes(group)) && sees(me, cameraIds)
    const call = me.api.post('/cameras/move', {
      cameraIds,
      groupId: group?.id ?? null
    })
    if (await expect(found ? null : 404, call))
      for (const id of cameraIds) me.filed[id] = group?.id
  },
  async setGuard(world, me, a, b) {
    const group = aGroup(world, me, a)
    if (!group) return
    const modes = {
      [b % 2 ? (me.mode ?? 'home') : pick(MODES, b)]: pick(GUARDS, b >> 3)
    }
    const call = me.api.patch(`/groups/${group.id}`, { modes })
    if (await expect(me.groups.includes(group) ? null : 404, call))
      group.modes = { ...group.modes, ...modes }
  },
  async switchMode(world, me, a, b) {
    const owner = pick(world.people, a)
    const mode = pick(MODES, b)
    const known = familyShares(world, owner, me).length > 0
    const refusal = maySwitch(world, owner, me) ? null : known ? 403 : 404
    if (
      await expect(
        refusal,
        me.api.put('/mode', { mode, ownerId: owner.api.id })
      )
    )
      Object.assign(owner, { mode, setBy: me })
  },
  async allowSwitching(world, me, a) {
    const isFamily = (person) => familyShares(world, me, person).length > 0
    const chosen =
      a % 4 ? world.people.filter(isFamily) : subset(world.people, a >> 2)
    const call = me.api.patch('/mode/settings', {
      switcherIds: chosen.map(({ api }) => api.id)
    })
    if (!(await expect(chosen.every(isFamily) ? null : 404, call))) return
    for (const person of world.people)
      for (const share of familyShares(world, me, person))
        share.switches = chosen.includes(person)
  },
  async order(world, me, a, b) {
    const groups = subset(me.groups, a)
    await me.api.ok.put('/groups/order', {
      groupIds: groups.map(({ id }) => id)
    })
    me.groups = sortAmong(me.groups, groups)
    const cameraIds = someCameras(world, me, b)
    if (
      await expect(
        sees(me, cameraIds) ? null : 404,
        me.api.put('/cameras/order', { cameraIds })
      )
    )
      me.order = sortAmong(me.order, cameraIds)
  },
  async share(world, me, a, b) {
    const [id] = someCameras(world, me, a)
    const to = pick(world.people, b)
    const role = pick(ROLES, b >> 4)
    if (!id) return
    const refusal = ownerRefusal(world, me, id) ?? (to === me ? 400 : null)
    const made = await expect(
      refusal,
      me.api.post(`/cameras/${id}/shares`, {
        inviteeContact: to.api.contact,
        role
      })
    )
    if (made) noteShare(world, made, to, { role })
  },
  async shareGroup(world, me, a, b) {
    const group = pick(me.groups, a)
    if (!group) return
    const to = pick(
      world.people.filter((person) => person !== me),
      b
    )
    const role = pick(ROLES, b >> 4)
    const all = members(me, group.id)
    const own = all.filter((id) => world.owners.get(id) === me)
    const call = me.api.post(`/groups/${group.id}/shares`, {
      inviteeContact: to.api.contact,
      role
    })
    const made = await expect(own.length ? null : all.length ? 403 : 409, call)
    if (!made) return
    assert.deepEqual(made.map(({ cameraId }) => cameraId).sort(), own.sort())
    for (const share of made) noteShare(world, share, to, { group, role })
  },
  async answer(world, _, a, b) {
    const pending = world.shares.filter(({ status }) => status === 'pending')
    const share = pick(pending, a)
    if (!share) return
    const { order } = world.owners.get(share.cameraId)
    const together = pending
      .filter(
        (other) =>
          other === share ||
          (share.group &&
            other.to === share.to &&
            other.group?.id === share.group.id)
      )
      .sort((x, y) => order.indexOf(x.cameraId) - order.indexOf(y.cameraId))
    await share.to.api.ok.post(
      `/shares/${share.id}/${b % 4 ? 'accept' : 'decline'}`
    )
    for (const each of together) each.status = b % 4 ? 'accepted' : 'declined'
    if (b % 4) await acceptInto(share.to, together)
  },
  /** A person's role changes, or they are removed, on all of one owner's cameras. */
  async person(world, _, a, b) {
    const share = pick(world.shares.filter(live), a)
    if (!share) return
    const owner = world.owners.get(share.cameraId)
    const theirs = world.shares.filter(
      (other) =>
        live(other) &&
        other.to === share.to &&
        world.owners.get(other.cameraId) === owner
    )
    const role = pick(ROLES, b)
    const path = `/shares/${share.id}/person`
    await (role
      ? owner.api.ok.patch(path, { role })
      : owner.api.ok.delete(path))
    for (const each of theirs)
      if (role) each.role = role
      else endShare(each)
  },
  async runOut(world, _, a) {
    const share = pick(world.shares.filter(live), a)
    if (!share) return
    await world.server.parts.db
      .updateTable('shares')
      .set({ until: Date.now() })
      .where('id', '=', share.id)
      .execute()
    endShare(share)
  },
  async end(world, me, a, b) {
    const share = pick(world.shares.filter(live), a)
    if (!share) return
    const { id, cameraId, to, status } = share
    if (b % 3 === 0 && status === 'accepted')
      await to.api.ok.post(`/cameras/${cameraId}/leave`)
    else if (
      !(await expect(
        ownerRefusal(world, me, cameraId),
        me.api.delete(`/shares/${id}`)
      ))
    )
      return
    endShare(share)
    // What an ended share leaves behind shows only when the camera comes back.
    const { api } = world.owners.get(cameraId)
    const again = { inviteeContact: to.api.contact }
    if (b % 2)
      noteShare(
        world,
        await api.ok.post(`/cameras/${cameraId}/shares`, again),
        to
      )
  }
}

export async function compare(world, me) {
  const [cameras, groups, invites, modes] = await Promise.all(
    ['/cameras', '/groups', '/invites', '/modes'].map((path) =>
      me.api.ok.get(path)
    )
  )
  assert.deepEqual(
    cameras.map(({ id, groupId, shared, role, guard }) => [
      id,
      groupId,
      shared,
      role,
      guard
    ]),
    me.order.map((id) => [
      id,
      me.filed[id] ?? null,
      world.owners.get(id) !== me,
      world.shares.find(
        (share) => live(share) && share.to === me && share.cameraId === id
      )?.role ?? 'owner',
      guardOf(world, id)
    ])
  )
  for (const id of me.order)
    await until(
      () => world.devices.get(id).state().binding?.guard === guardOf(world, id)
    )
  assert.deepEqual(
    modes
      .map(({ ownerId, mode, canSwitch, setBy }) => [
        ownerId,
        mode,
        canSwitch,
        setBy?.id
      ])
      .sort(),
    world.people
      .filter((owner) => owner === me || familyShares(world, owner, me).length)
      .map((owner) => [
        owner.api.id,
        owner.mode ?? 'home',
        maySwitch(world, owner, me),
        owner.setBy?.api.id
      ])
      .sort()
  )
  assert.deepEqual(
    groups.map(({ id, name, cameraIds }) => [id, name, cameraIds]),
    me.groups.map(({ id, name }) => [id, name, members(me, id)])
  )
  assert.deepEqual(
    invites.flatMap((invite) => invite.cameras.map(({ id }) => id)).sort(),
    world.shares
      .filter(({ to, status }) => to === me && status === 'pending')
      .map(({ cameraId }) => cameraId)
      .sort()
  )
}
