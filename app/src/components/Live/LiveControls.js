import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Control from 'src/components/Live/Control'
import SnapshotButton from 'src/components/Live/SnapshotButton'
import TalkButton from 'src/components/Live/TalkButton'

/** Sound, Talk and Snapshot, for the `live` that `useLive` gives. */
export default function LiveControls({ live, overPicture }) {
  const { t } = useTranslation()
  const { camera, reachable, muted, talk } = live
  const { microphone, speaker } = camera.capabilities
  const held = live.status.soundNeedsTap && !muted
  return (
    <View style={[styles.row, overPicture && styles.wrapping]}>
      <Control
        overPicture={overPicture}
        icon={muted || held || !microphone ? VolumeX : Volume2}
        label={t(
          held ? 'live.tapForSound' : muted ? 'live.unmute' : 'live.mute'
        )}
        disabled={!reachable || !microphone}
        onPress={held ? live.passTap : () => live.setMuted(!muted)}
      />
      {camera.role !== 'guest' && (
        <TalkButton
          overPicture={overPicture}
          talk={talk}
          unheard={camera.speakerSilent}
          disabled={!reachable || !speaker}
        />
      )}
      <SnapshotButton
        overPicture={overPicture}
        camera={camera}
        disabled={!live.hasPicture}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    pointerEvents: 'box-none'
  },
  wrapping: { flexWrap: 'wrap' }
})
