import { Box } from '@gluestack-ui/themed'
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Backdrop, Dialog, DialogTitle } from 'src/components/Dialog'
import Layer from 'src/platform/Layer'
import { useColors, useWide } from 'src/theme'

const RISE = { duration: 180 }

// The library's own handle and background announce themselves as sliders.
const Handle = () => (
  <Box
    alignSelf="center"
    w="$10"
    h="$1"
    mt="$2"
    rounded="$full"
    bg="$inputBorder"
  />
)

function Background({ style }) {
  const appearance = {
    backgroundColor: useColors().modal,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8
  }
  return <View style={[style, appearance]} />
}

export default function Sheet({ open = true, title, onClose, children }) {
  const wide = useWide()
  const { top, bottom } = useSafeAreaInsets()
  if (!open) return null
  if (wide)
    return (
      <Dialog padded={false} title={title} onClose={onClose}>
        {children}
      </Dialog>
    )
  return (
    <Layer label={title} onClose={() => onClose()}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        {/* Takes the first focus: a browser would scroll to a control that is still rising. */}
        <View tabIndex={-1} />
        <Backdrop onPress={() => onClose()} />
        <BottomSheet
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={RISE}
          topInset={top + 48}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={() => onClose()}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: bottom + 8 }}
          >
            <DialogTitle title={title} onClose={onClose} />
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Layer>
  )
}
