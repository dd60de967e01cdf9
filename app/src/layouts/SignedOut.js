import { Box, Text, VStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { Caption, Heading } from 'src/components'
import { palette } from 'src/theme/palette'

const { accent, onAccent, tab } = palette.light

const Logo = () => (
  <Svg aria-hidden width={64} height={64} viewBox="0 0 108 108">
    <Rect width={108} height={108} rx={24} fill={onAccent} />
    <Path
      d="M54 27 29 47v32h50V47z"
      fill={accent}
      stroke={accent}
      strokeWidth={6}
      strokeLinejoin="round"
    />
    <Circle cx={54} cy={58} r={15} fill={onAccent} />
    <Circle cx={54} cy={58} r={7} fill={tab} />
  </Svg>
)

/** One centred column for the screens before sign-in. */
export default function SignedOut({ title, description, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { top, bottom } = useSafeAreaInsets()
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])
  return (
    <Box role="main" flex={1} bg="$signIn" style={{ paddingTop: top }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: bottom + 24 }]}
      >
        <VStack alignItems="center" space="sm" mb="$2">
          <Logo />
          <Text size="sm" bold color="$headerText">
            {t('common.appName')}
          </Text>
          <Heading
            level={1}
            size="2xl"
            bold={false}
            fontWeight="$light"
            mt="$2"
            textAlign="center"
          >
            {title}
          </Heading>
          <Caption textAlign="center">{description}</Caption>
        </VStack>
        {children}
      </ScrollView>
    </Box>
  )
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 16
  }
})
