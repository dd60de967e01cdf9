import { fromByteArray } from 'base64-js'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { chime, REPLY_MS, REPLY_STATUSES, soundWav } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Button, IconButton, Row, Section } from 'src/components'
import { openSettings } from 'src/platform/permissions'
import { loadSound } from 'src/platform/sound'
import { showError } from 'src/toasts'

async function preview(status) {
  const sound = await loadSound(fromByteArray(soundWav(chime(status))))
  const stop = await sound.play()
  await new Promise((resolve) => setTimeout(resolve, REPLY_MS))
  stop()
  await sound.unload()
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
      {denied && openSettings && (
        <Button
          variant="link"
          label={t('setup.chimes.allow')}
          onPress={openSettings}
        />
      )}
    </>
  )
}
