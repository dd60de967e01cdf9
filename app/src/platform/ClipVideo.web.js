import { useState } from 'react'

const FILL = { position: 'absolute', width: '100%', height: '100%' }

/** A browser refuses sound until its user has touched the page, but allows the picture. */
function play({ target: video }) {
  video.play().catch((error) => {
    if (error.name !== 'NotAllowedError' || video.muted) return
    video.muted = true
    play({ target: video })
  })
}

export default function ClipVideo({ url, label, position, onError }) {
  const [from] = useState(() => position.current)
  return (
    <video
      controls
      playsInline
      src={`${url}#t=${from}`}
      aria-label={label}
      onLoadedMetadata={play}
      onTimeUpdate={({ target }) => (position.current = target.currentTime)}
      onError={onError}
      style={FILL}
    />
  )
}
