import Cctv from 'lucide-react-native/icons/cctv'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServer } from 'src/api/client'
import Icon from 'src/components/Icon'
import Picture from 'src/platform/Picture'
import { useColors } from 'src/theme'

/** Without `label` it is decoration. The icon stands in for a picture that is missing. */
export default function Thumbnail({ url, label, icon = Cctv, style }) {
  const colors = useColors()
  const { resolve } = useServer()
  const [brokenUrl, setBrokenUrl] = useState()
  const access = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true }
  return (
    <View
      {...access}
      style={[styles.frame, { backgroundColor: colors.selected }, style]}
    >
      <Icon as={icon} size={24} color="muted" />
      {Boolean(url) && url !== brokenUrl && (
        <Picture uri={resolve(url)} onError={() => setBrokenUrl(url)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: 4,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center'
  }
})
