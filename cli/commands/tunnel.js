import { writeFile } from 'node:fs/promises'
import { createInterface } from 'node:readline/promises'
import { InvalidArgumentError } from 'commander'
import { DisplayName, UserError } from '#protocol'
import { host, path, port } from '../values.js'

const ENDPOINT = "your home's address on the internet, as a name or a number"

function phoneName(text) {
  const { data, error } = DisplayName.safeParse(text.normalize())
  if (error) throw new InvalidArgumentError(error.issues[0].message)
  return data
}

// Only an outside service could tell it, and the product asks none.
async function askForEndpoint() {
  if (!process.stdin.isTTY)
    throw new UserError(
      `The first time, give ${ENDPOINT}: --endpoint home.example.com. Your router's status page shows the number.`
    )
  const terminal = createInterface(process.stdin, process.stderr)
  const typed = await terminal
    .question(`Type ${ENDPOINT} (your router's status page shows the number): `)
    .finally(() => terminal.close())
  try {
    return host(typed)
  } catch {
    throw new UserError('Give the address alone, such as home.example.com.')
  }
}

async function add(name, { endpoint, udpPort, out }) {
  const { addPhone, loadTunnel } = await import('../tunnel/index.js')
  const { hasSystemd, INTERFACE } = await import('../tunnel/wireguard.js')
  const { default: qrcode } = await import('qrcode')
  const tunnel = await loadTunnel()
  if (!tunnel) endpoint ??= await askForEndpoint()
  const added = await addPhone(tunnel, name, { endpoint, port: udpPort })
  console.log(
    await qrcode.toString(added.settings, { type: 'terminal', small: true })
  )
  console.log(`1. On ${name}, open the WireGuard app, choose Add, and scan this code. It is shown only once.
2. In your router, forward UDP port ${added.port} to ${added.homeAddress}, and nothing else.
3. Away from home, switch the tunnel on and open Smart Camera at its usual address, with ${added.homeAddress}.`)
  if (!hasSystemd())
    console.log(
      `This system has no systemd, so have it run "wg-quick up ${INTERFACE}" when it starts.`
    )
  if (out)
    await writeFile(out, added.settings, { mode: 0o600, flag: 'wx' }).catch(
      ({ code }) => {
        throw new UserError(
          `The code above works, but ${out} could not be made (${code}).`
        )
      }
    )
}

async function list() {
  const { listPhones, loadTunnel } = await import('../tunnel/index.js')
  const phones = listPhones(await loadTunnel())
  if (!phones.length)
    console.log(
      'No phone has the tunnel. Add one with smartcam tunnel add NAME.'
    )
  for (const { name, address, lastContact } of phones)
    console.log(
      `${address}\t${name}\t${lastContact ? `last connected ${new Date(lastContact).toLocaleString()}` : 'not connected since the tunnel started'}`
    )
}

async function remove(name) {
  const { loadTunnel, removePhone } = await import('../tunnel/index.js')
  const tunnel = await loadTunnel()
  const left = await removePhone(tunnel, name)
  console.log(`${name} can no longer use the tunnel.`)
  if (!left)
    console.log(
      `It was the last phone, so the tunnel is gone. Your router can stop forwarding UDP port ${tunnel.port}.`
    )
}

export function tunnel(program) {
  const commands = program
    .command('tunnel')
    .description(
      'let phones reach this server from outside, through WireGuard; needs root'
    )
  commands
    .command('add')
    .description("set the tunnel up if need be, and show a phone's QR code")
    .argument('<name>', 'what to call the phone', phoneName)
    .option('--endpoint <host>', `${ENDPOINT}; asked for the first time`, host)
    .option(
      '--udp-port <n>',
      'the port to forward (default: the first free one from 51820)',
      port
    )
    .option(
      '--out <file>',
      'also write the settings to a new file, for a computer',
      path
    )
    .action(add)
  commands
    .command('list')
    .description('list the phones that have the tunnel')
    .action(list)
  commands
    .command('remove')
    .description('shut a phone out at once; the tunnel goes with the last one')
    .argument('<name>', 'its name, from smartcam tunnel list', phoneName)
    .action(remove)
}
