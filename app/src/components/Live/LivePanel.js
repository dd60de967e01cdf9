import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button, Note, Row, Section } from 'src/components'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import LiveControls from 'src/components/Live/LiveControls'
import LiveMark from 'src/components/Live/LiveMark'
import { useCameraLinks } from 'src/components/Live/useCameraLinks'
import { useTalk } from 'src/components/Live/useTalk'
import { usePref } from 'src/store/prefs'
import { useWide } from 'src/theme'

const WITH_PICTURE = ['playing', 'stalled']
const REACHABLE = [...WITH_PICTURE, 'noVideo']
// The header, the title and the controls stay in view with the picture.
const AROUND_PICTURE = 300
const MIN_PICTURE_HEIGHT = 240
const SIDE_BY_SIDE = 1200

export default function LivePanel({ camera }) {
  const { t } = useTranslation()
  const wide = useWide()
  const focused = useIsFocused()
  const { width, height } = useWindowDimensions()
  const beside = width >= SIDE_BY_SIDE
  const [quality, setQuality] = usePref('quality')
  const [muted, setMuted] = usePref('muted')
  const [{ state, slow }, setStatus] = useState({ state: 'connecting' })
  const reachable = REACHABLE.includes(state)
  const talk = useTalk(camera.id, reachable)
  const links = useCameraLinks(camera)
  const maxWidth =
    (Math.max(MIN_PICTURE_HEIGHT, height - AROUND_PICTURE) * 16) / 9

  return (
    <View
      style={[
        beside ? styles.row : [styles.column, { maxWidth }],
        wide && styles.padded
      ]}
    >
      <View style={[wide && styles.rounded, beside && styles.main]}>
        <CameraPlayer
          detailed
          cameraId={camera.id}
          quality={quality}
          muted={muted || !camera.capabilities.microphone}
          active={focused}
          talking={talk.on}
          onState={(next, details) => setStatus({ state: next, ...details })}
          onTalk={talk.onChange}
        />
        {state === 'playing' && <LiveMark />}
      </View>
      <View
        style={[beside ? styles.side : styles.column, !wide && styles.padded]}
      >
        {slow && quality === 'HD' && (
          <Note
            tone="warning"
            title={t('live.slow.title')}
            action={
              <Button
                label={t('live.slow.action')}
                onPress={() => setQuality('SD')}
              />
            }
          >
            {t('live.slow.text')}
          </Note>
        )}
        <LiveControls
          camera={camera}
          reachable={reachable}
          hasPicture={WITH_PICTURE.includes(state)}
          muted={muted}
          onMute={setMuted}
          talk={talk}
        />
        <Section>
          {links.map(({ label, ...link }) => (
            <Row key={label} title={label} {...link} />
          ))}
        </Section>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', gap: 16 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  main: { flex: 1 },
  side: { width: 280, gap: 16 },
  padded: { paddingHorizontal: 16 },
  rounded: { borderRadius: 8, overflow: 'hidden' }
})
