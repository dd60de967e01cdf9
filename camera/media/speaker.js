import { setTimeout as sleep } from 'node:timers/promises'
import { args, runFfmpeg } from './ffmpeg.js'
import {
  fromPcm,
  PCM_FORMAT,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
  toPcm
} from './pcm.js'
import { openSink } from './sinks.js'

// The room and the microphone's buffers keep a sound around for a moment.
const ECHO_MS = 500
const MAX_BACKLOG_MS = 1000

async function resample(samples, sampleRate) {
  if (sampleRate === SAMPLE_RATE) return samples
  const list = args`-f s16le -ar ${sampleRate} -ac 1 -i pipe:0 ${PCM_FORMAT} pipe:1`
  return fromPcm(await runFfmpeg(list, { input: toPcm(samples) }))
}

/** Without a destination, sounds take their time and go nowhere. */
export function createSpeaker(destination, { log }) {
  const sink = destination ? openSink(destination, { log }) : null
  let busyUntil = -Infinity

  function write(samples, volume = speaker.volume) {
    sink?.write(toPcm(samples, volume / 100))
    busyUntil =
      Math.max(busyUntil, performance.now()) + samples.length / SAMPLES_PER_MS
  }

  const speaker = {
    volume: 100,
    get active() {
      return !!sink && performance.now() < busyUntil + ECHO_MS
    },
    /** Gets the device ready for a sound that is about to come. */
    wake: () => sink?.write(Buffer.alloc(0)),
    /** Plays a whole sound, after any that is playing. */
    async play(samples, sampleRate, { volume } = {}) {
      write(await resample(samples, sampleRate), volume)
      await sleep(busyUntil - performance.now())
    },
    /** Plays the next 16 kHz block of live speech, unless it would come too late. */
    stream(samples) {
      if (busyUntil - performance.now() < MAX_BACKLOG_MS) write(samples)
    },
    close: async () => sink?.close()
  }
  return speaker
}
