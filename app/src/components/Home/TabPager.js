import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { TabView } from 'react-native-tab-view'

/** Swipes between `tabs`. Only the open tab, its neighbours and the first are drawn. */
export function TabPager({ tabs, index, onSelect, renderTab }) {
  const [swiping, setSwiping] = useState(false)
  // The neighbours are needed for a swipe, so they can wait until the open tab is on screen.
  const settled = useDeferredValue(index)

  function renderScene({ route, layout }) {
    const place = tabs.indexOf(route)
    const open = place === index
    const kept = place === 0 || Math.abs(place - settled) <= 1
    if (!open && !kept) return null
    return (
      <View
        role="tabpanel"
        inert={!open}
        // A swipe by mouse would otherwise end as a click on the card under it.
        style={[styles.scene, swiping && styles.untouchable]}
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
      onSwipeStart={() => setSwiping(true)}
      onSwipeEnd={() => setSwiping(false)}
    />
  )
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  untouchable: { pointerEvents: 'none' }
})
