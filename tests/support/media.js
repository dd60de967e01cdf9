import { execFile } from 'node:child_process'
import { rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { args, ffmpegPath } from '../../camera/media/ffmpeg.js'
import { freePort, startProgram, tempFolder } from './processes.js'

export const ffmpeg = (...args) =>
  promisify(execFile)(ffmpegPath(), [
    '-v',
    'error',
    '-y',
    ...args.flat().map(String)
  ])

const LANES = { left: '0.1+0.2', right: '0.6+0.2', whole: '0.1+0.7' }

/**
 * A 640×360 H.264 file of a still, textured scene. With `moves`, a figure paces
 * the 'left' half, the 'right' half or the 'whole' width from second `from` to `to`.
 */
export async function makeVideo(
  t,
  { moves, seconds = 8, from = 0, to = seconds, audio } = {}
) {
  const path = join(await tempFolder(t), 'scene.mp4')
  // Drawn once and repeated, which is quicker than drawing every frame.
  const scene =
    'smptebars=s=640x360:r=10:d=0.1,eq=contrast=0.4:saturation=0.5,drawgrid=w=64:h=60:c=gray,loop=-1:1,setpts=N/10/TB'
  const figure = `[scene];color=black:s=56x140:r=10,drawbox=8:8:40:40:white:fill[figure];[scene][figure]overlay=x='W*(${LANES[moves]}*abs(mod(t,2)-1))':y=110:enable='between(t,${from},${to})'`
  await ffmpeg(
    ['-f', 'lavfi', '-i', moves ? scene + figure : scene],
    audio ? ['-f', 'lavfi', '-i', audio, '-c:a', 'aac'] : [],
    args`-t ${seconds} -c:v libx264 -preset ultrafast -threads 1 -g 20 -pix_fmt yuv420p ${path}`
  )
  return path
}

/** A file `source` that is still until `show(file)` replaces it, or `move(where)` has a figure pace there for 3 s. */
export async function stillScene(t, { audio } = {}) {
  const source = await makeVideo(t, { audio })
  const show = (file) => rename(file, source)
  const move = async (moves = 'whole') =>
    show(await makeVideo(t, { moves, from: 1, to: 4, seconds: 90, audio }))
  return { source, show, move }
}

/** MediaMTX on loopback, with further `settings` lines. `url(name)` is where to publish and read a stream. */
export async function startRtspServer(t, settings = ['rtspTransports: [tcp]']) {
  const port = await freePort()
  const path = join(await tempFolder(t), 'mediamtx.yml')
  const off = ['rtmp', 'hls', 'webrtc', 'srt'].map((name) => `${name}: false`)
  await writeFile(
    path,
    [
      `rtspAddress: 127.0.0.1:${port}`,
      ...off,
      ...settings,
      'paths:',
      '  all_others:'
    ].join('\n')
  )
  const server = startProgram(t, 'mediamtx', [path])
  await server.waitFor(/RTSP\] (listener opened|started)/)
  return { server, url: (name) => `rtsp://127.0.0.1:${port}/${name}` }
}

/**
 * Loops a file through MediaMTX on loopback. `publish` starts the feed again after
 * `feed.stop()`, and `move` changes it to a scene that a figure visits every 25 s.
 */
export async function serveRtsp(t, file) {
  const { server, url } = await startRtspServer(t)
  const rtsp = { url: url('camera'), server }
  rtsp.publish = async (video = file) => {
    server.output = ''
    rtsp.feed = startProgram(
      t,
      ffmpegPath(),
      args`-v error -re -stream_loop -1 -i ${video} -c copy -rtsp_transport tcp -f rtsp ${rtsp.url}`
    )
    await server.waitFor(/is publishing/)
  }
  rtsp.move = async () => {
    const visits = await makeVideo(t, {
      moves: 'whole',
      seconds: 25,
      from: 8,
      to: 11
    })
    await rtsp.feed.stop()
    await rtsp.publish(visits)
  }
  await rtsp.publish()
  return rtsp
}
