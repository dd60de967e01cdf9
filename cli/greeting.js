import { isLoopback } from '#protocol'
import { fingerprintOf } from '../server/tls/welcome.js'

/** What the operator needs once the server is up: its address and, for phones, a QR code. */
export async function greeting({ addresses: { url, all }, tls }) {
  const lines = [`Smart Camera is running. Open ${url}/app/`]
  if (isLoopback(new URL(url).hostname)) return lines

  const others = all.filter((address) => address !== url)
  if (others.length) lines.push(`It also answers at ${others.join(', ')}`)
  const { default: qrcode } = await import('qrcode')
  lines.push(
    `On each phone, scan this code or open ${url}/welcome`,
    await qrcode.toString(`${url}/welcome`, { type: 'terminal', small: true })
  )
  if (tls && !tls.hasOperatorCertificate)
    lines.push(
      "The browser warns you once, until the phone has this server's certificate. Its SHA-256 fingerprint:",
      fingerprintOf(tls.root)
    )
  return lines
}
