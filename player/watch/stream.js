const Source = window.MediaSource ?? window.ManagedMediaSource

export const canStream = Boolean(Source)

const next = (target, name) =>
  new Promise((resolve) =>
    target.addEventListener(name, resolve, { once: true })
  )

/** Feeds `video` a recording that is still growing. Resolves when the event has ended. */
export async function playStream(
  video,
  { url, streamType },
  fromSec,
  { signal, onReady }
) {
  const source = new Source()
  video.src = URL.createObjectURL(source)
  const [response] = await Promise.all([
    fetch(`${url}?fromSec=${fromSec}`, { signal }),
    next(source, 'sourceopen')
  ])
  URL.revokeObjectURL(video.src)
  if (!response.ok) throw new Error(`The server answered ${response.status}`)
  const buffer = source.addSourceBuffer(streamType)
  const reader = response.body.getReader()
  let started = false
  for (let chunk; !(chunk = await reader.read()).done;) {
    buffer.appendBuffer(chunk.value)
    await next(buffer, 'updateend')
    if (started || !buffer.buffered.length) continue
    started = true
    onReady(Math.max(fromSec, buffer.buffered.start(0)))
  }
  source.endOfStream()
}
