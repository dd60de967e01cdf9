import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { gzipSync } from 'node:zlib'
import { HttpError } from '../http/errors.js'

const PLAYER = new URL('../../player/', import.meta.url)
const TITLES = {
  live: 'Live video',
  watch: 'Recording',
  listen: 'Listening for the camera'
}
const pages = {}

const hashOf = (text) =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`

/** A page of player/ as one document, so that it opens in one round trip. scripts/player.js bundles its script. */
async function readPage(name) {
  const read = (path) => readFile(new URL(path, PLAYER), 'utf8')
  const style = await read('page.css')
  const script = await read(`dist/${name}.js`).catch(() => {
    throw new HttpError(503, 'The player is not built. Run "npm run setup".')
  })
  const head = `<!doctype html><html lang="en"><meta charset="utf-8"><title>${TITLES[name]}</title>
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<style>${style}</style><body>`
  function render(data) {
    const json = JSON.stringify(data).replaceAll('<', '\\u003c')
    const html = `${head}<script id="data" type="application/json">${json}</script><script>${script}</script>`
    // Small enough for the first flight of a new TCP connection, which saves a round trip.
    return { html, gzipped: gzipSync(html) }
  }
  return {
    render,
    plain: render(null),
    policy: `default-src 'none'; script-src ${hashOf(script)} blob:; style-src ${hashOf(style)}; img-src data:; media-src 'self' blob:; connect-src 'self'; base-uri 'none'; frame-ancestors 'self'`
  }
}

/** The page finds `data` as JSON in its element `#data`. */
export async function sendPage(reply, name, data) {
  const { render, plain, policy } = (pages[name] ??= await readPage(name))
  const { html, gzipped } = data ? render(data) : plain
  // These pages open no window, and the header would cost them a new browser process.
  reply.raw.removeHeader('cross-origin-opener-policy')
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': policy, vary: 'accept-encoding' })
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(html)
}
