import { StyledProvider } from '@gluestack-ui/themed'
import { createContext, useContext } from 'react'
import {
  Dimensions,
  StatusBar,
  useColorScheme,
  useWindowDimensions
} from 'react-native'
import { config } from 'src/theme/config'
import { palette } from 'src/theme/palette'

export const TOUCH_SIZE = 44
const WIDE_FROM = 768
const TABLET_FROM = 560

const Scheme = createContext('light')

export const useScheme = () => useContext(Scheme)
export const useColors = () => palette[useScheme()]

// By the display and not the window, which a tablet's keyboard makes as low as a phone on its side.
function isPhone() {
  const { width, height } = Dimensions.get('screen')
  return Math.min(width, height) < TABLET_FROM
}

/** Whether there is room for a sidebar. A phone has none, even on its side. */
export const useWide = () =>
  useWindowDimensions().width >= WIDE_FROM && !isPhone()

/** True for a phone on its side. */
export function useSideways() {
  const { width, height } = useWindowDimensions()
  return width > height && isPhone()
}

export function ThemeProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return (
    <Scheme value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <StyledProvider config={config} colorMode={scheme}>
        {children}
      </StyledProvider>
    </Scheme>
  )
}
