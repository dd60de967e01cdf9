import assert from 'node:assert/strict'
import { test } from 'node:test'
import { until } from '../../server/testing.js'
import { fromPcm, toPcm } from '../media/pcm.js'
import { createRoom } from './room.js'

test('a practice camera hears a quiet bird, and repeats speech once that has ended', async (t) => {
  const { mic, speaker } = createRoom()
  const heard = []
  t.after(mic.listen((pcm) => heard.push(...fromPcm(pcm))).stop)
  const louderThan = (level) => heard.filter((sample) => sample > level).length
  await until(() => louderThan(0.01))
  assert.equal(louderThan(0.1), 0)

  for (const length of [320, 1000])
    speaker.write(toPcm(new Float32Array(length).fill(0.5)))
  assert.equal(louderThan(0.1), 0)
  await until(() => louderThan(0.4) === 1320)
})
