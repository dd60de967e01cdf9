import { test } from 'node:test'
import { arranging } from './groups/arranging.js'
import { addCameras } from './groups/screens.js'
import { using } from './groups/using.js'
import { openApp, startHome } from './support/index.js'

test('an owner on two phones and a family member use groups', async (t) => {
  const home = await startHome(t)
  const [owner, relative] = [await home.user(), await home.user()]
  const cameras = await addCameras(t, home, owner, [
    'Attic',
    'Barn',
    'Cellar',
    'Drive'
  ])
  const pages = {
    phone: await openApp(t, home, { user: owner }),
    tablet: await openApp(t, home, {
      user: await home.signIn(owner),
      size: 'desktop',
      dark: true
    }),
    family: await openApp(t, home, { user: relative })
  }
  for (const step of [...arranging, ...using]) {
    await step({ t, home, owner, relative, cameras, ...pages })
    t.diagnostic(`passed: ${step.name}`)
  }
})
