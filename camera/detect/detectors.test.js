import assert from 'node:assert/strict'
import { tmpdir } from 'node:os'
import { test } from 'node:test'
import { DEFAULT_DETECTION, turnZone } from '#protocol'
import { createDetectors } from './detectors.js'
import { createModel } from './model/index.js'
import { call, film, rain, record, room, withBox } from './testing.js'

const pacing = (x) => (time) => withBox({ x: x + 0.08 * Math.sin(5 * time) })
const figure = (kind, score, x = 0.1) => ({
  kind,
  score,
  x,
  y: 0.3,
  w: 0.3,
  h: 0.5
})

/** Detectors whose model answers with `sees(its number, view, time)`. */
function start(rules, { sees = () => [], model } = {}) {
  const seen = { detections: [], warnings: [], inferences: [] }
  const detectors = createDetectors({
    log: { warn: (line) => seen.warnings.push(line) },
    model: model ?? {
      enqueue: (job) => job(),
      findFigures: async ({ at }, view) =>
        sees(seen.inferences.push({ at, view }), view, at)
    }
  })
  const configure = (changes) =>
    detectors.configure({ ...DEFAULT_DETECTION, ...rules, ...changes })
  configure()
  detectors.on('detection', (detection) => seen.detections.push(detection))

  /** The kinds that a scene raises. */
  async function show(scene, { rotation = 0, ...filming } = {}) {
    seen.detections.length = 0
    for (const frame of film(scene, { width: 160, height: 90, ...filming })) {
      await detectors.pushFrame({ ...frame, rotation })
    }
    return [...new Set(seen.detections.map(({ kind }) => kind))].sort()
  }
  return { ...seen, detectors, configure, show }
}

const person = () => [figure('human', 0.7)]

test('only the kinds that are on are raised, a few times a second', async () => {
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
  assert.equal(camera.inferences.length, 0)
})

test('a camera that stays still loads the model with one n, which raises nothing', async () => {
  const camera = start({}, { sees: person })
  assert.deepEqual(await camera.show(() => room, { fps: 1, seconds: 40 }), [])
  assert.deepEqual(
    camera.inferences.map(({ at }) => at),
    [15_000]
  )
})

test('a poster beside something that moves is no person', async () => {
  assert.deepEqual(
    await start({ motion: false }, { sees: person }).show(pacing(0.7)),
    []
  )
})

test('one sighting is no person, and two in three inferences are', async () => {
  const seenAt = (...inferences) =>
    start(
      { motion: false },
      { sees: (n) => (inferences.includes(n) ? person() : []) }
    ).show(pacing(0.2))
  assert.deepEqual(await seenAt(1, 4), [])
  assert.deepEqual(await seenAt(1, 3), ['human'])
})

test('a person of whom the model is certain needs no second sighting', async () => {
  const sees = (n) => (n === 2 ? [figure('human', 0.9)] : [])
  assert.deepEqual(await start({ motion: false }, { sees }).show(pacing(0.2)), [
    'human'
  ])
})

test('someone who enters while other things keep moving gets the model at once', async () => {
  const camera = start({})
  const fan = (time) =>
    withBox({ x: 0.7 + 0.1 * Math.sin(3 * time), y: 0.05, h: 0.15 })
  const entering = (time) =>
    withBox({ x: 0.15 * (time - 10), y: 0.5 }, fan(time))
  await camera.show(fan, { seconds: 10 })
  await camera.show(entering, { from: 10, seconds: 1.2 })
  assert.ok(camera.inferences.filter(({ at }) => at >= 10_000).length >= 3)
})

test('the score that a person needs follows the sensitivity, and rises beside an animal', async () => {
  const raises = async (sensitivity, ...figures) =>
    (
      await start({ sensitivity }, { sees: () => figures }).show(pacing(0.2))
    ).includes('human')
  assert.equal(await raises('low', figure('human', 0.55)), false)
  assert.equal(await raises('medium', figure('human', 0.55)), true)
  assert.equal(await raises('high', figure('animal', 0.9)), false)
  assert.equal(
    await raises('medium', figure('human', 0.55), figure('animal', 0.4)),
    false
  )
  assert.equal(
    await raises('medium', figure('human', 0.75), figure('animal', 0.4)),
    true
  )
})

