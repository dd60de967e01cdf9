import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

const OPTIONS = { formats: ['QRCode'], maxNumberOfSymbols: 2, tryInvert: false }
const SCAN_EVERY_MS = 180
let reader

// Loaded at first use, since most of a camera's life is spent out of pairing mode.
async function loadReader() {
  const zxing = await import('zxing-wasm/reader')
  const path = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm'
  )
  // Without the bytes, the library fetches them from a CDN.
  const overrides = { wasmBinary: await readFile(path) }
  await zxing.prepareZXingModule({ overrides, fireImmediately: true })
  return zxing
}

/** The bytes of each QR code in a frame, mirrored ones too. */
export async function readCodes({ width, height, yuv }) {
  const { readBarcodes } = await (reader ??= loadReader())
  // The brightness plane behind a short header is a PGM picture.
  const header = Buffer.from(`P5 ${width} ${height} 255\n`)
  const picture = Buffer.concat([header, yuv.subarray(0, width * height)])
  return (await readBarcodes(picture, OPTIONS)).map(({ bytes }) => bytes)
}

/** Looks for setup messages in the camera's frames, during pairing mode only. */
export function watchForCodes({ media, setup, log }) {
  let nextScan = 0

  async function onFrame(frame) {
    if (!setup.pairing || frame.at < nextScan) return
    nextScan = Infinity
    try {
      for (const bytes of await readCodes(frame)) setup.receive(bytes)
    } catch (error) {
      log.error(`Could not look for a QR code: ${error.message}`)
    }
    nextScan = performance.now() + SCAN_EVERY_MS
  }

  media.on('frame', onFrame)
  return { stop: () => media.off('frame', onFrame) }
}
