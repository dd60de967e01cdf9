import { spawn, spawnSync } from 'node:child_process'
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

// What ffmpeg says after it has named a fault.
const CHATTER =
  /Last message repeated|Could not write header|Error (initializing output|sending frames|opening input file )|Task finished with|Terminating thread|Nothing was written|All tee outputs/

/** ffmpeg's last complaint, without any address that it quotes, since that may hold a password. */
export function lastComplaint(errors) {
  const line =
    errors
      .split(/[\r\n]+/)
      .findLast((text) => text.trim() && !CHATTER.test(text)) ?? ''
  return line
    .replace(/\S*:\/\/\S*|^\[.*? @ \w+\]|^pipe:\d*/g, '')
    .replace(/^[\s:]+|\.$/g, '')
}

const REMEDIES = {
  ENOENT: 'Install ffmpeg, or set FFMPEG_PATH to where it is',
  EACCES: 'This user may not run it'
}

const cannotRun = (program, { code }) =>
  new UserError(
    `Cannot run ${program}. ${REMEDIES[code] ?? `The system refused to start it (${code})`}.`
  )

const versions = new Map()

/** What differs between versions of ffmpeg, by that of its libavformat. */
export function ffmpegTraits() {
  const path = ffmpegPath()
  if (!versions.has(path)) {
    const { error, status, signal, stdout, stderr } = spawnSync(
      path,
      ['-version'],
      {
        encoding: 'utf8'
      }
    )
    if (error) throw cannotRun(path, error)
    if (status !== 0)
      throw new UserError(
        `${path} is installed, but does not work: ${lastComplaint(stderr) || `it ended with ${signal ?? `code ${status}`}`}.`
      )
    const [, major, minor] = /libavformat\s+(\d+)\.\s*(\d+)/.exec(stdout) ?? []
    versions.set(path, major * 1000 + Number(minor))
  }
  const version = versions.get(path)
  return {
    scriptOptions: !(version < 59_016),
    frameRateMode: version < 59_027 ? '-vsync' : '-fps_mode'
  }
}

/** Throws, with the remedy, unless ffmpeg runs. */
export const checkFfmpeg = () => void ffmpegTraits()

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
 * Starts a program that ends with this process. One that is `fed` on its standard input does so by itself.
 * `pipes` counts further outputs, from descriptor 3 on.
 * `ended` never rejects. It gives the exit `code`, the last `errors`, and a `failure` if the program could not start,
 * was aborted, timed out or crashed.
 */
export function startProgram(
  program,
  list,
  { fed, pipes = 0, timeout, signal } = {}
) {
  signal?.throwIfAborted()
  const child = spawn(program, list, { stdio: Array(3 + pipes).fill('pipe') })
  let errors = ''
  let failure
  let stopped = false
  child.on('error', (error) => (failure ??= cannotRun(program, error)))
  // Without spare file descriptors, there are no pipes either.
  if (!child.stdio) throw cannotRun(program, { code: 'EMFILE' })
  if (!fed) tieToThisProcess(child)

  function stop(why) {
    if (why instanceof Error) failure ??= why
    stopped = true
    child.kill('SIGKILL')
    return ended
  }
  const abort = () => stop(signal.reason)
  signal?.addEventListener('abort', abort)
  const timer =
    timeout &&
    setTimeout(() => stop(new Error(`${basename(program)} timed out`)), timeout)
  child.stderr.on(
    'data',
    (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARACTERS))
  )
  // A pipe breaks only when the program has gone, which `ended` reports.
  for (const pipe of child.stdio) pipe.on('error', () => pipe.destroy())
  const ended = new Promise((resolve) =>
    child.on('close', (code, killedBy) => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', abort)
      if (killedBy && !stopped)
        failure ??= new Error(`${basename(program)} was ended by ${killedBy}`)
      resolve({ code, errors: errors.trim(), failure })
    })
  )
  const { stdin, stdout, stderr } = child
  return { stdin, stdout, stderr, pipes: child.stdio.slice(3), ended, stop }
}

export const startFfmpeg = (
  list,
  { program = ffmpegPath(), ...options } = {}
) => startProgram(program, ['-hide_banner', '-v', 'error', ...list], options)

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
  if (code !== 0) throw new Error(errors || `ffmpeg ended with code ${code}`)
  return output
}
