import { palette } from 'src/theme/palette'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
}

const INKS = ['heading', 'text', 'muted', 'link', 'error']
const GROUNDS = ['page', 'card', 'modal', 'selected', 'signIn']
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...['error', 'warning', 'success', 'info'].flatMap((tone) =>
    [tone, 'text'].map((ink) => [ink, `${tone}Tint`])
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onAccent', 'accent'],
  ['onBadge', 'badge']
]

test.each(['light', 'dark'])('%s text keeps a contrast of 4.5', (scheme) => {
  const faint = PAIRS.filter((pair) => {
    const [ink, ground] = pair.map((name) => luminance(palette[scheme][name]))
    return Math.max(ink / ground, ground / ink) < 4.5
  })
  expect(faint).toEqual([])
})
