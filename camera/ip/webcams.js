// The webcams that are plugged into this computer, from Linux's /sys.
import { readFile, readdir, realpath } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { textOf } from './onvif/xml.js'

const list = (folder) => readdir(folder).catch(() => [])
const resolved = (path) => realpath(path).catch(() => null)
const read = (path) => readFile(path, 'utf8').then(textOf, () => '')

/** The USB device that a webcam or a sound card is one interface of. */
const hardwareOf = async (folder) =>
  dirname((await resolved(join(folder, 'device'))) ?? folder)

async function listSoundCards(root) {
  const folder = join(root, 'sys/class/sound')
  const names = await list(folder)
  const has = (card, direction) =>
    names.includes(`pcmC${card.slice(4)}D0${direction}`)
  return Promise.all(
    names
      .filter((name) => /^card\d+$/.test(name))
      .map(async (card) => ({
        // By name, since the numbers of cards change from one start to the next.
        device: `plughw:CARD=${await read(join(folder, card, 'id'))}`,
        hardware: await hardwareOf(join(folder, card)),
        records: has(card, 'c'),
        plays: has(card, 'p')
      }))
  )
}

/** A name for the device that outlasts a restart, if udev has made one. */
async function lastingPath(root, node) {
  const folder = join(root, 'dev/v4l/by-id')
  for (const name of await list(folder))
    if (basename((await resolved(join(folder, name))) ?? '') === node)
      return `/dev/v4l/by-id/${name}`
  return `/dev/${node}`
}

/**
 * Gives `[{address, name, source, mic, speaker}]`. A webcam's own microphone and speaker
 * come first; without one, it gets the computer's, if there is any.
 */
export async function listWebcams(root = '/') {
  const folder = join(root, 'sys/class/video4linux')
  const cards = await listSoundCards(root)
  const webcams = []
  for (const node of await list(folder)) {
    const [, number] = /^video(\d+)$/.exec(node) ?? []
    const at = (name) => join(folder, node, name)
    // A webcam has a second node for its metadata, and a board has nodes for its codecs.
    const driver = basename((await resolved(at('device/driver'))) ?? '')
    if (!number || driver !== 'uvcvideo' || (await read(at('index'))) !== '0')
      continue
    const hardware = await hardwareOf(at('.'))
    const soundDevice = (can) =>
      cards.find((card) => card[can] && card.hardware === hardware)?.device ??
      (cards.some((card) => card[can]) ? 'default' : undefined)
    webcams.push({
      address: `webcam:${number}`,
      // The kernel writes "NAME: NAME", cut to 31 characters.
      name: (await read(at('name'))).split(':')[0] || 'Webcam',
      source: await lastingPath(root, node),
      mic: soundDevice('records'),
      speaker: soundDevice('plays')
    })
  }
  return webcams
}
