import { searchCameras, tabsOf } from 'src/components/Home/tabs'

test.each([
  [
    ['farm', null],
    ['all', 'farm', 'none']
  ],
  [
    ['farm', 'farm'],
    ['all', 'farm']
  ],
  [
    [null, null],
    ['all', 'farm']
  ],
  [
    ['farm', 'not-loaded-yet'],
    ['all', 'farm', 'none']
  ]
])('cameras in %j give the tabs %j', (groupIds, keys) => {
  const cameras = groupIds.map((groupId) => ({ groupId }))
  const tabs = tabsOf({ groups: [{ id: 'farm' }], cameras })
  expect(tabs.map(({ key }) => key)).toEqual(keys)
})

test.each([
  ['  PORCH nana’s ', ["Nana's Porch"]],
  ['sud', ['门口 / Süd #2']],
  ['门', ['门口 / Süd #2']],
  ['.*', []]
])('searching for "%s" finds %j', (text, found) => {
  const cameras = ["Nana's Porch", '门口 / Süd #2'].map((name) => ({ name }))
  expect(searchCameras(cameras, text).map(({ name }) => name)).toEqual(found)
})
