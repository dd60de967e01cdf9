// Scenes and sounds made in code, for the detectors' tests and benchmark.
import { args, runFfmpeg } from '../media/ffmpeg.js'
import { SAMPLE_RATE } from '../media/pcm.js'

/** A seeded stream of numbers from -1 to 1. */
export function randomness(seed = 1) {
  let state = seed
  return () => (state = (Math.imul(state, 1664525) + 1013904223) | 0) / 2 ** 31
}

/** Brightness at a point (x, y), each from 0 to 1: tiles of uneven shades, with soft edges. */
export function room(x, y) {
  const wave = (phase) => Math.tanh(4 * Math.sin(phase))
  return (
    125 +
    30 * wave(23 * x + 5 * y * y) * wave(17 * y) +
    20 * wave(61 * x * (1 + y) - 29 * y)
  )
}

/** `background` with a box of brightness `level` in front. */
export const withBox =
  ({ x, y = 0.3, w = 0.1, h = 0.4, level = 30 }, background = room) =>
  (across, down) =>
    across >= x && across < x + w && down >= y && down < y + h
      ? level
      : background(across, down)

/** A night scene with bright streaks, each of which lasts one frame, at random places. */
export const rain = (streaks, background) => (time) => {
  const random = randomness(Math.imul(Math.round(1000 * time) + 1, 2654435761))
  const places = Array.from({ length: streaks }, () =>
    [random(), random()].map(Math.abs)
  )
  return (x, y) =>
    places.some(
      ([left, top]) =>
        x >= left && x < left + 0.014 && y >= top && y < top + 0.14
    )
      ? 220
      : background(x, y)
}

/** A tree that fills the middle of `background`. Each part of it sways in its own time. */
export const foliage = (background) => (time) => (x, y) => {
  if (Math.hypot(x - 0.4, (y - 0.45) / 1.5) > 0.28) return background(x, y)
  const across = x + 0.02 * Math.sin(5 * time + 14 * y + 9 * x)
  const down = y + 0.02 * Math.sin(7 * time + 17 * x)
  const leaves =
    Math.sin(170 * across + 4 * Math.sin(43 * down)) *
    Math.sin(110 * down + 3 * Math.sin(67 * across))
  return 130 + 70 * Math.tanh(3 * leaves)
}

/** Ripples that run across the whole picture. */
export const waves = (time) => (x, y) =>
  130 +
  35 * Math.sin(90 * y + 5 * Math.sin(19 * x) - 6 * time) +
  25 * Math.sin(70 * x + 51 * y + 4 * time)

/** Grey frames of `scene(seconds)`, a function like `room`. */
export function* film(
  scene,
  { seconds = 2, from = 0, fps = 10, width = 320, height = 180, noise = 2 } = {}
) {
  const random = randomness()
  for (let n = 0; n < seconds * fps; n++) {
    const time = from + n / fps
    const brightness = scene(time)
    const yuv = new Uint8ClampedArray(width * height * 1.5).fill(128)
    for (let i = 0; i < width * height; i++) {
      yuv[i] =
        brightness((i % width) / width, Math.floor(i / width) / height) +
        noise * random()
    }
    yield { at: Math.round(time * 1000), width, height, yuv, rotation: 0 }
  }
}

/** `seconds` of `sample(time)`, in the blocks of 40 ms that a camera hears. */
export function* record(sample, seconds) {
  const length = SAMPLE_RATE / 25
  for (let first = 0; first < seconds * SAMPLE_RATE; first += length) {
    const samples = Float32Array.from({ length }, (_, i) =>
      sample((first + i) / SAMPLE_RATE)
    )
    yield { at: (1000 * first) / SAMPLE_RATE, samples }
  }
}

/** A voice-like tone of `level` from `start`, for `length` seconds. */
export const call =
  (start, length = 0.3, level = 0.1) =>
  (time) =>
    time >= start && time < start + length
      ? level * Math.sin(2 * Math.PI * 700 * time)
      : 0

// Strokes [x1, y1, x2, y2, radius, level] in picture heights from the figure's middle line, front ones first.
const limbs = (stride) => [
  [0, 0.17, 0, 0.175, 0.04, 35],
  [0, 0.2, 0, 0.225, 0.042, 180],
  [-0.02, 0.33, -0.015, 0.5, 0.055, 75],
  [0.02, 0.33, 0.015, 0.5, 0.055, 75],
  [-0.075, 0.31, -0.125, 0.5, 0.021, 75],
  [0.075, 0.31, 0.125, 0.5, 0.021, 75],
  [-0.128, 0.53, -0.128, 0.54, 0.019, 180],
  [0.128, 0.53, 0.128, 0.54, 0.019, 180],
  [-0.035, 0.54, -stride, 0.86, 0.031, 45],
  [0.035, 0.54, stride, 0.86, 0.031, 45],
  [-stride - 0.03, 0.88, -stride, 0.88, 0.019, 20],
  [stride + 0.03, 0.88, stride, 0.88, 0.019, 20]
]

function covers([x1, y1, x2, y2, radius], x, y) {
  const [dx, dy] = [x2 - x1, y2 - y1]
  const along = Math.max(
    0,
    Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy))
  )
  return Math.hypot(x - x1 - along * dx, y - y1 - along * dy) <= radius
}

export const hall = (x, y) => (y < 0.78 ? 205 - 20 * x : 130)

/** A 16:9 hall with a figure at `x` that the real model takes for a person. */
export function withPerson(x) {
  const strokes = limbs(0.07 + 0.02 * Math.sin(40 * x))
  return (across, down) => {
    const side = ((across - x) * 16) / 9
    const stroke =
      Math.abs(side) < 0.2 && strokes.find((each) => covers(each, side, down))
    return stroke ? stroke[5] : hall(across, down)
  }
}

/** Writes frames as a video; `sound` is an ffmpeg lavfi source. */
export async function writeVideo(path, frames, { sound } = {}) {
  const all = [...frames]
  const size = `${all[0].width}x${all[0].height}`
  await runFfmpeg(
    args`-f rawvideo -pix_fmt yuv420p -s ${size} -r 10 -i pipe:0 ${sound ? args`-f lavfi -i ${sound}` : []}
      -t ${all.length / 10} -c:v libx264 -preset ultrafast -g 20 ${path}`,
    { input: Buffer.concat(all.map(({ yuv }) => new Uint8Array(yuv.buffer))) }
  )
  return path
}
