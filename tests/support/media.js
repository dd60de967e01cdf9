import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { ffmpegPath } from '../../camera/media/ffmpeg.js'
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
  const scene =
    'smptebars=s=640x360:r=10,eq=contrast=0.4:saturation=0.5,drawgrid=w=64:h=60:c=gray'
  const figure = `[scene];color=black:s=56x140:r=10,drawbox=8:8:40:40:white:fill[figure];[scene][figure]overlay=x='W*(${LANES[moves]}*abs(mod(t,2)-1))':y=110:enable='between(t,${from},${to})'`
  await ffmpeg(
    ['-f', 'lavfi', '-i', moves ? scene + figure : scene],
    audio ? ['-f', 'lavfi', '-i', audio, '-c:a', 'aac'] : [],
    [
      '-t',
      seconds,
      '-c:v',
      'libx264',
      '-preset',
      'ultrafast',
      '-g',
      20,
      '-pix_fmt',
      'yuv420p',
      path
    ]
  )
  return path
}

/** Loops a file through MediaMTX on loopback. `publish` starts the feed again after `feed.stop()`. */
export async function serveRtsp(t, file) {
  const port = await freePort()
  const settings = join(await tempFolder(t), 'mediamtx.yml')
  const off = ['rtmp', 'hls', 'webrtc', 'srt'].map((name) => `${name}: false`)
  await writeFile(
    settings,
    [
      `rtspAddress: 127.0.0.1:${port}`,
      'rtspTransports: [tcp]',
      ...off,
      'paths:',
      '  all_others:'
    ].join('\n')
  )
  const server = startProgram(t, 'mediamtx', [settings])
  await server.waitFor(/RTSP\] (listener opened|started)/)

  const rtsp = { url: `rtsp://127.0.0.1:${port}/camera`, server }
  rtsp.publish = async () => {
    server.output = ''
    rtsp.feed = startProgram(t, ffmpegPath(), [
      '-v',
      'error',
      '-re',
      '-stream_loop',
      '-1',
      '-i',
      file,
      '-c',
      'copy',
      '-rtsp_transport',
      'tcp',
      '-f',
      'rtsp',
      rtsp.url
    ])
    await server.waitFor(/is publishing/)
  }
  await rtsp.publish()
  return rtsp
}
