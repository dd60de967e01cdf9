import { isLoopback } from '#protocol'
import { DEFAULTS } from '../../server/config.js'
import { stopOnExit } from '../lifetime.js'
import { createLog } from '../log.js'
import {
  host,
  many,
  oneOf,
  origin,
  port,
  positive,
  proxies,
  secretUrl
} from '../values.js'

const GB = 1024 ** 3

/** Whether only this machine can reach the server, as far as the options tell. */
const isPrivate = ({ host, url, trustProxy }) =>
  isLoopback(host) && !url && !trustProxy

async function runServer(
  { camera: sources = [], discovery, retentionGb, ...options },
  command
) {
  if (options.practice && !isPrivate(options))
    command.error(
      'The practice camera runs only on loopback, with no proxy. Leave out --practice, or --host, --url and --trust-proxy.'
    )
  // `npm start` asks for this, so that a newcomer has a camera to try.
  options.practice ??=
    command.parent.getOptionValue('newcomer') &&
    isPrivate(options) &&
    !sources.length

  // Without ffmpeg, a camera would only fail and restart behind a running server.
  if (options.practice || sources.length)
    (await import('../../camera/media/ffmpeg.js')).checkFfmpeg()

  const { startServing } = await import('../serve.js')
  const lines = await startServing({
    ...options,
    sources,
    retentionBytes: retentionGb && Math.round(retentionGb * GB),
    discovery: discovery === 'on'
  })
  console.log(lines.join('\n'))
}

export const serve = (program) =>
  program
    .command('serve')
    .description('run the server and the browser app')
    .storeOptions()
    .portOption()
    .option(
      '--host <address>',
      'address to listen on; 0.0.0.0 serves the whole home, over TLS',
      host,
      DEFAULTS.host
    )
    .option(
      '--camera <source>',
      'add a camera on a device, RTSP URL or file, which the server then keeps; repeat for more',
      many
    )
    .option(
      '--discovery <on|off>',
      'whether to ask the network for IP cameras, to add one or to find one that has moved',
      oneOf(['on', 'off']),
      'on'
    )
    .option('--practice', 'run a practice camera (loopback only)')
    .option(
      '--url <url>',
      'the address that people open, when a proxy or a domain name leads here',
      origin
    )
    .option(
      '--trust-proxy <addresses>',
      'believe forwarded headers from these proxies (comma-separated)',
      proxies
    )
    .option(
      '--tls-cert <file>',
      "your own certificate chain, in place of the server's"
    )
    .option('--tls-key <file>', 'its private key')
    .option(
      '--talk-port <n>',
      'UDP port for talking (default: the same number as --port)',
      port
    )
    .option(
      '--smtp <url>',
      'send codes and alerts by mail: smtps://USER:PASSWORD@host',
      secretUrl('--smtp', ['smtps', 'smtp'])
    )
    .option('--mail-from <address>', 'the sender of that mail')
    .option(
      '--sms-gateway <url>',
      'send codes to phone numbers by POSTing {"to","text"} here',
      secretUrl('--sms-gateway', ['https', 'http'])
    )
    .option(
      '--open-registration',
      'send codes to anyone, not just to the first account and invited people'
    )
    .s3Option()
    .option(
      '--retention-days <n>',
      'how long events are kept from now on; a new home keeps them for 30',
      positive
    )
    .option(
      '--retention-gb <n>',
      'how much room clips may take from now on; a new home has 20, or half its disk',
      positive
    )
    .webRootOption()
    .logLevelOption()
    .action(runServer)

export const demo = (program) =>
  program
    .command('demo')
    .description(
      'run a stand-in on loopback, with cameras and events; nothing is kept'
    )
    .portOption()
    .webRootOption()
    .action(async (options) => {
      const { startDemo } = await import('../demo.js')
      const log = createLog('warn')
      const { url, code, stop } = await startDemo({ ...options, log })
      stopOnExit(stop)
      console.log(`The demo is running. Open ${url}/app/`)
      console.log(
        `Register with any address and the code ${code}. The first account owns the cameras; later ones join as family.`
      )
    })
