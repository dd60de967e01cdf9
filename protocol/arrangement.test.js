import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { applyChange, membersOf, refusalOf } from './arrangement.js'
import { GroupName, MAX_GROUPS } from './groups.js'
import { DEFAULT_MODES } from './modes.js'

const ids = (items) => items.map(({ id }) => id)
const group = (id, name = id) => ({
  id,
  name,
  icon: 'folder',
  snoozedUntil: null,
  modes: DEFAULT_MODES,
  sourceId: null
})
const home = {
  groups: [group('farm', 'Straße'), group('town', 'Café')],
  cameras: [
    { id: 'attic', groupId: 'farm' },
    { id: 'porch', groupId: null },
    { id: 'barn', groupId: 'farm' },
    { id: 'shop', groupId: 'town' }
  ]
}

test('ordering a group leaves the other cameras in their places', () => {
  const { cameras } = applyChange(home, {
    type: 'orderCameras',
    cameraIds: ['barn', 'attic']
  })
  assert.deepEqual(ids(cameras), ['barn', 'porch', 'attic', 'shop'])
})

test('a list of members takes cameras from other groups and lets go of the rest', () => {
  const after = applyChange(home, {
    type: 'editGroup',
    id: 'farm',
    cameraIds: ['shop', 'attic']
  })
  assert.deepEqual(ids(membersOf(after, 'farm')), ['shop', 'attic'])
  assert.deepEqual(ids(membersOf(after, null)), ['porch', 'barn'])
})

test('a deleted group can be put back as it was', () => {
  const without = applyChange(home, { type: 'deleteGroup', id: 'farm' })
  assert.deepEqual(ids(membersOf(without, null)), ['attic', 'porch', 'barn'])
  const restored = applyChange(without, {
    type: 'createGroup',
    ...home.groups[0],
    position: 0,
    cameraIds: ['attic', 'barn']
  })
  assert.deepEqual(restored, home)
})

test('a name that only looks different is a duplicate', () => {
  const spellings = ['STRASSE', 'STRAẞE', 'cafe\u0301', 'Ｃａｆé', 'Ca\u200bfé']
  for (const name of spellings) {
    const refusal = refusalOf(home, { type: 'createGroup', id: 'new', name })
    assert.equal(refusal?.status, 409, name)
  }
  const recased = { type: 'editGroup', id: 'town', name: 'CAFÉ' }
  assert.equal(refusalOf(home, recased), null)
  const unaccented = { type: 'createGroup', id: 'new', name: 'Cafe' }
  assert.equal(refusalOf(home, unaccented), null)
})

test('the names of the built-in tabs are reserved', () => {
  for (const name of ['All', ' aLL ', 'Ａｌｌ', 'no  group'])
    assert.match(GroupName.safeParse(name).error.message, /another name/)
  assert.equal(GroupName.parse('Hall'), 'Hall')
})

test('the group after the last allowed one is refused', () => {
  const groups = Array.from({ length: MAX_GROUPS }, (_, n) => group(`g${n}`))
  const change = { type: 'createGroup', id: 'new', name: 'New' }
  assert.match(refusalOf({ groups, cameras: [] }, change).message, /100 groups/)
})

test('any change keeps every camera, leaves no stale group and can be repeated', () => {
  const id = fc.constantFrom('farm', 'town', 'yard', 'gone')
  const cameraIds = fc.shuffledSubarray([...ids(home.cameras), 'gone'])
  const change = (type, fields) =>
    fc.record({ type: fc.constant(type), ...fields })
  const anyChange = fc.oneof(
    change('createGroup', { id, name: id, cameraIds, position: fc.nat(4) }),
    change('editGroup', { id, cameraIds }),
    change('deleteGroup', { id }),
    change('orderGroups', { groupIds: fc.uniqueArray(id) }),
    change('moveCameras', { cameraIds, groupId: fc.option(id) }),
    change('orderCameras', { cameraIds })
  )
  fc.assert(
    fc.property(fc.array(anyChange, { minLength: 1 }), (changes) => {
      const after = changes.reduce(applyChange, home)
      assert.deepEqual(ids(after.cameras).sort(), ids(home.cameras).sort())
      const places = [null, ...ids(after.groups)]
      assert.ok(after.cameras.every(({ groupId }) => places.includes(groupId)))
      assert.deepEqual(applyChange(after, changes.at(-1)), after)
    }),
    { seed: 4, numRuns: 500 }
  )
})
