import Baby from 'lucide-react-native/icons/baby'
import BedDouble from 'lucide-react-native/icons/bed-double'
import Briefcase from 'lucide-react-native/icons/briefcase'
import Building from 'lucide-react-native/icons/building'
import Car from 'lucide-react-native/icons/car'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Fence from 'lucide-react-native/icons/fence'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Sofa from 'lucide-react-native/icons/sofa'
import Store from 'lucide-react-native/icons/store'
import Tractor from 'lucide-react-native/icons/tractor'
import Trees from 'lucide-react-native/icons/trees'
import Warehouse from 'lucide-react-native/icons/warehouse'

const ICONS = {
  folder: Folder,
  house: House,
  door: DoorOpen,
  sofa: Sofa,
  kitchen: CookingPot,
  bed: BedDouble,
  baby: Baby,
  garden: Trees,
  car: Car,
  garage: Warehouse,
  office: Briefcase,
  pets: PawPrint,
  gate: Fence,
  shop: Store,
  farm: Tractor,
  building: Building
}

/** A newer server may know an icon that this app does not. */
export const groupIcon = (name) => ICONS[name] ?? Folder
