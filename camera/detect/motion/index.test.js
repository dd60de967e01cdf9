import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { film, foliage, rain, room, waves, withBox } from '../testing.js'
import { createMotionDetector } from './index.js'

const LEFT = { x: 0, y: 0, w: 0.5, h: 1 }

/** When motion first fires, in ms, or null. */
function firstMotion(
  scene,
  { sensitivity = 'medium', zones = [], ...filming } = {}
) {
  let detector
  for (const frame of film(scene, filming)) {
    detector ??= createMotionDetector({ ...frame, sensitivity, zones })
    if (detector.push(frame).some(({ moving }) => moving)) return frame.at
  }
  return null
}

const walker = (start, box, background) => (time) =>
  withBox({ x: start + 0.15 * time, ...box }, background)
const relit = (scene, light) => (time) => (x, y) =>
  light(scene(time)(x, y), time, x, y)
const shaken = (scene) => (time) => (x, y) =>
  scene(time)(x + 0.015 * Math.sin(23 * time), y + 0.02 * Math.sin(31 * time))
const still = () => room
const swinging = (level, time) => level * (1 + 0.4 * Math.sin(4 * time))

test('a walker raises motion within half a second', () => {
  assert.ok(firstMotion(walker(0.1)) <= 500 && firstMotion(walker(0.1)) > 0)
})

const yard = (x, y) => room(x, y) / 3
const NIGHT_WALKER = { level: 150, w: 0.05, h: 0.3 }
const through = (weather, box) => (time) =>
  walker(0.1, box, weather(time))(time)
const walkingInRain = (streaks) => (time) =>
  rain(streaks, walker(0.1, NIGHT_WALKER, yard)(time))(time)

const MOVING = {
  'a walker in light rain at night': [walkingInRain(5), {}],
  'a walker in heavy rain at night': [walkingInRain(25), {}],
  'a walker in heavy rain, five times a second': [
    walkingInRain(25),
    { fps: 5 }
  ],
  'a walker before a tree in the wind': [
    through(foliage(room), { level: 20 }),
    { seconds: 3 }
  ],
  'a walker before water': [through(waves, { level: 20 }), { seconds: 3 }],
  'a far, faint figure under infrared': [
    (time) =>
      withBox({ x: 0.5 + 0.01 * time, w: 0.022, h: 0.1, level: 52 }, (x, y) =>
        y > 0.6 ? 110 : 38
      ),
    { seconds: 5, fps: 5 }
  ],
  'a far walker of whom only the shirt shows': [
    (time) =>
      withBox(
        { x: 0.1 + 0.07 * time, w: 0.018, h: 0.045, level: 200 },
        () => 128
      ),
    { seconds: 3, fps: 5 }
  ],
  'a walker beside an ignored zone': [
    walker(0.55),
    { zones: [{ ...LEFT, ignore: true }] }
  ],
  'a slow walker': [
    (time) => withBox({ x: 0.1 + 0.02 * time }),
    { seconds: 4 }
  ],
  'a walker filmed once a second': [walker(0.1), { fps: 1, seconds: 5 }],
  'a walker in the dark': [relit(walker(0.1), (level) => 16 + level / 6), {}],
  'a walker while the camera shakes': [shaken(walker(0.1)), {}],
  'a walker while the exposure swings': [relit(walker(0.1), swinging), {}],
  'a walker in an upright picture': [walker(0.1), { width: 180, height: 320 }],
  'a large shape before a blank wall': [
    walker(0.1, { y: 0, w: 0.3, h: 1 }, () => 128),
    {}
  ],
  'a walker inside the zone': [walker(0.1), { zones: [LEFT] }],
  'a walker through a tiny zone, at low sensitivity': [
    (time) => withBox({ x: 0.2 + 0.1 * Math.sin(6 * time) }),
    {
      zones: [{ x: 0.22, y: 0.5, w: 0.05, h: 0.05 }],
      sensitivity: 'low',
      seconds: 4
    }
  ]
}
for (const [name, [scene, options]] of Object.entries(MOVING)) {
  test(`${name} raises motion`, () =>
    assert.notEqual(firstMotion(scene, options), null))
}

const lamp = (x, y) => Math.exp(-12 * ((x - 0.3) ** 2 + (y - 0.4) ** 2))
const gust = (scene) => (time) => scene(Math.max(0, time - 2))
const STILL = {
  'light rain under infrared': [rain(5, yard), { seconds: 8 }],
  'heavy rain under infrared': [rain(25, yard), { seconds: 8 }],
  'heavy rain, five times a second': [rain(25, yard), { seconds: 8, fps: 5 }],
  'a tree as a gust begins': [gust(foliage(room)), { seconds: 6 }],
  water: [waves, { seconds: 4 }],
  'a walker inside an ignored zone': [
    walker(0.1),
    { zones: [{ ...LEFT, ignore: true }] }
  ],
  'heavy sensor noise': [still, { noise: 60 }],
  'a swinging exposure': [relit(still, swinging), {}],
  'the lights going off and on': [
    relit(still, (level, time) => (time % 1 < 0.5 ? level : level / 8)),
    {}
  ],
  'a lamp fading up': [
    relit(
      still,
      (level, time, x, y) => level * (0.5 + Math.min(1, time) * lamp(x, y))
    ),
    {}
  ],
  'a shaking camera': [shaken(still), {}],
  'a cut to another picture': [
    (time) => (time < 1 ? room : (x, y) => room(y, x)),
    {}
  ],
  'a ticking clock in the corner': [
    (time) =>
      withBox({
        x: 0.9,
        y: 0.05,
        w: 0.015,
        h: 0.04,
        level: Math.floor(time) % 2 ? 250 : 20
      }),
    { seconds: 5 }
  ],
  'a walker outside the zone': [walker(0.55), { zones: [LEFT] }],
  'a walker outside the zone who changes the exposure': [
    relit(walker(0.55), swinging),
    { zones: [LEFT] }
  ]
}
for (const [name, [scene, options]] of Object.entries(STILL)) {
  test(`${name} raises none`, () =>
    assert.equal(firstMotion(scene, options), null))
}

test('the higher the sensitivity, the smaller the thing that counts at once', () => {
  const heeded = (side) =>
    ['low', 'medium', 'high'].filter((sensitivity) =>
      firstMotion(walker(0.1, { w: side, h: (side * 16) / 9, level: 250 }), {
        sensitivity,
        seconds: 1.3
      })
    )
  assert.deepEqual(heeded(0.1), ['low', 'medium', 'high'])
  assert.deepEqual(heeded(0.03), ['medium', 'high'])
  assert.deepEqual(heeded(0.017), ['high'])
})

test('frames of any size and content give patches inside the picture', () => {
  const side = fc.integer({ min: 1, max: 100 }).map((half) => 2 * half)
  const isSound = (width, height, seed) => {
    const detector = createMotionDetector({
      width,
      height,
      sensitivity: 'high',
      zones: []
    })
    const scene = (time) => (x, y) =>
      128 + 200 * Math.sin(seed * x * y + 30 * time)
    return [...film(scene, { width, height, seconds: 0.3 })]
      .flatMap((frame) => detector.push(frame))
      .every(({ x, y, w, h }) => x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1)
  }
  fc.assert(fc.property(side, side, fc.nat(200), isSound), {
    seed: 3,
    numRuns: 60
  })
})
