import { fromByteArray } from 'base64-js'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { chime, REPLY_MS, REPLY_STATUSES, soundWav } from 'protocol'
import { useTranslation } from 'react-i18next'
import { IconButton, Row, Section, SettingsButton } from 'src/components'
import { wait } from 'src/components/AddCamera/wait'
import { loadSound } from 'src/platform/sound'
import { showError } from 'src/toasts'

async function preview(status) {
  const sound = await loadSound(fromByteArray(soundWav(chime(status))))
  try {
    const stop = await sound.play()
    await wait(REPLY_MS)
    stop()
  } finally {
    await sound.unload()
  }
}

/** For a phone that cannot listen: its user tells the camera's answers apart by ear. */
export default function ChimeGuide({ denied }) {
  const { t } = useTranslation()
  return (
    <>
      <Section
        title={t('setup.chimes.title')}
        description={t('setup.chimes.description')}
      >
        {REPLY_STATUSES.map((status) => {
          const sound = t(`setup.chimes.${status}`)
          return (
            <Row
              key={status}
              title={sound}
              description={t(`setup.statuses.${status}`)}
              trailing={
                <IconButton
                  icon={Volume2}
                  label={t('setup.chimes.preview', { sound })}
                  onPress={() => preview(status).catch(showError)}
                />
              }
            />
          )
        })}
      </Section>
      {denied && (
        <SettingsButton variant="link" label={t('setup.chimes.allow')} />
      )}
    </>
  )
}
