import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { open } from 'node:fs/promises'

// A record is its length, a random nonce, the AES-256-GCM tag and the encrypted bytes.
const NONCE_AT = 4
const TAG_AT = NONCE_AT + 12
export const SEAL_BYTES = TAG_AT + 16

function sealRecord(key, record) {
  const head = Buffer.alloc(SEAL_BYTES)
  const nonce = randomBytes(TAG_AT - NONCE_AT)
  const cipher = createCipheriv('aes-256-gcm', key, nonce)
  const body = cipher.update(record)
  cipher.final()
  head.writeUInt32BE(body.length)
  nonce.copy(head, NONCE_AT)
  cipher.getAuthTag().copy(head, TAG_AT)
  return Buffer.concat([head, body])
}

function openRecord(key, sealed) {
  const nonce = sealed.subarray(NONCE_AT, TAG_AT)
  const decipher = createDecipheriv('aes-256-gcm', key, nonce)
  decipher.setAuthTag(sealed.subarray(TAG_AT, SEAL_BYTES))
  const record = decipher.update(sealed.subarray(SEAL_BYTES))
  try {
    decipher.final()
    return record
  } catch {
    return null
  }
}

/** The records from byte `start` up to byte `end` of a log, or up to the first that a crash has torn. */
export async function* readLog(path, key, { start = 0, end = Infinity } = {}) {
  if (start >= end) return
  let held = Buffer.alloc(0)
  const chunks = createReadStream(path, {
    start,
    end: end - 1,
    highWaterMark: 2 ** 18
  })
  for await (const chunk of chunks) {
    held = Buffer.concat([held, chunk])
    while (
      held.length >= SEAL_BYTES &&
      held.length >= SEAL_BYTES + held.readUInt32BE()
    ) {
      const length = SEAL_BYTES + held.readUInt32BE()
      const record = openRecord(key, held.subarray(0, length))
      if (!record) return
      yield record
      held = held.subarray(length)
    }
  }
}

/**
 * An encrypted file that only grows. Nothing here blocks or throws: after the first
 * failure the log takes no more, and `onError` hears of it.
 */
export class SealedLog {
  /** Its size once the appended records are written. */
  bytes = 0
  #key
  #onError
  #file
  #work
  #failed = false
  #batch = []

  constructor(path, key, onError) {
    this.#key = key
    this.#onError = onError
    this.#queue(async () => (this.#file = await open(path, 'ax', 0o600)))
  }

  append(record) {
    if (this.#failed) return
    const sealed = sealRecord(this.#key, record)
    this.bytes += sealed.length
    if (this.#batch.push(sealed) > 1) return
    this.#queue(() =>
      this.#file.writeFile(Buffer.concat(this.#batch.splice(0)))
    )
  }

  /** Resolves when all that was appended can be read. */
  written() {
    return this.#work
  }

  /** Resolves when it would also survive a power cut. A slow card holds up no later write. */
  async sync() {
    await this.#work
    if (!this.#failed) await this.#file.datasync().catch(this.#fail)
  }

  async close(keepBytes = this.bytes) {
    this.bytes = keepBytes
    this.#queue(() => this.#file.truncate(keepBytes))
    await this.sync()
    await this.#file?.close().catch(this.#onError)
  }

  #queue(step) {
    this.#work = Promise.resolve(this.#work)
      .then(() => this.#failed || step())
      .catch(this.#fail)
  }

  #fail = (error) => {
    this.#failed = true
    this.#onError(error)
  }
}
