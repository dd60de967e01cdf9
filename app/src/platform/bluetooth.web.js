import { BLUETOOTH, SMALLEST_PIECE } from 'protocol'

// A page cannot scan; the browser lists the cameras in its own chooser.
export const scanForCameras = null

/** Resolves to null if the user closes the chooser. */
export async function chooseCamera() {
  try {
    return await navigator.bluetooth.requestDevice({
      filters: [{ services: [BLUETOOTH.service] }]
    })
  } catch (error) {
    if (error.name === 'NotFoundError') return null
    throw error
  }
}

export async function connectToCamera({ gatt }) {
  const close = async () => gatt.disconnect()
  try {
    await gatt.connect()
    const service = await gatt.getPrimaryService(BLUETOOTH.service)
    const message = await service.getCharacteristic(BLUETOOTH.message)
    return {
      // A page is not told the link's packet size.
      pieceSize: SMALLEST_PIECE,
      write: (bytes) => message.writeValueWithResponse(bytes),
      async read(uuid) {
        const value = await (await service.getCharacteristic(uuid)).readValue()
        return new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
      },
      close
    }
  } catch (error) {
    await close()
    throw error
  }
}
