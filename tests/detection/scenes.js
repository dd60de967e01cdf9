import { join } from 'node:path'
import {
  film,
  hall,
  withPerson,
  writeVideo
} from '../../camera/detect/testing.js'
import { tempFolder } from '../support/processes.js'

/** An empty hall, which a drawn person crosses from second `from` to `to`. */
export async function makePersonVideo(
  t,
  { seconds = 8, from = 0, to = seconds } = {}
) {
  const scene = (time) =>
    time >= from && time < to ? withPerson((time - from) / (to - from)) : hall
  const frames = film(scene, { seconds, width: 640, height: 360, noise: 0 })
  return writeVideo(join(await tempFolder(t), 'person.mp4'), frames)
}
