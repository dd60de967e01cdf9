import {
  mkdirSync,
  readdirSync,
  renameSync,
  statSync,
  writeFileSync
} from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { ROOT } from './programs.js'

const DIST = join(ROOT, 'player/dist')

const changedAt = (path) =>
  statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0
const bundleOf = (entry) => join(DIST, `${basename(dirname(entry))}.js`)

/** Bundles each player/NAME/main.js as player/dist/NAME.js, unless that is newer than all the sources. */
export async function buildPlayer() {
  const sources = ['player', 'protocol']
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) =>
        join(ROOT, folder, name)
      )
    )
    .filter((path) => path.endsWith('.js') && !path.startsWith(DIST))
  const newest = Math.max(
    ...[...sources, join(ROOT, 'scripts/player.js')].map(changedAt)
  )
  const stale = sources.filter(
    (path) => basename(path) === 'main.js' && changedAt(bundleOf(path)) < newest
  )
  if (!stale.length) return

  const { build, stop } = await import('esbuild')
  mkdirSync(DIST, { recursive: true })
  for (const entry of stale) {
    const { outputFiles } = await build({
      entryPoints: [entry],
      bundle: true,
      minify: true,
      write: false,
      // Before Chrome 91, each `?.` is spelled out, and the live page outgrows one round trip.
      target: ['safari16', 'chrome91']
    })
    // Written aside, so that a running server never reads half a bundle.
    const draft = `${bundleOf(entry)}.${process.pid}`
    writeFileSync(draft, outputFiles[0].text)
    renameSync(draft, bundleOf(entry))
  }
  await stop()
}
