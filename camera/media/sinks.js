// Where the speaker's sound goes: an ALSA device or a WAV file.
import { closeSync, openSync, writeSync } from 'node:fs'
import { UserError } from '#protocol'
import { args, lastComplaint, startFfmpeg } from './ffmpeg.js'
import { PCM_FORMAT, SAMPLE_RATE, SAMPLES_PER_MS } from './pcm.js'
import { soundCard } from './source.js'

const IDLE_MS = 30_000
const FLUSH_MS = 150
const RETRY_MS = 2000
const WAV_HEADER = 44

function wavHeader(dataBytes) {
  const header = Buffer.alloc(WAV_HEADER)
  header.write('RIFF....WAVEfmt ')
  header.writeUInt32LE(WAV_HEADER - 8 + dataBytes, 4)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(1, 22)
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE * 2, 28)
  header.writeUInt16LE(2, 32)
  header.writeUInt16LE(16, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataBytes, 40)
  return header
}

/** The header follows every write, so the file is valid at any moment. */
function wavSink(path, { log }) {
  let file
  let length = 0
  try {
    file = openSync(path, 'w')
    writeSync(file, wavHeader(0))
  } catch (error) {
    throw new UserError(
      `Cannot write the speaker's sound to ${path} (${error.code}). Choose a folder that exists.`
    )
  }
  function close() {
    if (file !== null) closeSync(file)
    file = null
  }
  function write(pcm) {
    if (file === null) return
    try {
      length += writeSync(file, pcm, 0, pcm.length, WAV_HEADER + length)
      writeSync(file, wavHeader(length), 0, WAV_HEADER, 0)
    } catch (error) {
      log.error(`The speaker's file takes no more sound: ${error.message}`)
      close()
    }
  }
  return { write, close }
}

/** Holds the device only while it is in use, since some sound cards serve one program at a time. */
function deviceSink(device, { log }) {
  let player = null
  let idle
  let failedAt = -Infinity

  function open() {
    const opened = startFfmpeg(
      args`-probesize 32 -analyzeduration 0 ${PCM_FORMAT} -i pipe:0
      -ar 48000 -ac 2 -f alsa ${soundCard(device)}`,
      { fed: true }
    )
    // From version 7, ffmpeg would wait for the next sound before it gave up.
    opened.stderr.on('data', (text) => {
      if (text.includes('cannot open audio device')) opened.stop()
    })
    opened.ended.then(({ errors }) => {
      if (player !== opened) return
      log.warn(`The speaker ${device} does not play: ${lastComplaint(errors)}`)
      failedAt = performance.now()
      player = null
    })
    return opened
  }
  function close() {
    clearTimeout(idle)
    const closing = player
    player = null
    return closing?.stop()
  }
  function write(pcm) {
    if (performance.now() - failedAt < RETRY_MS) return
    player ??= open()
    player.stdin.write(pcm)
    clearTimeout(idle)
    const lastsMs = pcm.length / 2 / SAMPLES_PER_MS
    idle = setTimeout(() => rest(lastsMs), FLUSH_MS)
  }
  // ffmpeg reads whole packets, so silence has to push the end of a sound out.
  function rest(lastsMs) {
    if (lastsMs)
      player?.stdin.write(Buffer.alloc(FLUSH_MS * SAMPLES_PER_MS * 2))
    idle = setTimeout(close, IDLE_MS + lastsMs)
  }
  return { write, close }
}

/** `destination` names a device or a WAV file, or is a sink `{write(pcm), close()}` already. */
export function openSink(destination, options) {
  if (destination.write) return destination
  const open = /\.wav$/i.test(destination) ? wavSink : deviceSink
  return open(destination, options)
}
