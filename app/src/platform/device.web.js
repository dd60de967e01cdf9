// The first match counts: Edge also says Chrome, and Chrome also says Safari.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/
}
const SYSTEMS = {
  iPhone: /iPhone/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux|CrOS/
}

const nameIn = (patterns) =>
  Object.keys(patterns).find((name) => patterns[name].test(navigator.userAgent))

export const deviceLabel = () =>
  [nameIn(BROWSERS), nameIn(SYSTEMS)].filter(Boolean).join(', ')
export const platformName = deviceLabel
