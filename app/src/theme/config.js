import { createConfig } from '@gluestack-ui/themed'
import { palette } from 'src/theme/palette'

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 16, 20, 24, 32,
  40, 48, 56, 64, 72, 80, 96
]
const GAPS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, '2xl': 24 }
const FONT_SIZES = {
  '2xs': 10,
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 20,
  '2xl': 24
}

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)])
  )

const space = mapValues(GAPS, (gap) => ({ gap }))
const size = mapValues(FONT_SIZES, (fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.4)
}))

// Only the components that we use: gluestack resolves every style at start-up.
const components = {
  HStack: { theme: { flexDirection: 'row', variants: { space } } },
  VStack: { theme: { variants: { space } } },
  Center: { theme: { alignItems: 'center', justifyContent: 'center' } },
  Text: {
    theme: {
      color: '$text',
      // Lets a long word wrap inside a row in a browser, as it does on phones.
      _web: { minWidth: 0 },
      // A name in a right-to-left script stays beside its icon, as the layout runs left to right.
      textAlign: 'left',
      variants: { size, bold: { true: { fontWeight: '$bold' } } },
      defaultProps: { size: 'md' }
    }
  }
}

export const config = createConfig({
  aliases: {
    bg: 'backgroundColor',
    h: 'height',
    w: 'width',
    p: 'padding',
    px: 'paddingHorizontal',
    py: 'paddingVertical',
    pt: 'paddingTop',
    pb: 'paddingBottom',
    pr: 'paddingRight',
    pl: 'paddingLeft',
    m: 'margin',
    mx: 'marginHorizontal',
    my: 'marginVertical',
    mt: 'marginTop',
    mb: 'marginBottom',
    mr: 'marginRight',
    ml: 'marginLeft',
    rounded: 'borderRadius'
  },
  tokens: {
    colors: { ...palette.light },
    space: {
      ...Object.fromEntries(STEPS.map((step) => [step, step * 4])),
      full: '100%'
    },
    radii: { none: 0, xs: 2, sm: 4, md: 6, lg: 8, xl: 12, full: 9999 },
    borderWidths: { 0: 0, 1: 1, 2: 2, 4: 4 },
    fontSizes: FONT_SIZES,
    fontWeights: { light: '300', medium: '500', bold: '700' },
    breakpoints: { base: 0, md: 768 },
    mediaQueries: {
      base: '@media screen and (min-width: 0)',
      md: '@media screen and (min-width: 768px)'
    }
  },
  themes: { dark: { colors: { ...palette.dark } } },
  components
})
