import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { build, stop } from 'esbuild'

const PLAYER = new URL('../../player/', import.meta.url)
const TITLES = { live: 'Live video', listen: 'Listening for the camera' }
const pages = {}

const hashOf = (text) =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`

async function buildPage(name) {
  const style = await readFile(new URL('page.css', PLAYER), 'utf8')
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`${name}/main.js`, PLAYER))],
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'silent',
    target: ['safari16', 'chrome90']
  })
  const script = outputFiles[0].text
  const html =
    Buffer.from(`<!doctype html><html lang="en"><meta charset="utf-8"><title>${TITLES[name]}</title>
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<style>${style}</style><body><script>${script}</script>`)
  return {
    html,
    // Small enough for the first flight of a new TCP connection, which saves a round trip.
    gzipped: gzipSync(html),
    policy: `default-src 'none'; script-src ${hashOf(script)} blob:; style-src ${hashOf(style)}; img-src data:; media-src blob:; connect-src 'self'; base-uri 'none'; frame-ancestors 'self'`
  }
}

/** A page of player/ as one document, so that it opens in one round trip. It is bundled once in a process. */
export function pageNamed(name) {
  // One after another, because the bundler's process is ended after each.
  pages[name] ??= Promise.allSettled(Object.values(pages)).then(() =>
    buildPage(name).finally(stop)
  )
  return pages[name]
}

export async function sendPage(reply, name) {
  const { html, gzipped, policy } = await pageNamed(name)
  // These pages open no window, and the header would cost them a new browser process.
  reply.raw.removeHeader('cross-origin-opener-policy')
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': policy, vary: 'accept-encoding' })
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(html)
}
