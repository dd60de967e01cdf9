import { execFile } from 'node:child_process'
import { statSync } from 'node:fs'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { args, ffmpegPath } from '../../camera/media/ffmpeg.js'
import { clipOf } from '../../server/events/testing.js'
import { until } from '../../server/testing.js'

/** Decodes an event's clip to its end, and gives its seconds. Any damage throws. */
export async function playClip(home, user, id) {
  const path = join(home.folder, `${id}.mp4`)
  await writeFile(path, await clipOf(user, id))
  const decode = args`-v error -xerror -i ${path} -progress - -f null -`
  const { stdout } = await promisify(execFile)(ffmpegPath(), decode)
  return [...stdout.matchAll(/out_time_us=(\d+)/g)].at(-1)[1] / 1e6
}

/** The names of the files in an agent's spool that hold something. */
export async function spooled({ data }) {
  const names = await readdir(data, { recursive: true })
  const holdsBytes = (name) =>
    statSync(join(data, name), { throwIfNoEntry: false })?.size
  return names.filter(
    (name) => /\.(notes|recording)$/.test(name) && holdsBytes(name)
  )
}

/** Waits until the user's events pass `check`, and gives them, newest first. */
export const eventsWhen = (user, check) =>
  until(
    async () => {
      const events = await user.ok.get('/events')
      return check(events) && events
    },
    { every: 100, what: check }
  )

export const allReady = (events) =>
  events.length > 0 && events.every(({ clipStatus }) => clipStatus === 'ready')
