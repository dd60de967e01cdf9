// Hears the cameras' greetings and replies during setup. No sound leaves this page.
import { SOUND_RATE } from '../../protocol/live/packets.js'
import { createGreetingDecoder } from '../../protocol/modem/greeting.js'
import { createReplyDecoder } from '../../protocol/modem/reply.js'
import { onMessage, send } from '../bridge.js'
import {
  closeMicrophone,
  openMicrophone,
  tapMicrophone
} from '../microphone.js'

// Each of these would take a camera's sound for noise.
const constraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false
}

let replies = null

/** Resolves to the function that closes the microphone. */
async function listen() {
  const greetings = createGreetingDecoder(SOUND_RATE)
  const stream = await openMicrophone({ constraints })
  const untap = await tapMicrophone(stream, (block) => {
    const [publicKey, reply] = [greetings.push(block), replies?.push(block)]
    if (publicKey) send({ type: 'greeting', publicKey })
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
      if (type !== 'listen') return close?.()
      replies = key.length ? createReplyDecoder(SOUND_RATE, { key }) : null
      return close ?? listen()
    })
    .catch(() => send({ type: 'deaf' }))
})
send({ type: 'ready' })
