// H.264 travels to and from ffmpeg as FLV: each frame's length comes first, so it can leave without waiting for the
// next, and a file that is cut off anywhere stays readable.
const FILE_HEADER = Buffer.from('464c5601010000000900000000', 'hex')
const TAG_HEADER = 11
const VIDEO_HEADER = 5
const TAG_TRAILER = 4
const VIDEO_TAG = 9
const [CONFIG, FRAME] = [0, 1]

/** Returns a function that takes chunks and calls `onFrame({ key, time, shownAt, data, config })`. */
export function readFlv(onFrame) {
  let chunks = []
  let length = 0
  let skip = FILE_HEADER.length
  let needed = skip + TAG_HEADER
  let config

  function readTag(tag) {
    if (tag[0] !== VIDEO_TAG || tag.length <= TAG_HEADER + VIDEO_HEADER) return
    const data = tag.subarray(TAG_HEADER + VIDEO_HEADER)
    if (tag[12] === CONFIG) config = Buffer.from(data)
    if (tag[12] !== FRAME || !config) return
    const time = tag.readUIntBE(4, 3) + tag[7] * 2 ** 24
    onFrame({
      key: tag[11] >> 4 === 1,
      time,
      shownAt: time + tag.readIntBE(13, 3),
      data,
      config
    })
  }

  return (chunk) => {
    chunks.push(chunk)
    length += chunk.length
    if (length < needed) return
    let rest = (chunks.length === 1 ? chunk : Buffer.concat(chunks)).subarray(
      skip
    )
    skip = 0
    for (;;) {
      needed = TAG_HEADER
      if (rest.length >= needed) needed += rest.readUIntBE(1, 3) + TAG_TRAILER
      if (rest.length < needed) break
      readTag(rest.subarray(0, needed - TAG_TRAILER))
      rest = rest.subarray(needed)
    }
    chunks = rest.length ? [rest] : []
    length = rest.length
  }
}

function videoTag(type, key, time, data) {
  const size = VIDEO_HEADER + data.length
  const tag = Buffer.alloc(TAG_HEADER + size + TAG_TRAILER)
  tag[0] = VIDEO_TAG
  tag.writeUIntBE(size, 1, 3)
  tag.writeUIntBE(time % 2 ** 24, 4, 3)
  tag[7] = time / 2 ** 24
  tag[11] = key ? 0x17 : 0x27
  tag[12] = type
  tag.set(data, TAG_HEADER + VIDEO_HEADER)
  tag.writeUInt32BE(TAG_HEADER + size, TAG_HEADER + size)
  return tag
}

/** Returns a function that turns each frame into the next bytes of an FLV stream whose clock starts at `startedAt`. */
export function writeFlv(startedAt) {
  let written
  return ({ key, at, data, format }) => {
    const time = Math.max(0, Math.round(at - startedAt))
    const parts = written ? [] : [FILE_HEADER]
    if (!written?.equals(format.config))
      parts.push(videoTag(CONFIG, true, time, format.config))
    written = format.config
    const tag = videoTag(FRAME, key, time, data)
    return parts.length ? Buffer.concat([...parts, tag]) : tag
  }
}
