import { copyFileSync, renameSync } from 'node:fs'
import { join } from 'node:path'
import { PRACTICE_MODEL } from '#protocol'
import { startCamera } from '../index.js'
import { filmsFolder, makeFilms } from './film.js'
import { createRoom } from './room.js'
import { sceneOf } from './scenes.js'
import { readPicture, readSound } from './senses.js'

const SENSES = { picture: readPicture, sound: readSound }

/**
 * The real agent, looking at a drawn scene. `perceive('picture' | 'sound', bytes)`
 * shows it a PNG or plays it a WAV, and gives whether that held a setup message.
 */
export async function startPracticeCamera(options) {
  const scene = sceneOf(options.source)
  const folder = filmsFolder(options.data, scene)
  const films = await makeFilms(scene, folder)
  const source = join(folder, 'playing.mp4')
  let playing

  // The agent starts a replaced file from its beginning, so the visitor comes soon after adding.
  function play(film) {
    if (film === playing) return
    copyFileSync((playing = film), `${source}.new`)
    renameSync(`${source}.new`, source)
  }

  play(films.calm)
  const camera = await startCamera({
    ...options,
    ...createRoom(),
    source,
    model: PRACTICE_MODEL,
    wifi: 'none',
    bluetooth: false,
    onState: ({ binding }) => play(binding ? films.story : films.calm)
  })

  async function perceive(sense, bytes) {
    const messages = await SENSES[sense](bytes).catch((error) => {
      options.log.debug(`Could not read the ${sense}: ${error.message}`)
      return []
    })
    if (messages.length === 0) return false
    // Nobody can press a practice camera's setup button, so being addressed counts as that.
    camera.beginPairing()
    messages.forEach(camera.receive)
    return true
  }

  return { ...camera, perceive }
}
