import { expand, PACKET, SOUND_RATE, unpack } from '#protocol'

async function openDecoder() {
  const { OpusDecoder } = await import('opus-decoder')
  const decoder = new OpusDecoder({ channels: 1, sampleRate: SOUND_RATE })
  await decoder.ready
  return decoder
}

/** Plays a viewer's speech, which comes as Opus from WebRTC or as plain sound from the socket. */
export function createSpeech(speaker, log) {
  let decoder = null
  const complain = (error) =>
    log.warn(`Speech could not be decoded: ${error.message}`)
  const withDecoder = (use) =>
    (decoder ??= openDecoder()).then(use).catch(complain)

  return {
    prepare: () => withDecoder(speaker.wake),

    play(bytes) {
      const packet = unpack(bytes)
      if (packet?.kind === PACKET.sound) speaker.stream(expand(packet.data))
      if (packet?.kind !== PACKET.opus) return
      return withDecoder((opus) => {
        const { channelData, samplesDecoded } = opus.decodeFrame(packet.data)
        if (samplesDecoded) speaker.stream(channelData[0])
      })
    },

    close: () => decoder && withDecoder((opus) => opus.free())
  }
}
