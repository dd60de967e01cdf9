import { X509Certificate, createPublicKey } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { Identity, UserError, isInTheClear } from '#protocol'

const REMEDY =
  'Copy it from the server again, or write a new one with "smartcam enroll".'
const UNREADABLE = {
  ENOENT: `does not exist. ${REMEDY}`,
  EISDIR: 'is a folder. Name the file that "smartcam enroll" wrote.',
  EACCES:
    'may not be read by this user. Make the user who runs the camera its owner.'
}

/** Reads the file that `smartcam enroll` wrote. No error quotes it, since it holds secrets. */
export async function readIdentity(path) {
  const refusal = (cause) => new UserError(`The identity file ${path} ${cause}`)
  const orDamaged = (cause, read) => {
    try {
      return read()
    } catch {
      throw refusal(`is damaged: ${cause}. ${REMEDY}`)
    }
  }

  const text = await readFile(path, 'utf8').catch(({ code }) => {
    throw refusal(UNREADABLE[code] ?? `cannot be read (${code}). ${REMEDY}`)
  })
  // trim() also drops the byte order mark that some editors add.
  const fields = orDamaged('it is not complete JSON', () =>
    JSON.parse(text.trim())
  )
  const { data: identity, error } = Identity.safeParse(fields)
  if (error) {
    const field = error.issues[0].path[0] ?? 'serial'
    throw refusal(`is damaged: "${field}" is missing or wrong. ${REMEDY}`)
  }
  // Otherwise the damage would show only when an update is refused.
  orDamaged('"firmwareKey" is not a key', () =>
    createPublicKey(identity.firmwareKey)
  )
  if (identity.authority !== null)
    orDamaged(
      '"authority" is not a certificate',
      () => new X509Certificate(identity.authority)
    )
  if (isInTheClear(identity.server))
    throw refusal(
      'names a plain http:// server on another machine. Enrol again with its https:// address.'
    )
  return identity
}
