import { BLUETOOTH, BLUETOOTH_RESULTS, createPieceJoiner } from '#protocol'

/** The GATT service. Each connected phone has its own pieces and its own result. */
export function setupService(
  { PrimaryService, Characteristic },
  { publicKey, onMessage }
) {
  const phones = new Map()

  const message = new Characteristic({
    uuid: BLUETOOTH.message,
    properties: ['write'],
    onWriteRequest(connection, piece, _offset, _withoutResponse, done) {
      const join = phones.get(connection)?.join ?? createPieceJoiner()
      phones.set(connection, { join, result: 'waiting' })
      const joined = join(Uint8Array.from(piece))
      if (joined.message) onMessage(connection, joined.message)
      done(
        joined.ok
          ? Characteristic.RESULT_SUCCESS
          : Characteristic.RESULT_UNLIKELY_ERROR
      )
    }
  })

  const result = new Characteristic({
    uuid: BLUETOOTH.result,
    properties: ['read'],
    onReadRequest(connection, _offset, done) {
      const latest = phones.get(connection)?.result ?? 'waiting'
      done(
        Characteristic.RESULT_SUCCESS,
        Buffer.of(BLUETOOTH_RESULTS.indexOf(latest))
      )
    }
  })

  // It is longer than one packet, so a phone reads on from an offset.
  const key = new Characteristic({
    uuid: BLUETOOTH.publicKey,
    properties: ['read'],
    onReadRequest: (_connection, offset, done) =>
      done(Characteristic.RESULT_SUCCESS, publicKey.subarray(offset))
  })

  return {
    service: new PrimaryService({
      uuid: BLUETOOTH.service,
      characteristics: [message, result, key]
    }),
    answer(connection, latest) {
      const phone = phones.get(connection)
      if (phone) phone.result = latest
    },
    forget: (connection) => phones.delete(connection)
  }
}
