import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { args } from '../../camera/media/ffmpeg.js'
import {
  ffmpeg,
  makeVideo,
  startSmartcam,
  tempFolder,
  until
} from '../support/index.js'
import { qrCode } from './screens.js'

/**
 * A program for `--wifi`, in a house with the given networks. `tried()` lists the
 * details that it was given, with 'forget' where the camera left them. After
 * `hold()`, a join lasts until `release()`.
 */
export async function scriptedWifi(t, ...networks) {
  const folder = await tempFolder(t)
  const [path, log, held] = ['wifi.cjs', 'tried', 'held'].map((name) =>
    join(folder, name)
  )
  const script = `#!${process.execPath}
    const fs = require('node:fs')
    const details = process.argv[2] ?? JSON.parse(fs.readFileSync(0, 'utf8'))
    fs.appendFileSync(${JSON.stringify(log)}, JSON.stringify(details) + '\\n')
    const network = ${JSON.stringify(networks)}.find(({ ssid }) => ssid === details.ssid)
    const code = details === 'forget' || network?.password === details.password && network ? 0 : network ? 3 : 2
    setInterval(() => fs.existsSync(${JSON.stringify(held)}) || process.exit(code), 10)`
  await writeFile(path, script, { mode: 0o755 })
  await writeFile(log, '')
  const tried = async () =>
    (await readFile(log, 'utf8'))
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line))
  return {
    path,
    tried,
    hold: () => writeFile(held, ''),
    release: () => rm(held)
  }
}

/** A video of the whole screen with its QR code, as a camera across from it would film it. */
export async function filmScreen(t, page) {
  const folder = await tempFolder(t)
  const [shot, film] = ['screen.png', 'screen.mp4'].map((name) =>
    join(folder, name)
  )
  await qrCode(page).waitFor()
  await page.screenshot({ path: shot })
  const lens =
    'scale=-2:680,rotate=0.06:ow=1280:oh=720:c=gray,gblur=sigma=0.6,noise=alls=8:allf=t'
  await ffmpeg(
    args`-loop 1 -framerate 10 -i ${shot} -t 2 -vf ${lens} -preset ultrafast -pix_fmt yuv420p ${film}`
  )
  return film
}

/** An agent on a still scene that has reached the server and waits to be added. */
export async function waitingCamera(t, home, user, options) {
  const agent = await home.agent({
    source: await makeVideo(t, { seconds: 2 }),
    ...options
  })
  await until(
    async () =>
      (await user.ok.get('/cameras/nearby')).some(
        ({ serial }) => serial === agent.serial
      ),
    { every: 100 }
  )
  return agent
}

/** Presses the setup button of an added camera. */
export async function pressSetupButton({ program }) {
  program.output = ''
  program.child.kill('SIGUSR2')
  await program.waitFor(/Pairing mode is on/)
}

/** An agent with no identity, which asks no network for a server. `flags` go on its command line. */
export async function startStockAgent(t, data, { env, ...flags }) {
  const options = {
    source: flags.source ?? (await makeVideo(t, { seconds: 2 })),
    wifi: 'none',
    server: 'none',
    data,
    ...flags
  }
  const words = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value
  ])
  const program = startSmartcam(t, ['camera', ...words], { env })
  const [, setupCode] = await program.waitFor(/waits to be added.* code (\S+)/)
  return { program, setupCode }
}
