import assert from 'node:assert/strict'
import { join } from 'node:path'
import test from 'node:test'
import { createMotionDetector } from '../detect/motion/index.js'
import { args, runFfmpeg } from '../media/ffmpeg.js'
import { tempFolder } from '../testing/index.js'
import { makeFilms } from './film.js'
import { SCENES } from './scenes.js'

const SIZE = { width: 640, height: 360 }
const FRAME_BYTES = SIZE.width * SIZE.height * 1.5

for (const scene of SCENES) {
  test(`in the ${scene.backdrop}, only the ${scene.visitor.picture} counts as motion`, async (t) => {
    const { story } = await makeFilms(scene, join(await tempFolder(t), 'films'))
    const video = await runFfmpeg(
      args`-i ${story} -t 22 -vf fps=10,scale=640:360 -f rawvideo pipe:1`
    )
    for (const sensitivity of ['low', 'medium']) {
      const detector = createMotionDetector({ ...SIZE, sensitivity, zones: [] })
      const seconds = []
      for (let index = 0; index * FRAME_BYTES < video.length; index++) {
        const yuv = video.subarray(
          index * FRAME_BYTES,
          (index + 1) * FRAME_BYTES
        )
        if (
          detector
            .push({ ...SIZE, yuv, at: index * 100 })
            .some(({ moving }) => moving)
        )
          seconds.push(index / 10)
      }
      assert.ok(
        seconds[0] > 8 && seconds[0] < 11 && seconds.at(-1) < 16.5,
        `${sensitivity}: ${seconds}`
      )
    }
  })
}
