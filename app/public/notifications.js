// Opens the screen of a notification that is tapped.

function addressOf({ name, params = {} }) {
  return name === 'Live'
    ? `/app/cameras/${params.cameraId}`
    : `/app/events?${new URLSearchParams(params)}`
}

async function open(screen) {
  const tabs = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true
  })
  const tab = tabs.find(({ url }) => new URL(url).pathname.startsWith('/app'))
  if (!tab) return self.clients.openWindow(addressOf(screen))
  tab.postMessage(screen)
  return tab.focus()
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(open(event.notification.data))
})
