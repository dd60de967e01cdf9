import { HStack, Text } from '@gluestack-ui/themed'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { IconButton } from 'src/components'
import { TILES } from 'src/components/MultiView/choice'
import Tile, { CAPTION_HEIGHT } from 'src/components/MultiView/Tile'

const PADDING = 4
// The app's header, the title, the picker and the pager.
const HEIGHT_AROUND = 64 + 76 + 52
const MIN_WIDTH = 560

/** The widest grid whose two rows fit in the window. A phone on its side scrolls instead. */
function useGridWidth() {
  const { height } = useWindowDimensions()
  const picture = (height - HEIGHT_AROUND) / 2 - CAPTION_HEIGHT - 4 * PADDING
  return Math.max(MIN_WIDTH, 2 * ((picture * 16) / 9 + 2 * PADDING))
}

/** Two by two, in pages. Only the page on screen has players, so no other streams. */
export default function TileGrid({ cameras }) {
  const { t } = useTranslation()
  const maxWidth = useGridWidth()
  const [wanted, setPage] = useState(0)
  const pages = Math.ceil(cameras.length / TILES)
  const page = Math.min(wanted, pages - 1)
  return (
    <View style={[styles.frame, { maxWidth }]}>
      {/* Above the tiles, it stays put when the last page is short. */}
      {pages > 1 && (
        <HStack alignItems="center" justifyContent="center" space="md">
          <IconButton
            icon={ChevronLeft}
            label={t('multiView.previous')}
            onPress={() => setPage((page + pages - 1) % pages)}
          />
          <Text size="sm" role="status">
            {t('multiView.page', { page: page + 1, pages })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('multiView.next')}
            onPress={() => setPage((page + 1) % pages)}
          />
        </HStack>
      )}
      <View style={styles.grid}>
        {cameras.slice(page * TILES, (page + 1) * TILES).map((camera) => (
          <View key={camera.id} style={styles.cell}>
            <Tile camera={camera} />
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: PADDING },
  cell: { width: '50%', padding: PADDING }
})
