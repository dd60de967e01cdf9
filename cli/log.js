import pino from 'pino'
import pretty from 'pino-pretty'

/** Readable lines on standard error. */
export function createLog(level = 'info', name) {
  // A full disk or a closed terminal must not stop a camera.
  process.stderr.on('error', () => process.stderr.destroy())
  const lines = pretty({
    destination: process.stderr,
    singleLine: true,
    translateTime: 'SYS:HH:MM:ss',
    colorize: Boolean(process.stderr.isTTY)
  })
  return pino({ level, name, base: {} }, lines)
}
