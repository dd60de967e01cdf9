import { existsSync } from 'node:fs'
import { rename, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { PACKET, rankOf, unpack } from '#protocol'
import { startEncoder } from './encoder.js'
import { readLog, SEAL_BYTES, SealedLog } from './sealedLog.js'

// Below the 1 MiB that many proxies take, unless one frame is larger.
const PIECE_BYTES = 768 * 2 ** 10
const START = { offset: 0, position: 0 }

/** `video` is a recording of release 0.1.0, and `draft` its conversion while that is unfinished. */
export const FILE_KINDS = ['notes', 'recording', 'video', 'draft']

/**
 * One event in the spool: `<id>.notes`, the changes to its `metadata`, and `<id>.recording`.
 * Its state is one of:
 * - `recording`: it goes on, and its video is released for sending as it is made;
 * - `paused`: it has ended. Video is still kept, and is released only if it resumes;
 * - `closed`: it can no longer grow;
 * - `removed`: delivered, refused or dropped.
 */
export class Entry {
  metadata = { durationMs: 0 }
  #state = 'closed'
  #releasedBytes = 0
  #videoLost = false
  /** Where the last piece began and ended, in the recording and in its file. */
  #marks = []
  #key
  #log
  #path
  #notes
  #video
  #closing

  constructor({ folder, key, log }, id) {
    this.id = id
    this.#key = key
    this.#log = log
    this.#path = (kind) => join(folder, `${id}.${kind}`)
  }

  get state() {
    return this.#state
  }

  get canGrow() {
    return this.#state === 'recording' || this.#state === 'paused'
  }

  get videoLost() {
    return this.#videoLost
  }

  /** How much of its file may be sent. */
  get releasedBytes() {
    return this.#releasedBytes
  }

  get diskBytes() {
    return this.#videoLost ? 0 : (this.#video?.bytes ?? this.#releasedBytes)
  }

  /** With a failing disk the metadata lives on in memory, so alerts still go out. */
  begin(metadata, onError) {
    this.#state = 'recording'
    this.#notes = new SealedLog(this.#path('notes'), this.#key, onError)
    this.#video = new SealedLog(this.#path('recording'), this.#key, (error) => {
      this.#videoLost = true
      onError(error)
    })
    this.note({ ...metadata, goingOnMs: 0 })
  }

  /** Reads what an earlier run left. An event that it never ended ends where it was cut off. */
  async recover() {
    if (!existsSync(this.#path('notes'))) return
    for await (const note of readLog(this.#path('notes'), this.#key))
      Object.assign(this.metadata, JSON.parse(note))
    // Only release 0.1.0 noted `pictured`, and the `version` of a whole clip.
    const { goingOnMs, clipBytes, pictured, version } = this.metadata
    const cutOff = goingOnMs != null
    if (cutOff)
      this.note({ durationMs: goingOnMs, version: version && version + 1 })
    this.metadata.thumbnailVersion ??= rankOf(pictured)

    const sizeOf = (kind) =>
      stat(this.#path(kind)).then(
        ({ size }) => size,
        () => 0
      )
    const size = (await sizeOf('recording')) || (await sizeOf('video'))
    const converted = version > 0 && existsSync(this.#path('recording'))
    this.#releasedBytes = cutOff || converted ? size : Math.min(size, clipBytes)
    this.#videoLost = !size
  }

  note(changes) {
    Object.assign(this.metadata, changes)
    if (this.canGrow) this.#notes.append(Buffer.from(JSON.stringify(changes)))
  }

  addVideo(record) {
    if (this.canGrow && !this.#videoLost) this.#video.append(record)
  }

  /** The event goes on, or has resumed. Releases its video so far. */
  goOn(goingOnMs) {
    if (!this.canGrow) return
    this.#state = 'recording'
    this.#releasedBytes = this.#video.bytes
    this.note({ goingOnMs })
    this.#sync()
  }

  pause(durationMs) {
    if (!this.canGrow) return
    this.#state = 'paused'
    this.#releasedBytes = this.#video.bytes
    this.note({ durationMs, clipBytes: this.#releasedBytes, goingOnMs: null })
    this.#sync()
  }

  /** Lets go of what was recorded after the end. */
  close() {
    if (this.#state === 'recording') this.#releasedBytes = this.#video.bytes
    if (this.canGrow) this.#state = 'closed'
    this.#closing ??= Promise.all([
      this.#notes?.close(),
      this.#video?.close(this.#releasedBytes)
    ])
    return this.#closing
  }

  async dropVideo() {
    this.#videoLost = true
    await this.#video?.written()
    for (const kind of FILE_KINDS.slice(1))
      await rm(this.#path(kind), { force: true })
  }

  async remove() {
    const closing = this.close()
    this.#state = 'removed'
    await closing
    // Without its notes a recording is swept at the next start, and never half reported.
    for (const kind of FILE_KINDS) await rm(this.#path(kind), { force: true })
  }

  /** The whole records from `offset` of the recording on, and whether they reach `releasedBytes`. */
  async readPiece(offset, releasedBytes) {
    await this.#video?.written()
    let mark = this.#marks.findLast((each) => each.offset <= offset) ?? START
    const range = { start: mark.position, end: releasedBytes }
    const records = []
    let first = mark
    let isLast = true
    for await (const record of readLog(
      this.#path('recording'),
      this.#key,
      range
    )) {
      if (
        records.length &&
        mark.offset + record.length - offset > PIECE_BYTES
      ) {
        isLast = false
        break
      }
      if (mark.offset >= offset) records.push(record)
      mark = {
        offset: mark.offset + record.length,
        position: mark.position + record.length + SEAL_BYTES
      }
      if (!records.length) first = mark
    }
    this.#marks = [first, mark]
    return { piece: Buffer.concat(records), isLast }
  }

  /** Release 0.1.0 kept live packets, with their sound as PCM. */
  async convertOldVideo() {
    const [old, draft] = [this.#path('video'), this.#path('draft')]
    if (!existsSync(old)) return
    if (!existsSync(this.#path('recording'))) {
      const packets = () =>
        readLog(old, this.#key, { end: this.#releasedBytes })
      let sound = false
      for await (const packet of packets())
        if ((sound = unpack(packet)?.kind === PACKET.sound)) break
      let failure
      await rm(draft, { force: true })
      const file = new SealedLog(draft, this.#key, (error) => (failure = error))
      const encoder = startEncoder((record) => file.append(record), {
        sound,
        log: this.#log
      })
      try {
        for await (const packet of packets()) {
          encoder.push(packet)
          await file.written()
        }
      } finally {
        await encoder.finish()
        await file.close()
      }
      if (failure) throw failure
      await rename(draft, this.#path('recording'))
      this.#releasedBytes = file.bytes
    }
    await rm(old)
  }

  #sync() {
    this.#notes.sync()
    this.#video.sync()
  }
}
