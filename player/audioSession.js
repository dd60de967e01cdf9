// Safari has one audio session for the app and all its frames. `playback` sounds despite an
// iPhone's ring switch, but while it holds, the microphone is refused without a prompt.
const uses = { playing: false, recording: false }
let type = 'auto'

/** Takes `playing`, `recording` or both. A page that uses no sound leaves the session to the others. */
export function setSoundUse(changes) {
  const { playing, recording } = Object.assign(uses, changes)
  const next = recording ? 'play-and-record' : playing ? 'playback' : 'auto'
  if (next === type || !navigator.audioSession) return
  navigator.audioSession.type = type = next
}

addEventListener('pagehide', () =>
  setSoundUse({ playing: false, recording: false })
)
