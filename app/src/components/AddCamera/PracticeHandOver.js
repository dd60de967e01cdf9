import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { handToPractice } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { Button, Note } from 'src/components'
import { usePractice } from 'src/components/AddCamera/usePractice'
import { showError } from 'src/toasts'

/** The practice camera has no lens or microphone, so the app hands it the picture or the sound. */
export default function PracticeHandOver({ kind, getBytes, chosen, atOnce }) {
  const { t } = useTranslation()
  const waiting = usePractice()
  const call = useCall()
  const [handed, setHanded] = useState(false)

  async function handOver() {
    setHanded(true)
    try {
      await call(handToPractice, { kind, bytes: await getBytes() })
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
