import { execFileSync, spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { UserError } from '#protocol'

const KEPT_ERROR_CHARACTERS = 2000
const ONE_SHOT_LIMIT_MS = 10 * 60_000

export const ffmpegPath = () => process.env.FFMPEG_PATH || 'ffmpeg'

/** ffprobe ships beside ffmpeg. */
export function ffprobePath() {
  const sibling = join(
    dirname(ffmpegPath()),
    basename(ffmpegPath()).replace('ffmpeg', 'ffprobe')
  )
  return sibling !== ffmpegPath() && existsSync(sibling) ? sibling : 'ffprobe'
}

/** Builds an argument list. Literal text splits at white space; a value stays one argument and an array is spread. */
export const args = (texts, ...values) =>
  texts.flatMap((text, i) => [
    ...(text.match(/\S+/g) ?? []),
    ...[values[i] ?? []].flat().map(String)
  ])

const missing = (program) =>
  new UserError(
    `Cannot run ${program}. Install ffmpeg, or set FFMPEG_PATH to where it is.`
  )

const optionsByPath = new Map()

/** Options whose names changed in ffmpeg 5 (libavformat 59). */
export function renamedOptions() {
  const path = ffmpegPath()
  if (!optionsByPath.has(path)) {
    let version
    try {
      version = execFileSync(path, ['-version'], { encoding: 'utf8' })
    } catch {
      throw missing(path)
    }
    const [, major, minor] = /libavformat\s+(\d+)\.\s*(\d+)/.exec(version) ?? []
    optionsByPath.set(path, {
      rtspTimeout: major < 59 ? '-stimeout' : '-timeout',
      frameRateMode:
        major * 1000 + Number(minor) < 59_027 ? '-vsync' : '-fps_mode'
    })
  }
  return optionsByPath.get(path)
}

/** Throws, with the remedy, unless ffmpeg runs. */
export const checkFfmpeg = () => void renamedOptions()

/** An ffmpeg that waits on a frozen source never notices its closed pipes, so a shell watches our end for it. */
function tieToThisProcess(child) {
  if (process.platform === 'win32' || !child.pid) return
  const guard = spawn(
    '/bin/sh',
    ['-c', 'read line; kill -9 "$0"', String(child.pid)],
    {
      stdio: ['pipe', 'ignore', 'ignore']
    }
  )
  guard.on('error', () => child.kill('SIGKILL'))
  child.on('exit', () => guard.kill('SIGKILL'))
}

/**
 * Starts ffmpeg with `pipes` further outputs, from descriptor 3 on.
 * `ended` resolves with its exit code and last complaints, and never rejects.
 */
export function startFfmpeg(
  list,
  { program = ffmpegPath(), pipes = 0, timeout, signal } = {}
) {
  const child = spawn(program, ['-hide_banner', '-v', 'error', ...list], {
    stdio: Array(3 + pipes).fill('pipe'),
    killSignal: 'SIGKILL',
    signal
  })
  tieToThisProcess(child)
  const kill = () => child.kill('SIGKILL')
  const timer = timeout && setTimeout(kill, timeout)
  let errors = ''
  let failure
  child.stderr.on(
    'data',
    (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARACTERS))
  )
  // A pipe breaks only when ffmpeg has gone, which `ended` reports.
  for (const pipe of child.stdio) pipe.on('error', () => pipe.destroy())
  child.on('error', () => (failure = missing(program)))
  const ended = new Promise((resolve) =>
    child.on('close', (code) => {
      clearTimeout(timer)
      resolve({ code, errors: errors.trim(), failure })
    })
  )
  const stop = () => {
    kill()
    return ended
  }
  return {
    stdin: child.stdin,
    stdout: child.stdout,
    stderr: child.stderr,
    pipes: child.stdio.slice(3),
    ended,
    stop
  }
}

/** Runs ffmpeg to its end and returns what it printed. */
export async function runFfmpeg(
  list,
  { input, program, signal, timeout = ONE_SHOT_LIMIT_MS } = {}
) {
  const ffmpeg = startFfmpeg(list, { program, timeout, signal })
  ffmpeg.stdin.end(input)
  const [output, { code, errors, failure }] = await Promise.all([
    buffer(ffmpeg.stdout),
    ffmpeg.ended
  ])
  if (failure) throw failure
  if (code !== 0) throw new Error(errors || 'timed out')
  return output
}
