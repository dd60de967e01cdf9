import { accessSync, constants, statSync } from 'node:fs'
import { delimiter, resolve } from 'node:path'

function isProgram(path) {
  try {
    accessSync(path, constants.X_OK)
    return statSync(path).isFile()
  } catch {
    return false
  }
}

/** The full path of the first of these programs that is on PATH, or that is a path itself. */
export const findProgram = (...names) =>
  names
    .flatMap((name) =>
      (name.includes('/') ? ['.'] : process.env.PATH.split(delimiter)).flatMap(
        (folder) => [resolve(folder, name), resolve(folder, `${name}.exe`)]
      )
    )
    .find(isProgram)

export const findChromium = () =>
  findProgram(
    ...(process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : [
          'chromium',
          'chromium-browser',
          'google-chrome',
          '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
        ])
  )
