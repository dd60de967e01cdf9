import { isLoopback } from '#protocol'
import { DEFAULTS } from '../../server/config.js'
import {
  addStoreOptions,
  listenPort,
  logLevel,
  option,
  s3,
  webRoot
} from '../options.js'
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

async function serve(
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

export default (program) =>
  addStoreOptions(
    program.command('serve').description('run the server and the browser app')
  )
    .addOption(listenPort())
    .addOption(
      option(
        '--host <address>',
        'address to listen on; 0.0.0.0 serves the whole home, over TLS',
        { parse: host, fallback: DEFAULTS.host }
      )
    )
    .addOption(
      option(
        '--camera <source>',
        'add a camera on a device, RTSP URL or file, which the server then keeps; repeat for more',
        { parse: many }
      )
    )
    .addOption(
      option(
        '--discovery <on|off>',
        'whether to ask the network for IP cameras, to add one or to find one that has moved',
        { parse: oneOf(['on', 'off']), fallback: 'on' }
      )
    )
    .addOption(option('--practice', 'run a practice camera (loopback only)'))
    .addOption(
      option(
        '--url <url>',
        'the address that people open, when a proxy or a domain name leads here',
        { parse: origin }
      )
    )
    .addOption(
      option(
        '--trust-proxy <addresses>',
        'believe forwarded headers from these proxies (comma-separated)',
        { parse: proxies }
      )
    )
    .addOption(
      option(
        '--tls-cert <file>',
        "your own certificate chain, in place of the server's"
      )
    )
    .addOption(option('--tls-key <file>', 'its private key'))
    .addOption(
      option(
        '--talk-port <n>',
        'UDP port for talking (default: the same number as --port)',
        { parse: port }
      )
    )
    .addOption(
      option(
        '--smtp <url>',
        'send codes and alerts by mail: smtps://USER:PASSWORD@host',
        { parse: secretUrl('--smtp', ['smtps', 'smtp']) }
      )
    )
    .addOption(option('--mail-from <address>', 'the sender of that mail'))
    .addOption(
      option(
        '--sms-gateway <url>',
        'send codes to phone numbers by POSTing {"to","text"} here',
        { parse: secretUrl('--sms-gateway', ['https', 'http']) }
      )
    )
    .addOption(
      option(
        '--open-registration',
        'send codes to anyone, not just to the first account and invited people'
      )
    )
    .addOption(s3())
    .addOption(
      option(
        '--retention-days <n>',
        'how long events are kept from now on; a new home keeps them for 30',
        {
          parse: positive
        }
      )
    )
    .addOption(
      option(
        '--retention-gb <n>',
        'how much room clips may take from now on; a new home has 20, or half its disk',
        {
          parse: positive
        }
      )
    )
    .addOption(webRoot())
    .addOption(logLevel())
    .action(serve)
