import test from 'node:test'
import { enterOwnNetwork } from '../../tests/ipCamera/network.js'
import { startWebKit } from './browsers/drivers.js'
import { doMainJob } from './browsers/mainJob.js'

enterOwnNetwork()

test('a newcomer does the main job in WebKit', async (t) => {
  await doMainJob(t, await startWebKit(t, { width: 500, height: 900 }))
})
