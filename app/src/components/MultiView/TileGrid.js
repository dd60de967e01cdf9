import { Text } from '@gluestack-ui/themed'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Rows3 from 'lucide-react-native/icons/rows-3'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, IconButton } from 'src/components'
import { useAspects } from 'src/components/Live/aspects'
import FullScreenButton from 'src/components/Live/FullScreenButton'
import { TILES } from 'src/components/MultiView/choice'
import { GAP, layOut } from 'src/components/MultiView/layout'
import Tile from 'src/components/MultiView/Tile'
import { useSize } from 'src/components/useSize'
import BackButton from 'src/layouts/BackButton'
import { usePref } from 'src/store/prefs'
import { useColors, useSideways } from 'src/theme'

function Pager({ page, pages, color, upright, onChange }) {
  const { t } = useTranslation()
  return (
    <View style={[styles.buttons, styles.shrinking, !upright && styles.across]}>
      <IconButton
        icon={ChevronLeft}
        color={color}
        label={t('multiView.previous')}
        onPress={() => onChange((page + pages - 1) % pages)}
      />
      <Text
        size="sm"
        color={`$${color}`}
        role="status"
        flexShrink={1}
        textAlign="center"
      >
        {t(upright ? 'multiView.shortPage' : 'multiView.page', {
          page: page + 1,
          pages
        })}
      </Text>
      <IconButton
        icon={ChevronRight}
        color={color}
        label={t('multiView.next')}
        onPress={() => onChange((page + 1) % pages)}
      />
    </View>
  )
}

/** Four to a page, as large as the screen allows. Only the page on screen has players, so no other streams. */
export default function TileGrid({ cameras, fullScreen }) {
  const { t } = useTranslation()
  const { black } = useColors()
  const { top, bottom, left, right } = useSafeAreaInsets()
  // The buttons stand beside the tiles where height is scarce.
  const sideways = useSideways()
  const [room, onLayout] = useSize()
  const { aspectOf } = useAspects()
  const [alwaysGrid, setAlwaysGrid] = usePref('alwaysGrid')
  const [wanted, setPage] = useState(0)
  const pages = Math.ceil(cameras.length / TILES)
  const page = Math.min(wanted, pages - 1)
  const shown = cameras.slice(page * TILES, (page + 1) * TILES)
  const aspects = shown.map(({ id }) => aspectOf(id))
  const { cellWidth, tiles } = layOut(room, aspects, { alwaysGrid })
  const stacks = shown.length > 1 && layOut(room, aspects).columns === 1
  const color = fullScreen.on ? 'white' : 'headerText'
  const bare = {
    backgroundColor: black,
    paddingTop: top,
    paddingBottom: sideways ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right
  }

  return (
    <View
      style={[styles.fill, sideways && styles.across, fullScreen.on && bare]}
    >
      <View style={styles.fill} onLayout={onLayout}>
        <View style={[styles.grid, fullScreen.on && styles.centred]}>
          {shown.map((camera, index) => (
            <View key={camera.id} style={[styles.cell, { width: cellWidth }]}>
              <Tile camera={camera} style={tiles[index]} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.buttons, styles.bar, !sideways && styles.across]}>
        <View style={styles.slot}>
          {fullScreen.on && !stacks && <BackButton color={color} />}
          {stacks && (
            <Button
              variant={fullScreen.on ? 'primary' : 'outline'}
              icon={alwaysGrid ? Rows3 : LayoutGrid}
              label={t(alwaysGrid ? 'multiView.column' : 'multiView.grid')}
              onPress={() => setAlwaysGrid(!alwaysGrid)}
            />
          )}
        </View>
        {pages > 1 && (
          <Pager
            {...{ page, pages, color }}
            upright={sideways}
            onChange={setPage}
          />
        )}
        <FullScreenButton fullScreen={fullScreen} color={color} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  grid: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: GAP
  },
  centred: { alignContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  buttons: { alignItems: 'center', gap: 4 },
  shrinking: { flexShrink: 1 },
  bar: { justifyContent: 'space-between', padding: 4 },
  slot: { minWidth: 44, minHeight: 44 }
})
