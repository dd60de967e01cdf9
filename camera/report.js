import { createRequire } from 'node:module'

export const VERSION = createRequire(import.meta.url)('../package.json').version

function modelOf(source) {
  if (source.lavfi) return 'Practice camera'
  if (/^\s*[a-z]+:\/\//i.test(source)) return 'IP camera'
  return source.startsWith('/dev/') ? 'Webcam' : 'Video file'
}

/** Keeps the server told what this camera is, what it has, and whether it has a picture. */
export function reportToServer({ link, media, wifi, hook, setup, source }) {
  const report = () =>
    link.report({
      model: modelOf(source),
      firmwareVersion: VERSION,
      capabilities: {
        ...media.capabilities,
        wifi: wifi.available,
        light: hook.available
      },
      pairing: setup.pairing,
      video: media.healthy
    })
  media.on('health', report)
  report()
  return { stop: () => media.off('health', report) }
}
