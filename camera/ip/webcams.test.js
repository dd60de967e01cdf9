import assert from 'node:assert/strict'
import { mkdir, symlink, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import test from 'node:test'
import { tempFolder } from '../testing/index.js'
import { listWebcams } from './webcams.js'

test('a webcam is listed once, under a lasting name, with its own microphone', async (t) => {
  const root = await tempFolder(t)
  assert.deepEqual(await listWebcams(root), [])
  async function make(path, content) {
    await mkdir(dirname(join(root, path)), { recursive: true })
    if (content.to) await symlink(join(root, content.to), join(root, path))
    else await writeFile(join(root, path), `${content}\n`)
  }
  const files = {
    'drivers/uvcvideo/bind': '',
    'drivers/bcm2835-codec/bind': '',
    'usb/1-1/1.0/driver': { to: 'drivers/uvcvideo' },
    'usb/1-1/1.2/uevent': '',
    'soc/codec/driver': { to: 'drivers/bcm2835-codec' },
    'soc/audio/uevent': '',
    'dev/video0': '',
    'dev/v4l/by-id/usb-C920-video-index0': { to: 'dev/video0' },
    'sys/class/sound/card0/id': 'Headphones',
    'sys/class/sound/card0/device': { to: 'soc/audio' },
    'sys/class/sound/pcmC0D0p': '',
    'sys/class/sound/card1/id': 'C920',
    'sys/class/sound/card1/device': { to: 'usb/1-1/1.2' },
    'sys/class/sound/pcmC1D0c': ''
  }
  const nodes = [
    ['video0', 0, 'usb/1-1/1.0'],
    ['video1', 1, 'usb/1-1/1.0'],
    ['video10', 0, 'soc/codec']
  ]
  for (const [node, index, device] of nodes) {
    const folder = `sys/class/video4linux/${node}`
    files[`${folder}/name`] = 'HD Pro Webcam C920: HD Pro Webc'
    files[`${folder}/index`] = index
    files[`${folder}/device`] = { to: device }
  }
  for (const entry of Object.entries(files)) await make(...entry)

  assert.deepEqual(await listWebcams(root), [
    {
      address: 'webcam:0',
      name: 'HD Pro Webcam C920',
      source: '/dev/v4l/by-id/usb-C920-video-index0',
      mic: 'plughw:CARD=C920',
      speaker: 'default'
    }
  ])
})
