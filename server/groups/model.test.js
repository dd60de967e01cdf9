import { test } from 'node:test'
import fc from 'fast-check'
import { startTestServer } from '../testing.js'
import { STEPS, compare, pick } from './testingModel.js'

test('random group, mode, share, role, end and unbind steps by three people match a simple model', async (t) => {
  const server = await startTestServer(t)
  const number = fc.noBias(fc.nat())
  const names = [
    ...Object.keys(STEPS),
    'answer',
    'answer',
    'answer',
    'shareGroup',
    'end',
    'move',
    'setGuard',
    'switchMode'
  ]
  const step = fc.tuple(
    fc.noBias(fc.constantFrom(...names)),
    number,
    number,
    number
  )

  async function run(steps) {
    const people = []
    while (people.length < 3)
      people.push({
        api: await server.user(),
        order: [],
        groups: [],
        filed: {}
      })
    const world = {
      server,
      people,
      owners: new Map(),
      devices: new Map(),
      shares: []
    }
    for (const person of [...people, ...people]) await STEPS.bind(world, person)
    for (const [name, who, a, b] of steps) {
      await STEPS[name](world, pick(people, who), a, b)
      await Promise.all(people.map((person) => compare(world, person)))
    }
  }
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 120, maxLength: 120 }), run),
    {
      seed: Number(process.env.SMARTCAM_TEST_SEED ?? 4),
      numRuns: 5,
      endOnFailure: true
    }
  )
})