test('an animal beside a person does not silence them', async () => {
  const dog = { ...figure('animal', 0.9, 0.28), y: 0.6, w: 0.08, h: 0.1 }
  const camera = start({}, { sees: () => [dog, figure('human', 0.55)] })
  assert.ok((await camera.show(pacing(0.2))).includes('human'))
})

const car = (time) => ({ x: 0.1 + 0.2 * time, y: 0.4, w: 0.25, h: 0.2 })

test('vehicles and animals are labels on motion, and need Motion on, not Human', async () => {
  for (const kind of ['vehicle', 'animal']) {
    const sees = (n, view, at) => [{ kind, score: 0.6, ...car(at / 1000) }]
    const driving = (time) => withBox(car(time))
    const camera = start({ human: false }, { sees })
    assert.deepEqual(await camera.show(driving), [kind, 'motion'].sort())
    const { type, label, box } = camera.detections.find(
      (each) => each.kind === kind
    )
    assert.deepEqual([type, label, box.w], ['motion', kind, 0.25])
    assert.deepEqual(await start({ motion: false }, { sees }).show(driving), [])
  }
})

test('a parked car is no event in the rain, and no label on whoever passes it', async () => {
  const parked = {
    kind: 'vehicle',
    score: 0.9,
    x: 0.1,
    y: 0.3,
    w: 0.4,
    h: 0.35
  }
  const show = (scene) =>
    start({}, { sees: () => [parked] }).show(scene, { seconds: 4 })
  assert.deepEqual(await show(rain(25, room)), [])
  assert.deepEqual(await show((time) => withBox({ x: 0.1 * time, w: 0.06 })), [
    'motion'
  ])
})

test('a hydrant that looks like a person is none when a lorry passes it', async () => {
  const hydrant = {
    kind: 'human',
    score: 0.65,
    x: 0.4,
    y: 0.5,
    w: 0.02,
    h: 0.08
  }
  const lorry = (time) => withBox({ x: 0.2 * time - 0.3, w: 0.3 })
  const camera = start({}, { sees: () => [hydrant] })
  assert.deepEqual(await camera.show(lorry, { seconds: 4 }), ['motion'])
})

test('moths that each look like a bird are no animal', async () => {
  const moth = (time) => ({
    x: (0.1 + 3.7 * time) % 0.9,
    y: (2.9 * time) % 0.9,
    w: 0.03,
    h: 0.08,
    level: 250
  })
  const sees = (n, view, at) => [
    { kind: 'animal', score: 0.6, ...moth(at / 1000) }
  ]
  const camera = start({}, { sees })
  assert.deepEqual(await camera.show((time) => withBox(moth(time))), [])
  assert.ok(camera.inferences.length > 2)
})

test('a distant person is found in a close-up of the movement', async () => {
  const far = { x: 0.7, y: 0.2, w: 0.03, h: 0.12 }
  const sees = (n, view) =>
    view.w < 0.5 && view.x < far.x && view.x + view.w > far.x
      ? [{ ...far, kind: 'human', score: 0.7 }]
      : []
  const scene = (time) =>
    withBox({ ...far, x: far.x + 0.02 * Math.sin(8 * time) })
  assert.deepEqual(await start({ motion: false }, { sees }).show(scene), [
    'human'
  ])
})

test('fruitless inferences slow down', async () => {
  const camera = start({})
  await camera.show(pacing(0.2), { seconds: 12 })
  const gaps = camera.inferences
    .slice(1)
    .map(({ at }, i) => at - camera.inferences[i].at)
  assert.equal(gaps[0], 200)
  assert.equal(gaps.at(-1), 700)
})

test('a person who is seen after the detectors stop is not reported', async () => {
  const camera = start(
    { motion: false },
    {
      sees(n) {
        if (n === 2) camera.detectors.stop()
        return person()
      }
    }
  )
  assert.deepEqual(await camera.show(pacing(0.2)), [])
  assert.equal(camera.inferences.length, 2)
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
