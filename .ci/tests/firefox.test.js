import test from 'node:test'
import { enterOwnNetwork } from '../../tests/ipCamera/network.js'
import { startFirefox } from './browsers/drivers.js'
import { doMainJob } from './browsers/mainJob.js'

// Firefox calls its maker as it starts.
enterOwnNetwork()

test('a newcomer does the main job in Firefox, and talks', async (t) => {
  await doMainJob(t, await startFirefox(t, { width: 1280, height: 900 }), {
    async whileWatching({ press, sees }) {
      await press('Talk')
      await sees('Talking')
      await press('Talking')
    }
  })
})
