import assert from 'node:assert/strict'
import { tmpdir } from 'node:os'
import { test } from 'node:test'
import { DEFAULT_DETECTION, turnZone } from '#protocol'
import { createDetectors } from './detectors.js'
import { createModel } from './person/model.js'
import { call, film, record, room, withBox } from './testing.js'

const pacing = (x) => (time) => withBox({ x: x + 0.08 * Math.sin(5 * time) })
const figure = (kind, score, x = 0.1) => ({
  kind,
  score,
  x,
  y: 0.3,
  w: 0.3,
  h: 0.5
})

/** Detectors whose model answers with `sees(look number, view)`. */
function start(rules, { sees = () => [], model } = {}) {
  const seen = { detections: [], warnings: [], looks: [] }
  const detectors = createDetectors({
    log: { warn: (line) => seen.warnings.push(line) },
    model: model ?? {
      findFigures: async ({ at }, view) =>
        sees(seen.looks.push({ at, view }), view)
    }
  })
  const configure = (changes) =>
    detectors.configure({ ...DEFAULT_DETECTION, ...rules, ...changes })
  configure()
  detectors.on('detection', (detection) => seen.detections.push(detection))

  /** The types that a scene raises. */
  async function show(scene, { rotation = 0, ...filming } = {}) {
    seen.detections.length = 0
    for (const frame of film(scene, { width: 160, height: 90, ...filming })) {
      await detectors.pushFrame({ ...frame, rotation })
    }
    return [...new Set(seen.detections.map(({ type }) => type))].sort()
  }
  return { ...seen, detectors, configure, show }
}

const person = () => [figure('person', 0.7)]

test('only the modes that are on are raised, a few times a second', async () => {
  assert.deepEqual(await start({}, { sees: person }).show(pacing(0.2)), [
    'human',
    'motion'
  ])
  assert.deepEqual(
    await start({ motion: false }, { sees: person }).show(pacing(0.2)),
    ['human']
  )
  const motionOnly = start({ human: false }, { sees: person })
  assert.deepEqual(await motionOnly.show(pacing(0.2)), ['motion'])
  assert.equal(motionOnly.looks.length, 0)
  assert.ok(
    motionOnly.detections.length >= 4 && motionOnly.detections.length <= 8
  )
})

test('a person comes with the frame that showed them', async () => {
  const { show, detections } = start({ motion: false }, { sees: person })
  assert.deepEqual(await show(pacing(0.2)), ['human'])
  for (const { at, frame } of detections) assert.equal(frame.at, at)
})

test('sound is raised only while it is on', () => {
  for (const sound of [true, false]) {
    const { detectors, detections } = start({ sound })
    for (const { at, samples } of record(call(1, 0.2), 2))
      detectors.pushAudio(samples, { at })
    assert.deepEqual(
      detections.map(({ type }) => type),
      sound ? ['sound'] : []
    )
  }
})

test('the model rests while nothing moves inside the zones', async () => {
  const camera = start(
    { zones: [{ x: 0, y: 0, w: 0.5, h: 1 }] },
    { sees: person }
  )
  assert.deepEqual(await camera.show(pacing(0.7)), [])
  assert.equal(camera.looks.length, 0)
})

test('a camera that stays still loads the model with one look, which raises nothing', async () => {
  const camera = start({}, { sees: person })
  assert.deepEqual(await camera.show(() => room, { fps: 1, seconds: 40 }), [])
  assert.deepEqual(
    camera.looks.map(({ at }) => at),
    [15_000]
  )
})

test('a poster beside something that moves is no person', async () => {
  assert.deepEqual(
    await start({ motion: false }, { sees: person }).show(pacing(0.7)),
    []
  )
})

test('one sighting is no person, and two in three looks are', async () => {
  const seenAt = (...looks) =>
    start(
      { motion: false },
      { sees: (look) => (looks.includes(look) ? person() : []) }
    ).show(pacing(0.2))
  assert.deepEqual(await seenAt(1, 4), [])
  assert.deepEqual(await seenAt(1, 3), ['human'])
})

test('the score that a person needs follows the sensitivity, and rises beside an animal', async () => {
  const raises = async (sensitivity, ...figures) =>
    (
      await start({ sensitivity }, { sees: () => figures }).show(pacing(0.2))
    ).includes('human')
  assert.equal(await raises('low', figure('person', 0.55)), false)
  assert.equal(await raises('medium', figure('person', 0.55)), true)
  assert.equal(await raises('high', figure('animal', 0.9)), false)
  assert.equal(
    await raises('medium', figure('person', 0.55), figure('animal', 0.4)),
    false
  )
  assert.equal(
    await raises('medium', figure('person', 0.75), figure('animal', 0.4)),
    true
  )
})

test('a distant person is found in a close-up of the movement', async () => {
  const far = { x: 0.7, y: 0.2, w: 0.03, h: 0.12 }
  const sees = (look, view) =>
    view.w < 0.5 && view.x < far.x && view.x + view.w > far.x
      ? [{ ...far, kind: 'person', score: 0.7 }]
      : []
  const scene = (time) =>
    withBox({ ...far, x: far.x + 0.02 * Math.sin(8 * time) })
  assert.deepEqual(await start({ motion: false }, { sees }).show(scene), [
    'human'
  ])
})

test('fruitless looks slow down', async () => {
  const camera = start({})
  await camera.show(pacing(0.2), { seconds: 12 })
  const gaps = camera.looks.slice(1).map(({ at }, i) => at - camera.looks[i].at)
  assert.equal(gaps[0], 200)
  assert.equal(gaps.at(-1), 700)
})

test('a person who is seen after the detectors stop is not reported', async () => {
  const camera = start(
    { motion: false },
    {
      sees(look) {
        if (look === 2) camera.detectors.stop()
        return person()
      }
    }
  )
  assert.deepEqual(await camera.show(pacing(0.2)), [])
  assert.equal(camera.looks.length, 2)
})

test('after a half turn, only movement at the door counts', async () => {
  const door = { x: 0, y: 0, w: 0.4, h: 0.5 }
  const turned = (scene) => (time) => (x, y) => scene(time)(1 - x, 1 - y)
  const moving = (x, y) => (time) =>
    withBox({ x: x + 0.08 * Math.sin(5 * time), y, h: 0.3 })
  const camera = start({ human: false, zones: [door] })
  assert.deepEqual(await camera.show(() => room), [])
  camera.configure({ zones: [turnZone(door)] })
  assert.deepEqual(
    await camera.show(turned(moving(0.7, 0.6)), { from: 2, rotation: 180 }),
    []
  )
  assert.deepEqual(
    await camera.show(turned(moving(0.15, 0.1)), { from: 4, rotation: 180 }),
    ['motion']
  )
})

test('without its weights, the camera says so once and still detects motion', async () => {
  const camera = start({}, { model: createModel(tmpdir()) })
  assert.deepEqual(await camera.show(pacing(0.2)), ['motion'])
  assert.deepEqual(await camera.show(pacing(0.2), { from: 100 }), ['motion'])
  assert.equal(camera.warnings.length, 1)
  assert.match(
    camera.warnings[0],
    /^Human detection is off: its model is missing.*npm run setup/
  )
})
