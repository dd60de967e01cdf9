import test from 'node:test'
import { enterOwnNetwork } from '../../tests/ipCamera/network.js'
import { playUnusualClips } from './browsers/clips.js'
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

test('H.265 and night vision clips play in Firefox', async (t) => {
  await playUnusualClips(t, await startFirefox(t, { width: 640, height: 480 }))
})
