import Activity from 'lucide-react-native/icons/activity'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import PersonStanding from 'lucide-react-native/icons/person-standing'

export const TYPE_STYLES = {
  motion: { icon: Activity, tone: 'info' },
  human: { icon: PersonStanding, tone: 'warning' },
  sound: { icon: AudioLines, tone: 'success' },
  unknown: { icon: Activity, tone: 'info' }
}

export function describeLength({ durationSec, clipStatus }, t) {
  if (!durationSec)
    return t(clipStatus === 'uploading' ? 'events.ongoing' : 'events.cutShort')
  const minutes = Math.floor(durationSec / 60)
  return t(minutes ? 'events.minutes' : 'events.seconds', {
    minutes,
    seconds: durationSec % 60
  })
}
