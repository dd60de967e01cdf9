const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%'
}

export default function Picture({ uri, fit = 'cover', onError, onSize }) {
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
      style={{ ...FILL, objectFit: fit }}
    />
  )
}
