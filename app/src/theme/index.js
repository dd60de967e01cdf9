import { StyledProvider } from '@gluestack-ui/themed'
import { createContext, useContext } from 'react'
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native'
import { config } from 'src/theme/config'
import { palette } from 'src/theme/palette'

export const TOUCH_SIZE = 44
const WIDE_FROM = 768

const Scheme = createContext('light')

export const useScheme = () => useContext(Scheme)
export const useColors = () => palette[useScheme()]
export const useWide = () => useWindowDimensions().width >= WIDE_FROM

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
