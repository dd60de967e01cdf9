import { existsSync } from 'node:fs'
import { rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { readLog, SealedLog } from './sealedLog.js'

/**
 * One event in the spool: `<id>.notes`, the changes to its `facts`, and `<id>.video`,
 * its recording. It is `open` while the event can still grow.
 */
export class Entry {
  facts = { durationMs: 0, version: 0 }
  /** What the server has confirmed in this run. A repeat is harmless, so it is not kept. */
  sent = { clipVersion: 0 }
  open = false
  clipLost = false
  #key
  #path
  #notes
  #video
  #closing
  #foundBytes = 0

  constructor({ folder, key }, id) {
    this.id = id
    this.#key = key
    this.#path = (kind) => join(folder, `${id}.${kind}`)
  }

  get videoBytes() {
    return this.clipLost ? 0 : (this.#video?.bytes ?? this.#foundBytes)
  }

  /** With a failing disk the facts live on in memory, so alerts still go out. */
  begin(facts, onError) {
    this.open = true
    this.#notes = new SealedLog(this.#path('notes'), this.#key, onError)
    this.#video = new SealedLog(this.#path('video'), this.#key, (error) => {
      this.clipLost = true
      onError(error)
    })
    this.note(facts)
  }

  /** Reads what an earlier run left. An event that it never ended ends where it was cut off. */
  async recover() {
    if (!existsSync(this.#path('notes'))) return
    for await (const note of readLog(this.#path('notes'), this.#key))
      Object.assign(this.facts, JSON.parse(note))
    const video = await stat(this.#path('video')).catch(() => null)
    this.#foundBytes = video?.size ?? 0
    this.clipLost = !this.#foundBytes
    const { goingOnMs, version } = this.facts
    if (goingOnMs == null) return
    Object.assign(this.facts, {
      durationMs: goingOnMs,
      version: version + 1,
      clipBytes: this.#foundBytes
    })
  }

  note(changes) {
    Object.assign(this.facts, changes)
    if (this.open) this.#notes.append(Buffer.from(JSON.stringify(changes)))
  }

  addVideo(record) {
    if (this.open && !this.clipLost) this.#video.append(record)
  }

  /** The recording as far as the clip of `facts` reaches; it can be read more than once. */
  records({ clipBytes }) {
    const read = () => readLog(this.#path('video'), this.#key, clipBytes)
    return { [Symbol.asyncIterator]: read }
  }

  sync() {
    return (
      this.#closing ?? Promise.all([this.#notes?.sync(), this.#video?.sync()])
    )
  }

  /** Lets go of what was recorded after the end in case the event resumed. */
  close() {
    this.open = false
    this.#closing ??= Promise.all([
      this.#notes?.close(),
      this.#video?.close(this.facts.clipBytes)
    ])
    return this.#closing
  }

  async dropClip() {
    this.clipLost = true
    await this.sync()
    await rm(this.#path('video'), { force: true })
  }

  async remove() {
    await this.close()
    // Without its notes a recording is swept at the next start, and never half reported.
    await rm(this.#path('notes'), { force: true })
    await rm(this.#path('video'), { force: true })
  }
}
