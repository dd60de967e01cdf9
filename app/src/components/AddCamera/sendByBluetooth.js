import { BLUETOOTH_RESULTS, toPieces } from 'protocol'
import { wait } from 'src/components/AddCamera/wait'
import { connectToCamera } from 'src/platform/bluetooth'

const READ_EVERY_MS = 250

/** Writes the sealed message, then reports the camera's result until `signal` aborts. */
export async function sendByBluetooth(device, sealed, { signal, onResult }) {
  const link = await connectToCamera(device)
  try {
    for (const piece of toPieces(sealed, link.pieceSize)) {
      if (!signal.aborted) await link.write(piece)
    }
    while (!signal.aborted) {
      const result = BLUETOOTH_RESULTS[(await link.read())[0]]
      if (result && result !== 'waiting') onResult(result)
      await wait(READ_EVERY_MS, signal)
    }
  } finally {
    await link.close()
  }
}
