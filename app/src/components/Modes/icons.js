import CircleOff from 'lucide-react-native/icons/circle-off'
import DoorOpen from 'lucide-react-native/icons/door-open'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Film from 'lucide-react-native/icons/film'
import Moon from 'lucide-react-native/icons/moon'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Sofa from 'lucide-react-native/icons/sofa'

export const MODE_ICONS = { home: Sofa, away: DoorOpen, night: Moon }

export const GUARD_ICONS = {
  alert: ShieldCheck,
  record: Film,
  live: CircleOff,
  off: EyeOff
}
