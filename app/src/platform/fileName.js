const EXTENSIONS = { photo: 'jpg', video: 'mp4' }
// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 60

/** `name` without what file systems or file URLs forbid, and with the extension of its kind. */
export function fileName(name, kind) {
  const stem = name
    .replace(/\.(jpe?g|mp4)$/i, '')
    .replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '')
  const short = [...stem].slice(0, MAX_CHARACTERS).join('').trim()
  return `${short || kind}.${EXTENSIONS[kind]}`
}
