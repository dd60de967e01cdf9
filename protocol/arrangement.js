/*
 * An arrangement is one person's groups and cameras, in order:
 * `{groups: [{id, name, icon, snoozedUntil, modes}], cameras: [{id, groupId}]}`.
 * There is one camera order, and a group shows its members in it.
 *
 * The server saves what `applyChange` gives, and the app shows it while it
 * waits. A change names only what it touches, so a phone with an outdated list
 * undoes nobody else's change. Applying it twice is the same as once.
 */
import { foldName, MAX_GROUPS } from './groups.js'
import { DEFAULT_MODES } from './modes.js'

/** The named items trade places to follow `ids`; the others stay where they are. */
function reorder(items, ids) {
  const byId = new Map(items.map((item) => [item.id, item]))
  const named = new Set(ids.map((id) => byId.get(id)))
  named.delete(undefined)
  const next = named.values()
  return items.map((item) => (named.has(item) ? next.next().value : item))
}

const hasGroup = ({ groups }, id) => groups.some((group) => group.id === id)

export const membersOf = ({ cameras }, groupId) =>
  cameras.filter((camera) => camera.groupId === groupId)

export const groupNamed = ({ groups }, name) => {
  const folded = foldName(name)
  return groups.find((group) => foldName(group.name) === folded)
}

function moveCameras(arrangement, { cameraIds, groupId }) {
  if (groupId !== null && !hasGroup(arrangement, groupId)) return arrangement
  const moved = new Set(cameraIds)
  const cameras = arrangement.cameras.map((camera) =>
    moved.has(camera.id) && camera.groupId !== groupId
      ? { ...camera, groupId }
      : camera
  )
  return { ...arrangement, cameras }
}

const orderCameras = (arrangement, { cameraIds }) => ({
  ...arrangement,
  cameras: reorder(arrangement.cameras, cameraIds)
})

const orderGroups = (arrangement, { groupIds }) => ({
  ...arrangement,
  groups: reorder(arrangement.groups, groupIds)
})

const emptyGroup = (arrangement, groupId) =>
  moveCameras(arrangement, {
    cameraIds: membersOf(arrangement, groupId).map(({ id }) => id),
    groupId: null
  })

function editGroup(arrangement, { id, cameraIds, modes, ...fields }) {
  if (!hasGroup(arrangement, id)) return arrangement
  const groups = arrangement.groups.map((group) =>
    group.id === id
      ? { ...group, ...fields, modes: { ...group.modes, ...modes } }
      : group
  )
  const edited = { ...arrangement, groups }
  if (!cameraIds) return edited
  const filled = moveCameras(emptyGroup(edited, id), { cameraIds, groupId: id })
  return orderCameras(filled, { cameraIds })
}

function createGroup(arrangement, { position = MAX_GROUPS, ...group }) {
  const groups = [...arrangement.groups]
  if (!hasGroup(arrangement, group.id)) {
    const { id, name } = group
    groups.splice(position, 0, {
      id,
      name,
      icon: 'folder',
      snoozedUntil: null,
      modes: DEFAULT_MODES,
      sourceId: null
    })
  }
  return editGroup({ ...arrangement, groups }, group)
}

const deleteGroup = (arrangement, { id }) => ({
  ...emptyGroup(arrangement, id),
  groups: arrangement.groups.filter((group) => group.id !== id)
})

const CHANGES = {
  createGroup,
  editGroup,
  deleteGroup,
  orderGroups,
  moveCameras,
  orderCameras
}

/** Gives a new arrangement. Unknown ids are ignored. */
export const applyChange = (arrangement, { type, ...change }) =>
  CHANGES[type](arrangement, change)

/** Why `name` cannot be given to the group `id`, or null when it can. */
export function nameConflict(arrangement, { id, name }) {
  const other = groupNamed(arrangement, name)
  return other && other.id !== id
    ? `You already have a group named “${other.name}”.`
    : null
}

const holdsAll = (items, ids) => {
  const held = new Set(items.map(({ id }) => id))
  return ids.every((id) => held.has(id))
}

/** `{status, message}` when the change must be refused as a whole, else null. */
export function refusalOf(arrangement, change) {
  const { type, id, name, groupId, groupIds = [], cameraIds = [] } = change
  const creates = type === 'createGroup'
  const namedGroups = [creates ? null : id, groupId, ...groupIds]
  if (!holdsAll(arrangement.groups, namedGroups.filter(Boolean)))
    return { status: 404, message: 'There is no such group.' }
  if (!holdsAll(arrangement.cameras, cameraIds))
    return { status: 404, message: 'There is no such camera.' }
  const conflict = name && nameConflict(arrangement, { id, name })
  if (conflict) return { status: 409, message: conflict }
  const grows = creates && !hasGroup(arrangement, id)
  if (grows && arrangement.groups.length >= MAX_GROUPS)
    return {
      status: 409,
      message: `You can have at most ${MAX_GROUPS} groups. Delete one first.`
    }
  return null
}
