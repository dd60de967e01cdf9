import { useIsFocused, useNavigation } from '@react-navigation/native'
import { membersOf } from 'protocol'
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState
} from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import LinkRow from 'src/components/Live/LinkRow'
import LiveControls from 'src/components/Live/LiveControls'
import { Hint, Warnings } from 'src/components/Live/LiveNotes'
import PictureOverlay from 'src/components/Live/PictureOverlay'
import RecentEvents from 'src/components/Live/RecentEvents'
import Stage from 'src/components/Live/Stage'
import { useFading } from 'src/components/Live/useFading'
import { useLive } from 'src/components/Live/useLive'
import { useOnline } from 'src/store/connection'
import { useColors, useWide } from 'src/theme'

// The header, the title and the controls stay in view with the picture.
const AROUND_PICTURE = 240
const MIN_PICTURE_HEIGHT = 200
const SIDE_BY_SIDE = 1200
const HEAD_START_MS = 400

/** The cameras of `camera`'s group, in the user's order. Those in no group count as one. */
function useGroupOf({ groupId }) {
  const { data: cameras } = useCamerasQuery()
  return useMemo(() => membersOf({ cameras }, groupId), [cameras, groupId])
}

/** False for a moment after each change of camera, so that its video has the processor and the network to itself. */
function useSettled(cameraId) {
  const [settledId, setSettledId] = useState()
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(cameraId), HEAD_START_MS)
    return () => clearTimeout(timer)
  }, [cameraId])
  return settledId === cameraId
}

export default function LivePanel({ camera, aspect, fullScreen }) {
  const navigation = useNavigation()
  const focused = useIsFocused()
  const online = useOnline()
  const { black } = useColors()
  const wide = useWide()
  const { width, height } = useWindowDimensions()
  const live = useLive(camera)
  const cameras = useGroupOf(camera)
  const index = cameras.findIndex(({ id }) => id === camera.id)
  const goTo = useCallback(
    (next) => navigation.setParams({ cameraId: cameras[next].id }),
    [navigation, cameras]
  )
  const { state } = live.status
  const settled = useSettled(camera.id)
  // The player is drawn first, and the rest while it waits for the server.
  const drawRest = useDeferredValue(true, false)
  const full = fullScreen.on
  const fading = useFading({
    needed: state !== 'playing' || (full && live.talk.state !== 'idle'),
    subject: `${camera.id} ${full}`
  })

  const beside = width >= SIDE_BY_SIDE
  const maxHeight = Math.max(
    MIN_PICTURE_HEIGHT,
    height - AROUND_PICTURE + (beside ? 80 : 0)
  )
  const framed = [
    styles.frame,
    { aspectRatio: aspect, maxWidth: maxHeight * aspect },
    wide && styles.rounded
  ]

  // One tree serves every layout, so that turning the phone does not restart the video.
  return (
    <View
      style={
        full
          ? styles.fill
          : [beside ? styles.row : styles.column, wide && styles.padded]
      }
    >
      <View style={(full || beside) && styles.fill}>
        <View
          style={[full ? styles.fill : framed, { backgroundColor: black }]}
          onPointerMove={({ nativeEvent }) =>
            nativeEvent.pointerType === 'mouse' && fading.show()
          }
        >
          <Stage
            {...{ cameras, index, aspect }}
            inScrollView={!full}
            onChange={goTo}
            onTap={fading.toggle}
            renderPicture={({ id }, pane) =>
              (drawRest || pane.streams) && (
                <CameraPlayer
                  {...live.playerProps(id)}
                  {...pane}
                  active={focused}
                  standsBy={
                    id !== camera.id && settled && state !== 'connecting'
                  }
                />
              )
            }
          />
          {drawRest && (
            <PictureOverlay
              {...{ live, cameras, index, fullScreen, fading }}
              onChange={goTo}
            />
          )}
        </View>
      </View>
      {drawRest && !full && (
        <View
          style={[beside ? styles.side : styles.below, !wide && styles.padded]}
        >
          <LiveControls live={live} />
          <Warnings live={live} />
          <Hint live={live} />
          <LinkRow camera={camera} />
          {online && settled && <RecentEvents cameraId={camera.id} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  frame: { width: '100%', alignSelf: 'center' },
  side: { width: 320, gap: 12 },
  below: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: 12 },
  padded: { paddingHorizontal: 16 },
  rounded: { borderRadius: 8, overflow: 'hidden' }
})
