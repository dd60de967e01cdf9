import { createHmac } from 'node:crypto'
import { mkdir, open, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/**
 * Makes the MP4 of an entry for upload. It has a name only while it is written, in a private
 * temporary folder, and the last one is kept open in case its upload must be repeated.
 */
export async function createClipFiles({ exportClip, secret, folder }) {
  const tag = createHmac('sha256', secret).update(folder).digest('hex')
  const scratch = join(tmpdir(), `smartcam-clip-${tag.slice(0, 16)}`)
  const clean = () => rm(scratch, { recursive: true, force: true })
  let last = null

  async function release() {
    const file = last?.file
    last = null
    await file?.close()
  }

  await clean()
  return {
    release,

    async make(entry) {
      const facts = { ...entry.facts }
      if (last?.entry === entry && last.facts.version === facts.version)
        return last
      await release()
      await entry.sync()
      const path = join(scratch, 'clip.mp4')
      try {
        await mkdir(scratch, { mode: 0o700 })
        const durationMs = facts.leadMs + facts.durationMs
        await exportClip(entry.records(facts), { durationMs }, path)
        const file = await open(path)
        last = { entry, facts, file, size: (await file.stat()).size }
        return last
      } finally {
        await clean()
      }
    }
  }
}
