// What a phone's system does for an app: the client side of ATT (Core Specification, Vol 3, Part F).
const ERROR = 0x01
const EXCHANGE_MTU = 0x02
const READ_BY_TYPE = 0x08
const READ = 0x0a
const READ_BLOB = 0x0c
const WRITE = 0x12
const CHARACTERISTIC = 0x2803

const u16 = (value) => [value & 0xff, value >> 8]
const uuidText = (bytes) =>
  Buffer.from(bytes)
    .reverse()
    .toString('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')

async function findHandles(request) {
  const handles = {}
  for (let from = 1; ;) {
    const range = [...u16(from), ...u16(0xffff)]
    const reply = await request(READ_BY_TYPE, ...range, ...u16(CHARACTERISTIC))
    if (reply[0] === ERROR) return handles
    from = reply.readUInt16LE(5)
    handles[uuidText(reply.subarray(7, 2 + reply[1]))] = from
  }
}

async function connectCentral(wantedMtu, { request, close }) {
  const mtu = (await request(EXCHANGE_MTU, ...u16(wantedMtu))).readUInt16LE(1)
  const handles = await findHandles(request)
  const writes = []

  async function ask(operation, uuid, bytes = []) {
    const reply = await request(operation, ...u16(handles[uuid]), ...bytes)
    if (reply[0] === ERROR) throw new Error(`ATT error ${reply[4]}`)
    return reply.subarray(1)
  }

  return {
    mtu,
    writes,
    close,
    async read(uuid) {
      let piece = await ask(READ, uuid)
      let value = piece
      while (piece.length === mtu - 1) {
        piece = await ask(READ_BLOB, uuid, u16(value.length))
        value = Buffer.concat([value, piece])
      }
      return value
    },
    async write(uuid, bytes) {
      if (bytes.length > mtu - 3) throw new Error('This does not fit the link')
      writes.push(bytes.length)
      await ask(WRITE, uuid, bytes)
    }
  }
}

module.exports = { connectCentral, u16, uuidText }
