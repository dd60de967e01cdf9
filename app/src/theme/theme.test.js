import { Box, Text } from '@gluestack-ui/themed'
import { render, screen } from '@testing-library/react-native'
import { useColorScheme } from 'react-native'
import { ThemeProvider } from 'src/theme'
import { palette } from 'src/theme/palette'

const sample = () => (
  <ThemeProvider>
    <Box testID="card" bg="$card" p="$4">
      <Text>Plain</Text>
      <Text color="$muted" size="sm" bold>
        Muted
      </Text>
    </Box>
  </ThemeProvider>
)

test('colours follow the system as it changes', () => {
  render(sample())
  for (const scheme of ['light', 'dark', 'light']) {
    useColorScheme.mockReturnValue(scheme)
    screen.rerender(sample())
    const { card, text, muted } = palette[scheme]
    expect(screen.getByTestId('card')).toHaveStyle({
      backgroundColor: card,
      padding: 16
    })
    expect(screen.getByText('Plain')).toHaveStyle({ color: text, fontSize: 16 })
    expect(screen.getByText('Muted')).toHaveStyle({
      color: muted,
      fontSize: 14,
      fontWeight: '700'
    })
  }
})
