import { X509Certificate } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { UserError } from '#protocol'

const PEM = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g

const isRoot = (certificate) => certificate.verify(certificate.publicKey)

/** The root certificate in a file, as PEM. A camera could verify nothing with any other. */
export async function readAuthority(path) {
  const roots = await readFile(path)
    .then((bytes) =>
      (bytes.toString().match(PEM) ?? [bytes])
        .map((each) => new X509Certificate(each))
        .filter(isRoot)
    )
    .catch(({ code }) => {
      throw new UserError(
        `Cannot read a certificate from ${path} (${code}). Give --authority a PEM file.`
      )
    })
  if (roots.length !== 1)
    throw new UserError(
      `${path} holds ${roots.length} root certificates. Give --authority the one that your proxy's chain ends in.`
    )
  return roots[0].toString()
}
