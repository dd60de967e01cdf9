// Steps of the groups journey: making, filling and ordering groups. Each starts where the last ended.
import {
  assertAccessible,
  button,
  card,
  choose,
  fromMenu,
  goTo,
  makeVideo,
  reads,
  shown,
  tick
} from '../support/index.js'
import { drag, seesCards, seesTabs, tab } from './screens.js'

async function createGroups({ phone, tablet }) {
  await button(phone, 'New group').click()
  await phone.getByLabel('Group name').fill(' Farm ')
  await button(phone, 'Farm icon').click()
  await assertAccessible(phone)
  await button(phone, 'Create').click()
  await shown(phone, 'Farm has no cameras')
  await button(phone, 'Choose cameras').click()
  for (const name of ['Attic', 'Barn']) await tick(phone, name)
  await button(phone, 'Done').click()
  await seesTabs(tablet, ['All', 'Farm', 'No group'])

  await fromMenu(tablet, 'Cellar', 'Move to group')
  await choose(tablet, 'Farm')
  await seesCards(phone, ['Attic', 'Barn', 'Cellar'])

  await tab(tablet, 'No group').click()
  await fromMenu(tablet, 'No group', 'Select cameras to move')
  await button(tablet, 'Select all').click()
  await button(tablet, 'Move').click()
  await choose(tablet, 'New group…')
  await tablet.getByLabel('Group name').fill('FARM')
  await button(tablet, 'Create').click()
  await shown(tablet, 'You already have a group named “Farm”.')
  await button(tablet, 'Garden').click()
  await button(tablet, 'Create').click()
  await seesTabs(phone, ['All', 'Farm', 'Garden'])
}

async function fileNewCamera({ t, home, phone }) {
  const { serial, setupCode } = await home.agent({ source: await makeVideo(t) })
  await tab(phone, 'Garden').click()
  await button(phone, 'Add camera').click()
  await button(phone, new RegExp(serial)).click()
  await phone.getByLabel('Setup code').fill(setupCode)
  await phone.keyboard.press('Enter')
  await button(phone, 'Group: Garden').waitFor()
  await phone.getByLabel('Camera name').fill('Éaves')
  await button(phone, 'Save').click()
  await seesCards(phone, ['Drive', 'Éaves'])
}

async function order({ phone, tablet }) {
  await tab(phone, 'Farm').click()
  await fromMenu(phone, 'Farm', 'Reorder cameras')
  await drag(phone.getByTestId('handle-Cellar'), { down: -120 })
  await shown(phone, 'Cellar is 1 of 3')
  await assertAccessible(phone)
  await button(phone, 'Done').click()
  await seesCards(tablet, ['Cellar', 'Attic', 'Barn', 'Drive', 'Éaves'])

  await goTo(tablet, 'Groups')
  await button(tablet, /^Farm/).click()
  await reads(tablet.getByRole('main').getByRole('listitem'), [
    'Cellar',
    'Attic',
    'Barn'
  ])
  await assertAccessible(tablet)
  await button(tablet, 'Reorder groups').click()
  await button(tablet, 'Move Garden up').press('Enter')
  await button(tablet, 'Done').click()
  await seesTabs(phone, ['All', 'Garden', 'Farm'])
  await seesCards(phone, ['Cellar', 'Attic', 'Barn'])
}

async function deleteAndUndo({ phone, tablet }) {
  await fromMenu(tablet, 'Garden', 'Delete group')
  await seesTabs(phone, ['All', 'Farm', 'No group'])
  await button(tablet, 'Undo').click()
  await seesTabs(phone, ['All', 'Garden', 'Farm'])
  await fromMenu(tablet, 'Garden', 'Rename or change icon')
  await tablet.getByLabel('Group name').fill('Yard')
  await button(tablet, 'Save').click()
  await seesTabs(phone, ['All', 'Yard', 'Farm'])
  await goTo(tablet, 'Home')
}

async function browse({ phone }) {
  // Far enough to turn the page however slowly it is dragged.
  await drag(card(phone, 'Cellar'), { right: 320 })
  await tab(phone, 'Yard').and(phone.locator('[aria-selected=true]')).waitFor()
  await phone.reload()
  await seesCards(phone, ['Drive', 'Éaves'])
  await phone.getByLabel('Search cameras').fill('EAV')
  await seesCards(phone, ['Éaves'])
  await phone.getByLabel('Search cameras').fill('barn')
  await button(phone, 'Search all cameras').click()
  await seesCards(phone, ['Barn'])
  await button(phone, 'Clear search').click()
  await tab(phone, 'All').press('ArrowRight')
  await phone.keyboard.press('Home')
  await seesCards(phone, ['Cellar', 'Attic', 'Barn', 'Drive', 'Éaves'])
  await phone.keyboard.press('End')
  await seesCards(phone, ['Cellar', 'Attic', 'Barn'])
  await assertAccessible(phone)
}

export const arranging = [
  createGroups,
  fileNewCamera,
  order,
  deleteAndUndo,
  browse
]
