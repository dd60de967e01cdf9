// What follows from the formats of a recording (RecordingFormat in protocol/recording.js).

export const codecOf = ({ avcC, hvcC }) => ({
  codec: hvcC ? 'h265' : 'h264',
  config: Buffer.from(hvcC ?? avcC, 'base64')
})

const shownSize = ({ width, height, shownWidth = width }) => ({
  width: shownWidth,
  height
})

export const largestSize = (formats) =>
  formats
    .map(shownSize)
    .reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a))

/** Players take these from the start of a file, for all of it. */
const layoutOf = ({ hvcC, width, height, shownWidth = width, rotation }) =>
  [Boolean(hvcC), width, height, shownWidth, rotation].join()

/** What it takes to show a recording: 'conversion', a player that knows 'h265', or null when any player will do. */
export function needsOf(formats) {
  if (
    formats.some(({ night, playable }) => night || !playable) ||
    new Set(formats.map(layoutOf)).size > 1
  )
    return 'conversion'
  return formats[0]?.hvcC ? 'h265' : null
}
