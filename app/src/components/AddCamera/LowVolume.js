import Volume1 from 'lucide-react-native/icons/volume-1'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Note } from 'src/components'
import { readVolume } from 'src/platform/volume'

const LOUD_ENOUGH = 0.9
const READ_EVERY_MS = 500

/** Asks for more volume on a phone that lets the app read it but not set it. */
export default function LowVolume() {
  const { t } = useTranslation()
  const [volume, setVolume] = useState(1)

  useEffect(() => {
    if (!readVolume) return
    const read = () => readVolume().then(setVolume)
    const timer = setInterval(read, READ_EVERY_MS)
    read()
    return () => clearInterval(timer)
  }, [])

  if (volume >= LOUD_ENOUGH) return null
  return (
    <Note tone="warning" icon={Volume1}>
      {t('setup.sound.lowVolume', { percent: Math.round(volume * 100) })}
    </Note>
  )
}
