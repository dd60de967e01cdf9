// Inside the app, the app draws the controls. These are for a stream URL that is opened on its own.
const TEXTS = {
  connecting: 'Connecting…',
  playing: 'Live',
  stalled: 'Waiting for video…',
  paused: 'Paused',
  needsTap: 'Tap to play',
  offline: 'Camera offline',
  noVideo: 'The camera has stopped sending video',
  keyframe: 'Waiting for the camera’s next keyframe…',
  unsupported: 'This browser cannot play the camera’s H.264 video',
  expired: 'This link has expired. Open the camera in the app again',
  tooMany: 'Too many streams are open. Close one, then reload'
}

export function showControls({ quality, onChange }) {
  const bar = document.body.appendChild(document.createElement('nav'))
  const status = bar.appendChild(
    Object.assign(document.createElement('p'), { role: 'status' })
  )

  function addToggle(label, pressed, changeOf) {
    const button = bar.appendChild(document.createElement('button'))
    const draw = () => (button.textContent = label(pressed))
    button.onclick = () => {
      pressed = !pressed
      draw()
      onChange(changeOf(pressed))
    }
    draw()
  }

  addToggle(
    (on) => (on ? 'Mute' : 'Listen'),
    false,
    (on) => ({ muted: !on })
  )
  addToggle(
    (hd) => `Switch to ${hd ? 'SD' : 'HD'}`,
    quality === 'HD',
    (hd) => ({ quality: hd ? 'HD' : 'SD' })
  )
  return ({ state, reason }) =>
    (status.textContent = TEXTS[reason === 'keyframe' ? reason : state])
}
