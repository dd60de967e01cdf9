// Seeks for a picture that shortened frames cannot bring to the present.
const STUCK_MS = 600
const PRESENT_S = 0.2

/** The last unbroken stretch of the video in hand. */
function newestRange({ buffered }) {
  const last = buffered.length - 1
  return last < 0
    ? { start: 0, end: 0 }
    : { start: buffered.start(last), end: buffered.end(last) }
}

export function skipToPresent(video) {
  const { start, end } = newestRange(video)
  const present = end - PRESENT_S
  if (present > Math.max(start, video.currentTime)) video.currentTime = present
}

/**
 * WebKit on Linux can stand still, with video in hand, after a change of size. It also leaves a gap
 * after a frame that lasts long, and waits there. The result, called regularly, sets it going with a seek.
 */
export function createUnsticker(video) {
  let flowedAt = 0
  return function unstick(advanced, now) {
    const atGap = newestRange(video).start > video.currentTime
    const loading = video.seeking || video.readyState < video.HAVE_FUTURE_DATA
    if (advanced || video.paused || (loading && !atGap)) flowedAt = now
    else if (now - flowedAt > STUCK_MS) skipToPresent(video)
  }
}
