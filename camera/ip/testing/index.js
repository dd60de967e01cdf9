// A scripted IP camera, with the habits of the common brands as ../brands.js and their manuals give them.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { onvifServer } from './onvif.js'
import { rtspServer } from './rtsp.js'

const streams = (main, sub) => [
  { path: main, width: 1920 },
  { path: sub, width: 640 }
]

export const HABITS = {
  // Wants an HTTP digest, and knows Media2.
  Hikvision: {
    maker: 'HIKVISION',
    model: 'DS-2CD2143G2-I',
    realm: 'IP Camera(F1234)',
    httpDigest: 'SHA-256',
    media2: true,
    irCutFilter: 'AUTO',
    backchannel: 'PCMU',
    streams: streams('/Streaming/Channels/101', '/Streaming/Channels/102')
  },
  // Its clock is a year slow, and it lists a Media2 that does not work.
  Dahua: {
    maker: 'Dahua',
    model: 'IPC-HDW2431T',
    realm: 'Login to 4K049EB',
    clockOffsetMs: -365 * 86_400_000,
    media2: 'broken',
    irCutFilter: 'AUTO',
    backchannel: 'PCMA',
    streams: streams(
      '/cam/realmonitor?channel=1&subtype=0',
      '/cam/realmonitor?channel=1&subtype=1'
    )
  },
  Reolink: {
    maker: 'Reolink',
    model: 'Reolink Video Doorbell',
    realm: 'BC Streaming Media',
    backchannel: 'PCMU',
    streams: streams('/h264Preview_01_main', '/h264Preview_01_sub')
  },
  // Gives its identity only to discovery.
  Tapo: {
    maker: 'tp-link',
    model: 'Tapo C210',
    realm: 'TP-Link IP-Camera',
    tellsId: false,
    streams: streams('/stream1', '/stream2')
  },
  // Old ONVIF, a wrong idea of its own address, and the login in its paths.
  XM: {
    maker: 'H264',
    model: 'IPC_NT98566',
    server: 'H264DVR 1.0',
    knowsServices: false,
    statedHost: '0.0.0.0',
    streams: streams(
      '/user=admin_password=secret_channel=1_stream=0.sdp',
      '/user=admin_password=secret_channel=1_stream=1.sdp'
    )
  }
}

/**
 * Starts a camera, whose fields may be changed while it runs. It notes its `logins` (true for
 * a right one), RTSP `requests`, backchannel `packets` and `reboots`. With an `rtspPort`,
 * another server has the streams. `ports` are for `inspectCamera`, so that it dials no others.
 */
export async function startScriptedCamera(habits = {}) {
  const camera = {
    id: randomUUID(),
    host: '127.0.0.1',
    onvifPort: 0,
    username: 'admin',
    password: 'secret',
    name: 'Scripted',
    maker: 'Scripted',
    model: 'One',
    realm: 'camera',
    server: 'Scripted',
    onvif: true,
    tellsId: true,
    knowsServices: true,
    clockOffsetMs: 0,
    streams: streams('/main', '/sub'),
    ...habits,
    logins: [],
    requests: [],
    packets: [],
    probes: 0,
    reboots: 0
  }
  const servers = []
  const sockets = new Set()
  async function listen(server, port) {
    servers.push(server.on('connection', (socket) => sockets.add(socket)))
    await once(server.listen(port, camera.listenOn ?? camera.host), 'listening')
    return server.address().port
  }
  camera.onvifPort = await listen(onvifServer(camera), camera.onvifPort)
  camera.rtspPort ??= await listen(rtspServer(camera), camera.ownRtspPort ?? 0)

  return Object.assign(camera, {
    address: `${camera.host}:${camera.onvifPort}`,
    ports: { onvif: [camera.onvifPort], rtsp: [camera.rtspPort] },
    stop() {
      servers.forEach((server) => server.close())
      sockets.forEach((socket) => socket.destroy())
    }
  })
}
