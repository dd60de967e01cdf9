import test from 'node:test'
import { enterOwnNetwork } from '../../tests/ipCamera/network.js'
import { playUnusualClips } from './browsers/clips.js'
import { startWebKit } from './browsers/drivers.js'
import { doMainJob } from './browsers/mainJob.js'

enterOwnNetwork()

test('a newcomer does the main job in WebKit', async (t) => {
  await doMainJob(t, await startWebKit(t, { width: 500, height: 900 }))
})

test('H.265 and night vision clips play in WebKit', async (t) => {
  await playUnusualClips(t, await startWebKit(t, { width: 640, height: 480 }))
})
