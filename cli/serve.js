import { isLoopback } from '#protocol'
import { converter } from '../camera/media/converter.js'
import { startServer } from '../server/index.js'
import { fingerprintOf } from '../server/tls/welcome.js'
import { agentsFolder, createAgents } from './agents.js'
import { runIpCameras } from './ipCameras.js'
import { stopOnExit } from './lifetime.js'
import { createLog } from './log.js'
import { startPractice } from './practice.js'
import { adoptFormerSources, saveSources } from './sources.js'

/** What the operator needs once the server is up: its address and, for phones, a QR code. */
async function addressLines({ addresses: { url, all }, tls }) {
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

/** Runs the server and its own cameras until the process ends. Returns the lines for the operator. */
export async function startServing({ sources, logLevel, ...options }) {
  const server = await startServer({
    ...options,
    converter,
    log: createLog(logLevel)
  })
  const { parts } = server
  const agents = createAgents({ folder: agentsFolder(parts), log: parts.log })
  const ipCameras = runIpCameras(parts, agents)
  const running = [ipCameras]
  const lines = await addressLines(parts)
  stopOnExit(async () => {
    await Promise.all(running.map((part) => part.stop()))
    await agents.close()
    await server.close()
  })

  await adoptFormerSources(parts)
  lines.push(...(await saveSources(parts, ipCameras, sources)))
  running.push(await startPractice(parts, agents))
  if (options.practice)
    lines.push('A practice camera is waiting. Choose Add in the app to try it.')
  return lines
}
