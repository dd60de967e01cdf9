import { useDeferredValue, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { TabView } from 'react-native-tab-view'

// A phone's pager moves before JavaScript hears of the swipe, so it needs the neighbours drawn ahead.
const DRAWS_AHEAD = Platform.OS !== 'web'

/** Swipes between `tabs`. Only the open tab and its neighbours are ever drawn. */
export default function TabPager({ tabs, index, onSelect, renderTab }) {
  const [dragging, setDragging] = useState(false)
  const [sliding, setSliding] = useState(false)
  // The neighbours can wait until the open tab is on screen.
  const settled = useDeferredValue(index)

  function renderScene({ route, layout }) {
    const place = tabs.indexOf(route)
    const open = place === index
    const near = (DRAWS_AHEAD || sliding) && Math.abs(place - settled) <= 1
    if (!open && !near) return null
    return (
      <View
        role="tabpanel"
        inert={!open}
        // A swipe by mouse would otherwise end as a click on the card under it.
        style={[styles.scene, dragging && styles.untouchable]}
      >
        {renderTab(route, layout.width)}
      </View>
    )
  }

  return (
    <TabView
      navigationState={{ index, routes: tabs }}
      renderTabBar={() => null}
      renderScene={renderScene}
      animationEnabled={false}
      keyboardDismissMode="on-drag"
      onIndexChange={(next) => onSelect(tabs[next].key)}
      onSwipeStart={() => {
        setDragging(true)
        setSliding(true)
      }}
      onSwipeEnd={() => setDragging(false)}
      onTabSelect={() => setSliding(false)}
    />
  )
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  untouchable: { pointerEvents: 'none' }
})
