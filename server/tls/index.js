import { createSecureContext } from 'node:tls'
import { SERVER_NAME, UserError, isLoopback } from '#protocol'
import { openAuthority } from './authority.js'
import { currentNames, hostOf, isWithin } from './names.js'
import { readOperatorPair } from './operator.js'

const CHECK_MS = 2000
const RENEW_MS = 30 * 86_400_000

/**
 * The server's certificates, or null for plain HTTP on loopback. Its own is renewed
 * monthly and whenever an address changes; the operator's is read again when it changes.
 */
export async function openTls(home) {
  const { config, log } = home
  const hasOperatorCertificate = Boolean(config.tlsCert || config.tlsKey)
  if (!hasOperatorCertificate && isLoopback(config.host)) return null
  const authority = await openAuthority(home)
  const { issueServerCertificate } = await import('./certificates.js')
  if (
    !hasOperatorCertificate &&
    config.url &&
    !config.trustProxy.length &&
    !isWithin(authority.limits, hostOf(config.url))
  )
    throw new UserError(
      `The server's own authority was made before it had the name ${hostOf(config.url)}, and cannot vouch for it. Give a certificate with --tls-cert and --tls-key, or leave --url out.`
    )

  let own
  async function currentPair(known) {
    const names = currentNames(home).filter((name) =>
      isWithin(authority.limits, name)
    )
    if (
      own?.names !== names.join() ||
      Math.abs(Date.now() - own.issuedAt) > RENEW_MS
    ) {
      const pair = await issueServerCertificate(authority, names)
      own = {
        pair,
        context: createSecureContext(pair),
        names: names.join(),
        issuedAt: Date.now()
      }
    }
    return hasOperatorCertificate ? readOperatorPair(config, known) : own.pair
  }
  let shown = await currentPair()

  return {
    root: authority.root,
    hasOperatorCertificate,
    options: {
      ...shown,
      // Cameras ask for this name, so they are not affected by the operator's certificate.
      SNICallback: (name, done) =>
        done(null, name === SERVER_NAME ? own.context : undefined)
    },
    /** Returns the function that stops it. */
    keepFresh(server) {
      let lastWarning
      const timer = setInterval(async () => {
        try {
          const pair = await currentPair(shown)
          if (pair.cert !== shown.cert) server.setSecureContext((shown = pair))
        } catch ({ message }) {
          if (message !== lastWarning) log.warn((lastWarning = message))
        }
      }, CHECK_MS).unref()
      return () => clearInterval(timer)
    }
  }
}
