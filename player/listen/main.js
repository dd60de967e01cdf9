// Hears the cameras' replies during setup. No sound leaves this page.
import { SOUND_RATE } from '../../protocol/live/packets.js'
import { createReplyDecoder } from '../../protocol/modem/reply.js'
import { onMessage, send } from '../bridge.js'
import {
  closeMicrophone,
  openMicrophone,
  tapMicrophone
} from '../microphone.js'

// Each of these would take the reply for noise.
const constraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false
}

/** Resolves to the function that closes the microphone. */
async function listen(key) {
  const decoder = createReplyDecoder(SOUND_RATE, { key })
  const stream = await openMicrophone({ constraints })
  const untap = await tapMicrophone(stream, (block) => {
    const reply = decoder.push(block)
    if (reply) send({ type: 'reply', ...reply })
  }).catch((error) => {
    closeMicrophone(stream)
    throw error
  })
  send({ type: 'listening' })
  return () => {
    untap()
    closeMicrophone(stream)
  }
}

// One order at a time, so that "rest" also closes a microphone that was still opening.
let session = Promise.resolve()
onMessage(({ type, key }) => {
  session = session
    .then((close) => {
      close?.()
      if (type === 'listen') return listen(key)
    })
    .catch(() => send({ type: 'deaf' }))
})
send({ type: 'ready' })
