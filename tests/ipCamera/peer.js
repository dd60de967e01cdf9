// The far end of network.js: one camera, in a network namespace of its own.
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { startScriptedCamera } from '../../camera/ip/testing/index.js'
import { answerProbes } from '../../camera/ip/testing/onvif.js'
import { connect } from '../../camera/rpc.js'

const GSTREAMER = fileURLToPath(new URL('gstreamer.js', import.meta.url))
const ip = (words) => execFileSync('ip', words.split(' '))
let camera, responder, gstreamer

async function switchOff() {
  camera?.stop()
  responder?.close()
  if (gstreamer?.kill()) await once(gstreamer, 'exit')
  camera = responder = gstreamer = null
}

connect(process, {
  ready: () => true,
  switchOff,

  /** With `video`, the arguments of gstreamer.js, GStreamer serves the streams. */
  async switchOn(host, { video, ...habits }) {
    await switchOff()
    ip('address flush dev eth0')
    ip(`address add ${host}/24 dev eth0`)
    ip('link set eth0 up')
    if (video) {
      gstreamer = spawn('gjs', ['-m', GSTREAMER, ...video])
      let output = ''
      await new Promise((resolve, reject) => {
        gstreamer.on('error', reject).on('exit', () => reject(Error(output)))
        gstreamer.stderr.on('data', (text) => {
          if ((output += text).includes('listening')) resolve()
        })
      })
    }
    camera = await startScriptedCamera({
      host,
      onvifPort: 80,
      [video ? 'rtspPort' : 'ownRtspPort']: 554,
      ...habits
    })
    responder = answerProbes(camera, host)
    await once(responder, 'listening')
  },

  read: (field) => camera[field]
})

process.on('disconnect', () => switchOff().then(() => process.exit()))
