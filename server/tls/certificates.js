import { KeyObject, createPrivateKey, webcrypto } from 'node:crypto'
import { isIP } from 'node:net'
import { AsnConvert } from '@peculiar/asn1-schema'
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  NameConstraints,
  id_ce_nameConstraints
} from '@peculiar/asn1-x509'
import * as x509 from '@peculiar/x509'
import { SERVER_NAME } from '#protocol'

const DAY_MS = 86_400_000
const AUTHORITY_DAYS = 30 * 365
const SERVER_DAYS = 90
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const { keyCertSign, cRLSign, digitalSignature } = x509.KeyUsageFlags

const exportKey = (key) =>
  KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' })
const importKey = (pem) =>
  webcrypto.subtle.importKey(
    'pkcs8',
    createPrivateKey(pem).export({ type: 'pkcs8', format: 'der' }),
    ALGORITHM,
    false,
    ['sign']
  )

async function issue({ subject, issuer, days, extensions }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify'
  ])
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    // A day's allowance for phones whose clock is behind.
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + days * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(
        issuer?.certificate.publicKey ?? keys.publicKey
      )
    ]
  })
  return { certificate, key: keys.privateKey }
}

const authorityExtensions = (depth) => [
  new x509.BasicConstraintsExtension(true, depth, true),
  new x509.KeyUsagesExtension(keyCertSign | cRLSign, true)
]
const forServers = () =>
  new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth])

function nameConstraints({ domains, ranges }) {
  const names = [
    ...domains.map((dNSName) => ({ dNSName })),
    ...ranges.map((iPAddress) => ({ iPAddress }))
  ]
  const permittedSubtrees = new GeneralSubtrees(
    names.map((name) => new GeneralSubtree({ base: new GeneralName(name) }))
  )
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees }))
  )
}

/**
 * A root for phones to trust, and an intermediate that can vouch only for `limits`.
 * The root's key is dropped here, so a stolen server cannot pose as any other site.
 */
export async function createAuthority(label, limits) {
  const root = await issue({
    subject: `CN=Smart Camera home ${label}`,
    days: AUTHORITY_DAYS,
    extensions: authorityExtensions(1)
  })
  const issuer = await issue({
    subject: `CN=Smart Camera server ${label}`,
    issuer: root,
    days: AUTHORITY_DAYS,
    extensions: [
      ...authorityExtensions(0),
      forServers(),
      nameConstraints(limits)
    ]
  })
  return {
    root: `${root.certificate.toString('pem')}\n`,
    issuer: issuer.certificate.toString('pem'),
    key: exportKey(issuer.key),
    limits
  }
}

/** `{cert, key}` for a TLS server that goes by `names`. */
export async function issueServerCertificate(authority, names) {
  const { certificate, key } = await issue({
    subject: `CN=${SERVER_NAME}`,
    issuer: {
      certificate: new x509.X509Certificate(authority.issuer),
      key: await importKey(authority.key)
    },
    days: SERVER_DAYS,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(digitalSignature, true),
      forServers(),
      new x509.SubjectAlternativeNameExtension(
        names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }))
      )
    ]
  })
  return {
    cert: `${certificate.toString('pem')}\n${authority.issuer}\n`,
    key: exportKey(key)
  }
}
