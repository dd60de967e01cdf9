import { screen, waitFor } from '@testing-library/react-native'
import { applyChange, membersOf, refusalOf } from 'protocol'
import { press } from 'src/testing/actions'
import { aCamera, aGroup, aMode, user } from 'src/testing/fixtures'
import { renderScreen } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'

const CHANGE_ROUTES = [
  ['post', '/groups', 'createGroup'],
  ['patch', '/groups/:id', 'editGroup'],
  ['delete', '/groups/:id', 'deleteGroup'],
  ['put', '/groups/order', 'orderGroups'],
  ['post', '/cameras/move', 'moveCameras'],
  ['put', '/cameras/order', 'orderCameras']
]

const household = () => ({
  groups: [
    aGroup({ id: 'farm', name: 'Farm' }),
    aGroup({ id: 'town', name: 'Town' })
  ],
  cameras: [
    aCamera({ id: 'attic', name: 'Attic', groupId: 'farm', unseenAlerts: 2 }),
    aCamera({
      id: 'barn',
      name: 'Barn',
      groupId: 'farm',
      online: false,
      status: 'offline'
    }),
    aCamera({
      id: 'cottage',
      name: 'Cottage',
      shared: true,
      ownerId: 'relative',
      ownerName: 'Relative'
    })
  ],
  shares: [],
  invites: [],
  modes: [aMode()],
  snooze: { snoozedUntil: null }
})

export const aShare = (fields) => ({
  id: 'share',
  cameraId: 'attic',
  ownerId: user.id,
  inviteeContact: 'gran@example.com',
  inviteeId: null,
  status: 'pending',
  createdAt: user.createdAt,
  groupId: null,
  ...fields
})

export function serve(server, held) {
  for (const list of ['cameras', 'shares', 'invites', 'modes', 'snooze'])
    server.get(`/${list}`, () => held[list])
  server.patch('/snooze', (_, { requestBody }) =>
    Object.assign(held.snooze, JSON.parse(requestBody))
  )
  server.get('/groups', () =>
    held.groups.map((group) =>
      aGroup({
        ...group,
        cameraIds: membersOf(held, group.id).map(({ id }) => id)
      })
    )
  )
  for (const [method, path, type] of CHANGE_ROUTES)
    server[method](path, (_, { params, requestBody }) => {
      const change = { type, ...params, ...JSON.parse(requestBody ?? '{}') }
      const refused = refusalOf(held, change)
      if (refused) return refusal(refused.status, refused.message)
      Object.assign(held, applyChange(held, change))
      return {}
    })
}

/** Shows `element` against a stand-in that keeps groups by the server's own rules, in `held`. */
export async function renderHousehold(
  element,
  { holds, before, ...options } = {}
) {
  const held = { ...household(), ...holds }
  const view = await renderScreen(element, {
    ...options,
    before(server) {
      serve(server, held)
      before?.(server, held)
    }
  })
  /** Waits until every change has been saved and the lists have been loaded again. */
  const settled = () =>
    waitFor(() => expect(view.store.getState().pendingChanges).toEqual([]))
  return { ...view, held, settled }
}

export async function fromMenu(subject, item) {
  await press(`More for ${subject}`)
  await press(item)
}

export const textsOf = (testID) =>
  screen.queryAllByTestId(testID).map(({ props }) => props.children)
export const sees = (testID, names) =>
  waitFor(() => expect(textsOf(testID)).toEqual(names))
export const namesOf = (items) => items.map(({ name }) => name)
