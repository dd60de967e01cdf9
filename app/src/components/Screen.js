import { Box, HStack, VStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import { useContext, useLayoutEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Caption from 'src/components/Caption'
import Heading from 'src/components/Heading'
import BackButton, { IsInnerScreen } from 'src/layouts/BackButton'
import { useWide } from 'src/theme'

function Title({ title, description, action }) {
  const wide = useWide()
  const inner = useContext(IsInnerScreen)
  return (
    <HStack p="$4" space="sm" alignItems="center">
      {/* On phones the back button is in the header. */}
      {wide && inner && <BackButton style={{ marginLeft: -12 }} />}
      <VStack flex={1}>
        <Heading level={1}>{title}</Heading>
        <Caption>{description}</Caption>
      </VStack>
      {action}
    </HStack>
  )
}

/** A new `scrollKey` scrolls back to the top. A `bare` screen gives its children all of its room, as for full screen. */
export default function Screen({
  title,
  description,
  action,
  narrow,
  bare,
  scroll = true,
  padded = true,
  scrollKey,
  children
}) {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const paddingBottom = bare ? 0 : insets.bottom + (scroll ? 16 : 0)
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

  const scroller = useRef()
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [scrollKey])

  const column = [styles.column, narrow && styles.narrow]
  const content = (
    <>
      {Boolean(title) && !bare && (
        <Title title={title} description={description} action={action} />
      )}
      <View
        style={[scroll ? styles.grow : styles.fill, padded && styles.padded]}
      >
        {children}
      </View>
    </>
  )
  return (
    <Box flex={1} bg="$page">
      {scroll ? (
        <ScrollView
          ref={scroller}
          scrollEnabled={!bare}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, column, { paddingBottom }]}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.fill, column, { paddingBottom }]}>{content}</View>
      )}
    </Box>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: 720 },
  padded: { paddingHorizontal: 16, gap: 20 }
})
