import { HStack } from '@gluestack-ui/themed'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useInfoQuery } from 'src/api/account'
import { pairingsApi, usePracticeCameraQuery } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { Button, Note } from 'src/components'
import { showError } from 'src/toasts'

/** The practice camera that waits to be added, `{serial, setupCode}`, or null. */
export function usePractice() {
  const offered = Boolean(useInfoQuery().data?.practice)
  const { data, error } = usePracticeCameraQuery(undefined, {
    skip: !offered,
    refetchOnMountOrArgChange: true
  })
  return (!error && data) || null
}

export function PracticeOffer({ onChoose }) {
  const { t } = useTranslation()
  const tryWith = (method, icon, variant) => (
    <Button
      {...{ icon, variant }}
      label={t(`setup.practice.try.${method}`)}
      onPress={() => onChoose({ method, practice: true })}
    />
  )
  return (
    <Note
      icon={FlaskConical}
      title={t('setup.practice.title')}
      action={
        <HStack space="sm" flexWrap="wrap">
          {tryWith('qr', QrCode, 'primary')}
          {tryWith('sound', AudioLines, 'outline')}
        </HStack>
      }
    >
      {t('setup.practice.description')}
    </Note>
  )
}

/** The practice camera has no lens or microphone, so the app hands it the picture or the sound. */
export function PracticeHandOver({ kind, getBytes, chosen, atOnce }) {
  const { t } = useTranslation()
  const waiting = usePractice()
  const call = useCall()
  const [handed, setHanded] = useState(false)

  async function handOver() {
    setHanded(true)
    try {
      await call(pairingsApi.handToPractice, { kind, bytes: await getBytes() })
    } catch (error) {
      showError(error)
      setHanded(false)
    }
  }

  const begin = useEffectEvent(handOver)
  useEffect(() => {
    if (atOnce) begin()
  }, [atOnce])

  if (!waiting) return null
  return (
    <Note
      icon={FlaskConical}
      action={
        <Button
          variant={chosen ? 'primary' : 'outline'}
          label={t(`setup.practice.${kind}`)}
          loading={handed}
          onPress={handOver}
        />
      }
    >
      {t(chosen ? `setup.practice.${kind}Help` : 'setup.practice.title')}
    </Note>
  )
}
