import { StyleSheet, View } from 'react-native'
import { cardSnapshot } from 'src/api/snapshots'
import Picture from 'src/platform/Picture'
import { useColors } from 'src/theme'

const MAX_AGE_S = 60

/** Stands in for video that has yet to start: a snapshot, or plain slate. It asks for one only to `refresh`. */
export default function Still({ camera, refresh }) {
  const { id, rotation, video, guard } = camera
  const { slate } = useColors()
  const wanted = video && guard !== 'off'
  cardSnapshot.useQuerySubscription(
    { id, rotation },
    { skip: !refresh || !wanted, refetchOnMountOrArgChange: MAX_AGE_S }
  )
  const { currentData: uri } = cardSnapshot.useQueryState({ id, rotation })
  return (
    <View
      testID="still"
      style={[StyleSheet.absoluteFill, { backgroundColor: slate }]}
    >
      {wanted && Boolean(uri) && <Picture uri={uri} fit="contain" />}
    </View>
  )
}
