import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { args, runFfmpeg } from '../media/ffmpeg.js'

const FPS = 15
// The resident takes this long to circle, so that the pieces join without a jump.
const CALM_SECONDS = 4
export const VISIT_SECONDS = 8
// A first visit after 8 s leaves time to name the camera. The rest outlasts the
// minute within which events merge, so that each visit makes an alert of its own.
const STORY = ['calm', 'calm', 'visit', ...Array(26).fill('calm')]

export const filmsFolder = (data, scene) =>
  join(data, `scene-${scene.backdrop}`)

let painter

async function loadPainter() {
  const { initWasm, Resvg } = await import('@resvg/resvg-wasm')
  await initWasm(
    readFile(
      createRequire(import.meta.url).resolve('@resvg/resvg-wasm/index_bg.wasm')
    )
  )
  return Resvg
}

async function paint(name, folder) {
  const Resvg = await (painter ??= loadPainter())
  const drawing = await readFile(
    new URL(`pictures/${name}.svg`, import.meta.url)
  )
  await writeFile(
    join(folder, `${name}.png`),
    new Resvg(drawing).render().asPng()
  )
  return args`-framerate ${FPS} -i ${`file:${join(folder, name)}.png`}`
}

function animation({ visitor, resident }, visiting) {
  const turn = `2*PI*t/${CALM_SECONDS}`
  const across = visiting ? `-w+(W+w)*t/${VISIT_SECONDS - 0.5}` : '-w'
  return `[0]format=yuv420p,loop=-1:1[backdrop];
    [backdrop][1]overlay=x='${resident.x}+26*sin(${turn})':y='${resident.y}+9*sin(2*${turn})'[calm];
    [calm][2]overlay=x='${across}':y='${visitor.y}-${visitor.bounce}*abs(sin(8*t))'`
}

/**
 * Makes a scene's two looping videos in `folder`, once: `calm`, and `story`, with
 * the visitor. Only twelve seconds are encoded and the agent passes them through,
 * so a practice camera costs little CPU.
 */
export async function makeFilms(scene, folder) {
  const films = {
    calm: join(folder, 'calm.mp4'),
    visit: join(folder, 'visit.mp4'),
    story: join(folder, 'story.mp4')
  }
  if (existsSync(folder)) return films

  const draft = `${folder}.draft`
  await rm(draft, { recursive: true, force: true })
  await mkdir(draft, { recursive: true })
  const file = (name) => `file:${join(draft, name)}`
  const pictures = [
    scene.backdrop,
    scene.resident.picture,
    scene.visitor.picture
  ]
  const inputs = (
    await Promise.all(pictures.map((name) => paint(name, draft)))
  ).flat()
  const encode = (name, seconds) =>
    runFfmpeg(
      args`${inputs} -filter_complex ${animation(scene, name === 'visit')} -t ${seconds}
        -c:v libx264 -preset superfast -bf 0 -crf 22 -g ${FPS} -sc_threshold 0 ${file(`${name}.mp4`)}`
    )
  await Promise.all([
    encode('calm', CALM_SECONDS),
    encode('visit', VISIT_SECONDS)
  ])
  await writeFile(
    join(draft, 'story.txt'),
    STORY.map((name) => `file ${name}.mp4\n`).join('')
  )
  await runFfmpeg(
    args`-f concat -i ${file('story.txt')} -c copy ${file('story.mp4')}`
  )
  await rename(draft, folder)
  return films
}
