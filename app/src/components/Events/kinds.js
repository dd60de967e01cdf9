import Activity from 'lucide-react-native/icons/activity'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Car from 'lucide-react-native/icons/car'
import PawPrint from 'lucide-react-native/icons/paw-print'
import PersonStanding from 'lucide-react-native/icons/person-standing'

/** For each of protocol's DETECTION_KINDS. */
export const KIND_STYLES = {
  motion: { icon: Activity, tone: 'info' },
  human: { icon: PersonStanding, tone: 'warning' },
  vehicle: { icon: Car, tone: 'info' },
  animal: { icon: PawPrint, tone: 'info' },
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
