import { createDecoder, tokenOf } from '#protocol'
import { SAMPLE_RATE } from '../media/pcm.js'
import { startReplies } from './replies.js'

/** Listens for setup tones during pairing mode, and answers through the speaker. `onTone` hears of each, whoever it is for. */
export function listenForTones({ media, setup, serial, log, onTone }) {
  const replies = startReplies({ setup, speaker: media.speaker, serial, log })
  let decoder = null

  function onAudio(samples) {
    if (!setup.pairing) return void (decoder = null)
    decoder ??= createDecoder(SAMPLE_RATE)
    const sealed = decoder.push(samples)
    if (!sealed) return
    onTone?.()
    replies.toneHeard(tokenOf(sealed), decoder.nextGapMs())
    setup.receive(sealed)
  }

  media.on('audio', onAudio)
  return {
    isHearing: () => Boolean(decoder?.isHearing()),
    stop() {
      media.off('audio', onAudio)
      replies.stop()
    }
  }
}
