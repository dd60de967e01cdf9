import { X509Certificate } from 'node:crypto'
import { notFound } from '../http/errors.js'
import { PUBLIC_PAGE } from '../http/route.js'

const appPath = (invitation) =>
  invitation ? `/app/join?${new URLSearchParams({ invitation })}` : '/app/'

const page = (fingerprint, invitation) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Set up this phone</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: #f3f4f6; color: #262626 }
  main { max-width: 30rem; margin: auto; padding: 16px }
  h1 { font-size: 20px } h2 { font-size: 16px; margin-top: 32px }
  a { display: block; padding: 12px; border-radius: 4px; background: #475569; color: #fff; font-weight: bold; text-align: center; text-decoration: none }
  code { font-size: 14px; overflow-wrap: anywhere }
  @media (prefers-color-scheme: dark) { body { background: #000; color: #dbdbdb } a { background: #94a3b8; color: #0f172a } }
</style>
<main>
  <h1>Set up this phone</h1>
  <p>Your home's server has its own certificate. Install it once, and this phone can tell your server from an impostor.</p>
  <h2>1. Get the certificate</h2>
  <a href="/authority.crt">Download the certificate</a>
  <h2>2. Trust it</h2>
  <p><b>iPhone:</b> open Settings, Profile Downloaded, Install. Then switch it on under General, About, Certificate Trust Settings.</p>
  <p><b>Android:</b> search Settings for “CA certificate”, and choose the downloaded file.</p>
  <p><b>Computer:</b> search the browser's settings for “certificates”, and import the file as an authority that identifies websites.</p>
  <p>The phone shows its SHA-256 fingerprint under the certificate's details. Go on only if it is the one that the server printed${invitation ? '; whoever invited you can tell you' : ''}:</p>
  <code>${fingerprint}</code>
  <h2>3. ${invitation ? 'Choose your password' : 'Sign in'}</h2>
  <a href="${appPath(invitation)}">Open Smart Camera</a>
</main>
</html>`

export const fingerprintOf = (pem) => new X509Certificate(pem).fingerprint256

/** The page that the printed QR code and an invitation's link lead to. */
export function addWelcomePage(app, { tls }) {
  const root = tls && !tls.hasOperatorCertificate && tls.root

  app.get('/welcome', PUBLIC_PAGE, ({ query: { invitation } }, reply) =>
    root
      ? reply
          .type('text/html; charset=utf-8')
          .send(page(fingerprintOf(root), invitation))
      : reply.redirect(appPath(invitation))
  )

  app.get('/authority.crt', PUBLIC_PAGE, (_request, reply) => {
    if (!root) throw notFound('certificate')
    return reply.type('application/x-x509-ca-cert').send(root)
  })
}
