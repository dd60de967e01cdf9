import { X509Certificate, createPrivateKey } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { createSecureContext } from 'node:tls'
import { isDeepStrictEqual } from 'node:util'
import { UserError } from '#protocol'

const read = (path, flag) =>
  readFile(path, 'utf8').catch(({ code }) => {
    throw new UserError(
      `Cannot read ${path} (${code}). Give ${flag} a file that this user can read.`
    )
  })

function orRefuse(message, parse) {
  try {
    return parse()
  } catch {
    throw new UserError(message)
  }
}

/** The operator's `{cert, key}`. They are checked unless they are the `known` ones. */
export async function readOperatorPair({ tlsCert, tlsKey }, known) {
  if (!tlsCert || !tlsKey)
    throw new UserError(
      '--tls-cert and --tls-key go together. Give both, or neither.'
    )
  const pair = {
    cert: await read(tlsCert, '--tls-cert'),
    key: await read(tlsKey, '--tls-key')
  }
  if (isDeepStrictEqual(pair, known)) return pair

  // A TLS context alone accepts an empty file, and a key of another type than the certificate's.
  const certificate = orRefuse(
    `${tlsCert} holds no certificate. Give --tls-cert a PEM file.`,
    () => new X509Certificate(pair.cert)
  )
  const key = orRefuse(
    `${tlsKey} holds no private key. Give --tls-key a PEM file with no passphrase.`,
    () => createPrivateKey(pair.key)
  )
  if (!certificate.checkPrivateKey(key))
    throw new UserError(
      `The key in ${tlsKey} does not belong to the first certificate in ${tlsCert}. Give a matching pair, with the server's certificate first.`
    )
  orRefuse(
    `The chain in ${tlsCert} is damaged, or its keys are too weak. Get the certificate again.`,
    () => createSecureContext(pair)
  )
  return pair
}
