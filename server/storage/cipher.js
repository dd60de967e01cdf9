import { createCipheriv, createDecipheriv, hkdfSync } from 'node:crypto'
import { ObjectDamaged } from './errors.js'

// An object is a row of AES-256-GCM chunks, so any byte range can be read and verified alone.
// Its key comes from its name, which is never reused. The nonce holds the chunk's position
// and whether it is the last, so chunks cannot be swapped, moved or cut off unnoticed.
const CHUNK = 64 * 1024
const TAG = 16
const SEALED_CHUNK = CHUNK + TAG

const chunkCount = (size) => Math.ceil(size / CHUNK)

export const sealedSize = (size) => size + chunkCount(size) * TAG

const objectKey = (key, name) =>
  Buffer.from(hkdfSync('sha256', key, name, 'stored object 1', 32))

function nonce(index, size) {
  const bytes = Buffer.alloc(12)
  bytes.writeUInt32BE(index)
  bytes[11] = index === chunkCount(size) - 1 ? 1 : 0
  return bytes
}

/** Regroups a byte stream into chunks of `length`; the last may be shorter. */
async function* inChunks(source, length) {
  let held = []
  let heldBytes = 0
  for await (let bytes of source) {
    while (heldBytes + bytes.length >= length) {
      const taken = length - heldBytes
      yield Buffer.concat([...held, bytes.subarray(0, taken)])
      bytes = bytes.subarray(taken)
      held = []
      heldBytes = 0
    }
    held.push(bytes)
    heldBytes += bytes.length
  }
  if (heldBytes) yield Buffer.concat(held)
}

/** Encrypts `source`. Unless it holds exactly `size` bytes, this throws before the last chunk. */
export async function* seal(key, { name, size }, source) {
  const secret = objectKey(key, name)
  let index = 0
  let last
  for await (const chunk of inChunks(source, CHUNK)) {
    if (chunk.length !== Math.min(CHUNK, size - index * CHUNK))
      throw new Error(`The upload does not hold the ${size} bytes it announced`)
    const cipher = createCipheriv('aes-256-gcm', secret, nonce(index++, size))
    const sealed = Buffer.concat([
      cipher.update(chunk),
      cipher.final(),
      cipher.getAuthTag()
    ])
    if (index === chunkCount(size)) last = sealed
    else yield sealed
  }
  if (!last) throw new Error(`The upload ended before its ${size} bytes`)
  yield last
}

/** The stored bytes that cover plain bytes `start` to `end`, both inclusive. */
export const sealedRange = (size, { start, end }) => ({
  start: Math.floor(start / CHUNK) * SEALED_CHUNK,
  end: Math.min(chunkCount(end + 1) * SEALED_CHUNK, sealedSize(size)) - 1
})

function openChunk(secret, iv, sealed) {
  const decipher = createDecipheriv('aes-256-gcm', secret, iv, {
    authTagLength: TAG
  })
  try {
    const plain = decipher
      .setAuthTag(sealed.subarray(-TAG))
      .update(sealed.subarray(0, -TAG))
    decipher.final()
    return plain
  } catch {
    return null
  }
}

/** Decrypts the bytes of `sealedRange`, yielding only what has been verified. */
export async function* unseal(key, { name, size }, { start, end }, source) {
  const secret = objectKey(key, name)
  let index = Math.floor(start / CHUNK)
  for await (const chunk of inChunks(source, SEALED_CHUNK)) {
    const offset = index * CHUNK
    const plain = openChunk(secret, nonce(index++, size), chunk)
    if (!plain)
      throw new ObjectDamaged(`Stored object ${name} is cut off or changed`)
    yield plain.subarray(Math.max(0, start - offset), end + 1 - offset)
  }
  if (index * CHUNK <= end)
    throw new ObjectDamaged(`Stored object ${name} is cut off`)
}
