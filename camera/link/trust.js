import { X509Certificate } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import https from 'node:https'
import { isIP } from 'node:net'
import tls from 'node:tls'
import { SERVER_NAME } from '#protocol'
import { isLocalName } from './localNames.js'

const DATE_ERRORS = ['CERT_NOT_YET_VALID', 'CERT_HAS_EXPIRED']
const HANDSHAKE_MS = 4000
const MAX_CHAIN = 4

function chainOf(peer) {
  const chain = []
  for (
    let at = peer;
    at?.raw && chain.length < MAX_CHAIN;
    at = at.issuerCertificate
  ) {
    chain.push(new X509Certificate(at.raw))
    if (at.issuerCertificate === at) break
  }
  return chain
}

const signed = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey)

function leadsTo(root, [certificate, ...rest]) {
  if (signed(certificate, root)) return true
  return rest.length > 0 && signed(certificate, rest[0]) && leadsTo(root, rest)
}

// The fixed name outlives a change of address; the host's own serves a proxy in front.
const checkHomeName = (host, peer) =>
  tls.checkServerIdentity(SERVER_NAME, peer) &&
  tls.checkServerIdentity(host, peer)

/**
 * A camera learns the time from its server, so a wrong clock must not keep it
 * from connecting. When OpenSSL objects to the dates of a certificate from the
 * home's own authority, everything else is checked again here (its last error
 * hides the others), and expiry is judged by the last time that the server gave.
 */
function isTrusted(socket, { host, authority, lastKnownTime }) {
  if (socket.authorized) return true
  if (!authority || !DATE_ERRORS.includes(socket.authorizationError))
    return false
  const peer = socket.getPeerCertificate(true)
  const chain = chainOf(peer)
  return (
    leadsTo(new X509Certificate(authority), chain) &&
    !checkHomeName(host, peer) &&
    chain.every(({ validTo }) => Date.parse(validTo) > lastKnownTime())
  )
}

// Naming an authority makes Node drop its own, those of NODE_EXTRA_CA_CERTS included.
function trustStore(authority) {
  const extra = process.env.NODE_EXTRA_CA_CERTS
  const extras = extra && existsSync(extra) ? [readFileSync(extra)] : []
  return tls.createSecureContext({
    ca: [authority, ...tls.rootCertificates, ...extras]
  })
}

/**
 * An HTTPS agent that hands out a connection only once the server is verified,
 * against the home's `authority` (PEM) or the public ones. Trusting the authority
 * and not the certificate lets the server renew it.
 */
export function createVerifyingAgent({ authority, lastKnownTime }) {
  const secureContext = authority && trustStore(authority)
  const agent = new https.Agent({ keepAlive: true })
  // All are verified alike, so any call may use a connection that another has left open.
  agent.getName = ({ host, port }) => `${host}:${port}`
  agent.createConnection = ({ host, port, servername }, done) => {
    // Asked by this name, the server shows its own certificate and not the operator's.
    const atHome = authority && (isIP(host) || isLocalName(host))
    const socket = tls.connect({
      host,
      port,
      servername: atHome ? SERVER_NAME : servername,
      secureContext,
      checkServerIdentity: (_, peer) => checkHomeName(host, peer),
      rejectUnauthorized: false
    })
    const timer = setTimeout(
      () => socket.destroy(new Error('timed out')),
      HANDSHAKE_MS
    )
    const fail = (error) => {
      clearTimeout(timer)
      done(error)
    }
    socket.setNoDelay().once('error', fail)
    socket.once('secureConnect', () => {
      if (!isTrusted(socket, { host, authority, lastKnownTime }))
        return socket.destroy(
          new Error(
            `its certificate is not trusted (${socket.authorizationError})`
          )
        )
      clearTimeout(timer)
      done(null, socket.off('error', fail))
    })
  }
  return agent
}
