import { describeSource } from './media/source.js'
import { VERSION } from './version.js'

const MODELS = { network: 'IP camera', webcam: 'Webcam', file: 'Video file' }

export const modelOf = ({ model, source }) =>
  model ?? MODELS[describeSource(source).kind] ?? 'Camera'

/** Keeps the server told what this camera is, what it has, and whether it has a picture. */
export function reportToServer({
  link,
  media,
  wifi,
  hook,
  setup,
  source,
  model,
  onServer = false
}) {
  const report = () =>
    link.report({
      model: modelOf({ model, source }),
      firmwareVersion: VERSION,
      capabilities: {
        ...media.capabilities,
        wifi: wifi.available,
        light: hook.available,
        onServer
      },
      pairing: setup.pairing,
      video: media.healthy,
      trouble: media.trouble,
      hd: media.hdState
    })
  media.on('health', report)
  report()
  return { stop: () => media.off('health', report) }
}
