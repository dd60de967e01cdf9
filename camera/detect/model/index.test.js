import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { tempFolder } from '../../../tests/support/processes.js'
import { film, room, withBox, withPerson } from '../testing.js'
import { WHOLE_FRAME, viewOf } from '../boxes.js'
import { createModel, sharedModel } from './index.js'

const shoot = (picture, size = { width: 640, height: 360 }) =>
  film(() => picture, size).next().value

async function bestPerson(frame, view = WHOLE_FRAME) {
  const figures = await sharedModel.findFigures(frame, view)
  return figures.find(({ kind, score }) => kind === 'human' && score >= 0.5)
}

function assertNear(box, expected, within) {
  for (const [name, value] of Object.entries(expected)) {
    assert.ok(
      Math.abs(box[name] - value) < within,
      `${name} is ${box[name]}, not ${value}`
    )
  }
}

test('the model finds a person, and where they stand', async () => {
  assertNear(
    await bestPerson(shoot(withPerson(0.3))),
    { x: 0.22, y: 0.13, w: 0.16, h: 0.77 },
    0.04
  )
})

test('it finds one in a dim picture', async () => {
  const lit = withPerson(0.6)
  assert.ok(await bestPerson(shoot((x, y) => 16 + lit(x, y) / 6)))
})

test('a close-up gives the place in the whole frame', async () => {
  const near = withPerson(0.5)
  const frame = shoot((x, y) => near(0.5 + (x - 0.8) * 5, (y - 0.6) * 5))
  const place = { x: 0.784, y: 0.626, w: 0.032, h: 0.154 }
  const view = viewOf(place, frame)
  assert.ok(view.w < 0.5)
  assertNear(await bestPerson(frame, view), place, 0.015)
})

test('it finds nobody in an empty room, of any shape', async () => {
  for (const [width, height] of [
    [640, 360],
    [360, 640],
    [640, 2],
    [2, 2]
  ]) {
    assert.equal(
      await bestPerson(shoot(withBox({ x: 0.4 }, room), { width, height })),
      undefined
    )
  }
})

test('damaged weights fail each inference, and nothing else', async (t) => {
  const folder = await tempFolder(t)
  await writeFile(join(folder, 'nanodet.json'), '{')
  await writeFile(join(folder, 'nanodet.bin'), '')
  const model = createModel(folder)
  await assert.rejects(model.findFigures(shoot(room), WHOLE_FRAME), /JSON/)
  await assert.rejects(model.findFigures(shoot(room), WHOLE_FRAME), /JSON/)
})
