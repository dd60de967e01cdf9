import { embedded, onMessage, send } from '../bridge.js'
import { showControls } from './controls.js'
import { createPlayer } from './player.js'

// A server on the home's network answers sooner than this.
const FAR_MS = 40

const [load] = performance.getEntriesByType('navigation')
const query = new URLSearchParams(location.search)
const quality = query.get('quality') === 'SD' ? 'SD' : 'HD'

// An iPhone opens a managed media source only with remote playback off. The poster hides Android's grey play icon.
const video = Object.assign(document.createElement('video'), {
  muted: true,
  autoplay: true,
  playsInline: true,
  disableRemotePlayback: true,
  disablePictureInPicture: true,
  poster: 'data:,'
})
document.body.append(video)

const player = createPlayer({
  video,
  url: location.origin + location.pathname,
  far: load?.responseStart - load?.requestStart > FAR_MS,
  quality,
  active: query.get('active') !== 'false',
  onState: embedded
    ? (state) => send({ type: 'state', ...state })
    : showControls({ quality, onChange: (change) => player.set(change) }),
  onTalk: (change) => send({ type: 'talk', ...change })
})

onMessage(({ type, ...fields }) =>
  type === 'talk' ? player.talk(fields.on) : player.set(fields)
)
addEventListener('click', () => player.set({}))
send({ type: 'ready' })
