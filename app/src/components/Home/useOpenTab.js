import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { ALL } from 'src/components/Home/tabs'
import { usePref } from 'src/store/prefs'

/** The open tab's index, and a function that opens one by key. It is remembered; a link may ask for another. */
export function useOpenTab(tabs) {
  const navigation = useNavigation()
  const asked = useRoute().params?.tab
  const [remembered, open] = usePref('lastTab')
  const index = tabs.findIndex(({ key }) => key === (asked ?? remembered))

  useEffect(() => {
    if (index < 0) open(ALL)
    else if (asked) open(asked)
    if (asked) navigation.setParams({ tab: undefined })
  }, [asked, index, navigation, open])

  return [Math.max(index, 0), open]
}
