// Keeps the app's own files, so that it opens on its cached list while the server is away.
// Nothing of a user's is kept here.

const CACHE = 'app'
const PAGE = '/app/'
const PAGE_WAIT_MS = 2000

/** Keeps this page of the app, once the files that it names are kept, and drops older ones. */
async function keep(page) {
  const cache = await caches.open(CACHE)
  const files = (await page.clone().text()).match(/\/app\/assets\/[\w.-]+/g)
  for (const file of files)
    if (!(await cache.match(file))) await cache.add(file)
  await cache.put(PAGE, page)
  for (const request of await cache.keys())
    if (![PAGE, ...files].includes(new URL(request.url).pathname))
      await cache.delete(request)
}

async function fetchPage() {
  const page = await fetch(PAGE)
  // A proxy answers for a server that is away.
  if (!page.ok) throw new Error(`The server answered ${page.status}`)
  return page
}

/** The server's page if it comes in time, since it may be a newer one. */
async function openPage(event) {
  const fresh = fetchPage()
  event.waitUntil(fresh.then((page) => keep(page.clone())).catch(console.warn))
  const kept = await caches.match(PAGE)
  if (!kept) return fresh
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept))
  return Promise.race([fresh.catch(() => kept), late])
}

self.addEventListener('install', (event) =>
  event.waitUntil(fetchPage().then(keep).catch(console.warn))
)

self.addEventListener('fetch', (event) => {
  const { request } = event
  const { pathname } = new URL(request.url)
  if (pathname.startsWith('/app/assets/'))
    event.respondWith(
      caches
        .match(request, { ignoreVary: true })
        .then((kept) => kept ?? fetch(request))
    )
  else if (request.mode === 'navigate' && !pathname.includes('.'))
    event.respondWith(openPage(event))
})
