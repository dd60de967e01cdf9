const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover'
}

export default function Picture({ uri, onError, onSize }) {
  return (
    <img
      src={uri}
      alt=""
      loading="lazy"
      draggable={false}
      onError={onError}
      onLoad={({ target }) =>
        onSize?.({ width: target.naturalWidth, height: target.naturalHeight })
      }
      style={FILL}
    />
  )
}
