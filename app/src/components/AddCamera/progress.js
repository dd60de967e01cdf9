import { replyTag } from 'protocol'

/** The tag of a reply that can only be from the camera in question, as over Bluetooth. */
export const ANY_CAMERA = ''

export const hasFailed = ({ status }) =>
  status !== 'heard' && status !== 'connected'

/** Adds a reply to `{tag: status}`. Replies repeat, so a late "heard" must not hide a failure. */
export const withReply = (replies, { tag, status }) =>
  replies[tag] === status || (replies[tag] && status === 'heard')
    ? replies
    : { ...replies, [tag]: status }

/**
 * Every camera that has answered, through the server (`connected`) or by a reply, as
 * `{tag, status, serial, model}`. With `onlySerial`, other cameras are left out.
 */
export function answeringCameras({ replies, reported, onlySerial }) {
  const isFrom = (tag, serial) => tag === ANY_CAMERA || tag === replyTag(serial)
  const connected = reported
    .filter(({ serial }) => !onlySerial || serial === onlySerial)
    .map((camera) => ({
      ...camera,
      tag: replyTag(camera.serial),
      status: 'connected'
    }))
  const others = Object.entries(replies)
    .filter(([tag]) => !onlySerial || isFrom(tag, onlySerial))
    .filter(([tag]) => !connected.some(({ serial }) => isFrom(tag, serial)))
    .map(([tag, status]) => ({ tag, status }))
  // Rows keep their places as cameras connect.
  return [...connected, ...others].sort((a, b) => a.tag.localeCompare(b.tag))
}
