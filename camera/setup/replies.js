import { encodeReply, REPLY_MS, replySlot, SETUP_CYCLE_MS } from '#protocol'

const FAILURE_PLAYS = 4
const PAUSE_MS = 1500
const FULL_VOLUME = { volume: 100 }

/**
 * Says each status through the speaker. A phone that plays the tone listens only
 * in its gaps, so the answer to a tone waits for one; `toneHeard` says when they come.
 * A failure is said several times, since nothing else can carry it to the phone.
 */
export function startReplies({ setup, speaker, serial, log }) {
  let reply = null // { token, key, status, playsLeft }
  let tone = null // { token, gapAt }
  let plays = 0
  let timer

  function waitMs(earliestMs) {
    if (tone?.token !== reply.token) return earliestMs
    const untilGap = tone.gapAt - performance.now()
    if (untilGap >= 0) return untilGap
    // The phone may still be playing, so a reply that would run into the next gap waits for that gap.
    const untilNextGap = SETUP_CYCLE_MS + (untilGap % SETUP_CYCLE_MS)
    return untilNextGap < earliestMs + REPLY_MS ? untilNextGap : earliestMs
  }

  function schedule(earliestMs = 0) {
    clearTimeout(timer)
    speaker.wake()
    timer = setTimeout(play, waitMs(earliestMs))
  }

  function play() {
    // Two cameras that drew the same slot get different ones next time.
    const slot = replySlot(serial, plays++)
    const { samples, sampleRate } = encodeReply({ ...reply, serial, slot })
    speaker
      .play(samples, sampleRate, FULL_VOLUME)
      .catch((error) => log.warn(`Could not play a reply: ${error.message}`))
    // This gap counts as past, even if the timer fired a moment before it.
    if (tone?.token === reply.token && tone.gapAt >= performance.now())
      tone.gapAt -= SETUP_CYCLE_MS
    if (--reply.playsLeft > 0)
      timer = setTimeout(() => schedule(PAUSE_MS), REPLY_MS)
  }

  function onStatus({ token, key, status }) {
    reply = {
      token,
      key,
      status,
      playsLeft: status === 'heard' ? 1 : FAILURE_PLAYS
    }
    schedule()
  }

  setup.on('status', onStatus)
  return {
    /** Notes when the tone's next gap comes. A tone that goes on has missed its answer, which is repeated. */
    toneHeard(token, gapInMs) {
      tone = { token, gapAt: performance.now() + gapInMs }
      if (reply?.token === token) schedule()
    },
    stop() {
      clearTimeout(timer)
      setup.off('status', onStatus)
    }
  }
}
