// The tunnel's wg-quick file, which is also its only record. A tunnel is
// `{endpoint, port, network, privateKey, phones: [{name, publicKey, address}]}`,
// where `network` is the first three numbers of its addresses.
import { createPrivateKey, createPublicKey, randomBytes } from 'node:crypto'
import { isIPv6 } from 'node:net'

const MARK =
  '# Written by smartcam tunnel, which replaces any change made here.'

// The fixed PKCS #8 header that comes before an X25519 key.
const X25519 = Buffer.from('302e020100300506032b656e04220420', 'hex')

export const newPrivateKey = () => randomBytes(32).toString('base64')

export function publicKeyOf(privateKey) {
  const key = Buffer.concat([X25519, Buffer.from(privateKey, 'base64')])
  const { x } = createPublicKey(
    createPrivateKey({ key, format: 'der', type: 'pkcs8' })
  ).export({ format: 'jwk' })
  return Buffer.from(x, 'base64url').toString('base64')
}

const peerText = ({ name, publicKey, address }) => `
[Peer]
# Name = ${name}
PublicKey = ${publicKey}
AllowedIPs = ${address}/32
`

export const serverText = ({
  endpoint,
  port,
  network,
  privateKey,
  phones
}) => `${MARK}
[Interface]
# Home = ${endpoint}
Address = ${network}.1/24
ListenPort = ${port}
PrivateKey = ${privateKey}
${phones.map(peerText).join('')}`

/** The tunnel in a file's text, or null when someone else wrote the file. */
export function readTunnel(text) {
  if (!text.startsWith(MARK)) return null
  const [own, ...peers] = text.split(/^\[Peer\]$/m)
  const field = (section, name) =>
    new RegExp(`^${name} = (.*)$`, 'm').exec(section)?.[1]
  return {
    endpoint: field(own, '# Home'),
    port: Number(field(own, 'ListenPort')),
    network: field(own, 'Address').replace('.1/24', ''),
    privateKey: field(own, 'PrivateKey'),
    phones: peers.map((peer) => ({
      name: field(peer, '# Name'),
      publicKey: field(peer, 'PublicKey'),
      address: field(peer, 'AllowedIPs').replace('/32', '')
    }))
  }
}

/** What the phone's WireGuard app takes. Only traffic for `serverAddresses` uses the tunnel. */
export function phoneText(tunnel, { privateKey, address }, serverAddresses) {
  const { endpoint, port } = tunnel
  return `[Interface]
Address = ${address}/32
PrivateKey = ${privateKey}

[Peer]
PublicKey = ${publicKeyOf(tunnel.privateKey)}
Endpoint = ${isIPv6(endpoint) ? `[${endpoint}]` : endpoint}:${port}
AllowedIPs = ${serverAddresses.map((each) => `${each}/32`).join(', ')}
PersistentKeepalive = 25
`
}
