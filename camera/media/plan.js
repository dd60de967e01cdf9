// Decides what ffmpeg makes of a source.
import { args, renamedOptions } from './ffmpeg.js'
import { lookFilters } from './look.js'
import { PCM_OUTPUT } from './pcm.js'
import { liveInput } from './source.js'

const LONGEST_SIDE = { HD: 1920, SD: 640, frames: 640 }
const MOST_FPS = { HD: 30, SD: 20, frames: 10 }
const RESTING_FPS = 5
const PLAYABLE_PROFILES = ['Baseline', 'Constrained Baseline', 'Main', 'High']

const turnOf = (video) =>
  video.side_data_list?.find(({ rotation }) => rotation)?.rotation ?? 0
const even = (length) => Math.max(2, 2 * Math.round(length / 2))

function pixelShape(video) {
  const [across, down] = (video.sample_aspect_ratio ?? '')
    .split(':')
    .map(Number)
  return across && down ? across / down : 1
}

/** The encoder shares out its bits by this. A stream that names no rate is reported at its clock's 90,000. */
function frameRate(video) {
  const rates = [video.avg_frame_rate, video.r_frame_rate].map((rate = '') =>
    rate.split('/').reduce((a, b) => a / b)
  )
  return Math.round(
    rates.find((rate) => rate >= 1 && rate <= 120) ?? MOST_FPS.SD
  )
}

/** The size at which a stream is meant to be seen. */
function shownSize(video) {
  const size = { width: video.width * pixelShape(video), height: video.height }
  return turnOf(video) % 180 ? { width: size.height, height: size.width } : size
}

function fit({ width, height }, longestSide, mostScale = 1) {
  const scale = Math.min(mostScale, longestSide / Math.max(width, height))
  return { width: even(width * scale), height: even(height * scale) }
}

/** Whether every phone and browser can play this stream as it is. */
const playsEverywhere = (video) =>
  video.codec_name === 'h264' &&
  PLAYABLE_PROFILES.includes(video.profile) &&
  /^yuvj?420p$/.test(video.pix_fmt) &&
  !video.has_b_frames &&
  (video.is_avc !== 'true' || video.nal_length_size === '4') &&
  !/^[tb]{2}$/.test(video.field_order) &&
  !turnOf(video) &&
  Math.abs(pixelShape(video) - 1) < 0.02 &&
  video.width * video.height <= 4096 * 2160

export function planFor(video, { transcode = false } = {}) {
  const shown = shownSize(video)
  const copy = !transcode && playsEverywhere(video)
  return {
    copy,
    fps: frameRate(video),
    original: { width: video.width, height: video.height },
    HD: fit(shown, LONGEST_SIDE.HD),
    SD: fit(shown, LONGEST_SIDE.SD, 0.75),
    frames: fit(shown, LONGEST_SIDE.frames)
  }
}

/** Drops frames above a rate. The fps filter would hold each frame until the next one arrives. */
const atMost = (fps) =>
  `select='not(eq(floor(t*${fps}+0.25),floor(prev_selected_t*${fps}+0.25)))'`

/** Recent ffmpeg would leave a webcam's full-range levels as they are, and darkness is judged by level. */
export const scaleTo = ({ width, height }) =>
  `scale=${width}:${height}:flags=bilinear:out_range=tv,setsar=1,format=yuv420p`

/** Output options that keep each frame's own time, adding and dropping none. */
export const keepTiming = () =>
  args`${renamedOptions().frameRateMode} passthrough -enc_time_base 1:1000`
const flvTo = (pipe) =>
  args`-flush_packets 1 -flvflags no_duration_filesize+no_metadata -f flv ${`pipe:${pipe}`}`

const rateOf = (quality, plan) => Math.min(plan.fps, MOST_FPS[quality])

/**
 * While nobody watches SD, it gets only enough frames to give the next viewer a fresh picture, which spares most of its
 * encoding.
 */
const restFilter = (plan, resting) =>
  `framestep=${Math.ceil(rateOf('SD', plan) / RESTING_FPS)}:enable=${+resting}`
export const restCommand = (resting) => `Cframestep -1 enable ${+resting}\n`

export function encodeTo(pipe, quality, plan) {
  const { width, height } = plan[quality]
  const large = width * height > 1280 * 720
  const fps = rateOf(quality, plan)
  // SD counts frames between keyframes, so that at rest they don't use up the bits of its few frames.
  const [preset, rate, keyDue] =
    quality === 'SD'
      ? [
          'superfast',
          '500k',
          `gte(n,prev_forced_n+${fps})+gte(t,prev_forced_t+4)`
        ]
      : [
          large ? 'ultrafast' : 'superfast',
          large ? '3000k' : '2000k',
          'gte(t,prev_forced_t+2)'
        ]
  return args`${keepTiming()} -c:v libx264 -preset ${preset} -tune zerolatency -coder cabac
    -threads ${large ? 2 : 1} -crf 25 -maxrate ${rate} -bufsize ${rate} -x264-params ${`scenecut=0:fps=${fps}`}
    -force_key_frames ${`expr:if(isnan(prev_forced_t),1,${keyDue})`} ${flvTo(pipe)}`
}

/**
 * Each further thread holds a decoded frame back. A second is still worth it for full HD that is passed through,
 * which then leaves without waiting for the decoder.
 */
function decodingThreads({ original: { width, height }, copy, fps }) {
  if (width * height > 1920 * 1088) return 3
  return copy && width * height > 1280 * 720 && fps >= 15 ? 2 : 1
}

/** One ffmpeg decodes once and writes HD, SD, raw frames and sound to descriptors 3 to 6. */
export function captureArguments(source, plan, { look, resting, sound }) {
  const picture = `[0:${source.video.index}]`
  const small = `${atMost(MOST_FPS.SD)},${scaleTo(plan.frames)},split[a][b];[a]${atMost(MOST_FPS.frames)}[frames];
    [b]${restFilter(plan, resting)},${scaleTo(plan.SD)},${lookFilters(look)}[sd]`
  const graph = plan.copy
    ? `${picture}${small}`
    : `${picture}${atMost(MOST_FPS.HD)},${scaleTo(plan.HD)},split[c][d];[c]${lookFilters(look)}[hd];[d]${small}`
  const hd = plan.copy
    ? args`-map ${`0:${source.video.index}`} -c:v copy ${flvTo(3)}`
    : args`-map [hd] ${encodeTo(3, 'HD', plan)}`
  // A file's sound loops on its own: when its length differs from the picture's, one loop for both races or stalls.
  const soundApart = sound && source.kind === 'file'
  // From version 7, ffmpeg reads one typed command in each period of its statistics. Filters that it set up anew for a
  // change of size would forget those commands.
  return args`-nostats -stats_period 0.1 -reinit_filter:v 0 -threads ${decodingThreads(plan)} ${liveInput(source)}
    ${soundApart ? liveInput(source) : []} -filter_complex_threads 1 -filter_complex ${graph}
    ${hd}
    -map [sd] ${encodeTo(4, 'SD', plan)}
    -map [frames] ${keepTiming()} -threads 1 -flush_packets 1 -f rawvideo pipe:5
    ${sound ? args`-map ${`${soundApart ? 1 : 0}:${source.audio.index}`} ${PCM_OUTPUT} pipe:6` : []}`
}
