// The player page on its own, with the test in the app's place.
import { join } from 'node:path'
import { args } from '../../camera/media/ffmpeg.js'
import { until } from '../../server/testing.js'
import { ffmpeg } from './media.js'
import { tempFolder } from './processes.js'

function actAsApp() {
  window.told = []
  window.ReactNativeWebView = {
    postMessage: (text) => window.told.push(JSON.parse(text))
  }
  window.post = (message) =>
    document.dispatchEvent(
      new MessageEvent('message', { data: JSON.stringify(message) })
    )
}

/** As on a network that blocks UDP: the page learns of no address to send to. */
function blockUdp() {
  const { setRemoteDescription } = RTCPeerConnection.prototype
  RTCPeerConnection.prototype.setRemoteDescription = function ({ type, sdp }) {
    return setRemoteDescription.call(this, {
      type,
      sdp: sdp.replace(/a=candidate.*\r\n/g, '')
    })
  }
}

export const streamUrl = async (user, camera, quality = 'HD') =>
  (await user.ok.get(`/cameras/${camera.id}/stream?quality=${quality}`)).url

/** A page with `post(message)`, and `told(fields)`, which waits until the latest message of that type has those fields. */
export async function openPlayer(context, url, { udp = true } = {}) {
  const page = await context.newPage()
  await page.addInitScript(actAsApp)
  if (!udp) await page.addInitScript(blockUdp)
  await page.goto(url)
  page.post = (message) => page.evaluate((sent) => window.post(sent), message)
  page.told = (fields) =>
    until(
      async () => {
        const latest = await page.evaluate(
          (type) => window.told.findLast((message) => message.type === type),
          fields.type
        )
        if (
          Object.entries(fields).every(
            ([name, value]) => latest[name] === value
          )
        )
          return latest
        throw new Error(`The player said ${JSON.stringify(latest)}`)
      },
      { what: JSON.stringify(fields) }
    )
  return page
}

export const H264 = args`-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p`

/** Four seconds of a test pattern, with the lavfi sound `audio` if one is given. */
export async function makeSource(
  t,
  {
    size = '320x180',
    codec = H264,
    audio,
    graph = `testsrc=s=${size}:r=10`
  } = {}
) {
  const path = join(await tempFolder(t), 'source.mkv')
  await ffmpeg(
    '-f',
    'lavfi',
    '-i',
    graph,
    audio ? ['-f', 'lavfi', '-i', audio, '-c:a', 'aac'] : [],
    '-t',
    4,
    codec,
    path
  )
  return path
}

/** Counts the blocks of sound that a page plays, as `window.heard`. */
export function countSound() {
  const { start } = AudioBufferSourceNode.prototype
  window.heard = 0
  AudioBufferSourceNode.prototype.start = function (when) {
    if (this.buffer.getChannelData(0).some((sample) => sample > 0.05))
      window.heard++
    return start.call(this, when)
  }
}
