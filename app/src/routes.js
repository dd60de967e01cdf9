import Film from 'lucide-react-native/icons/film'
import Folders from 'lucide-react-native/icons/folders'
import House from 'lucide-react-native/icons/house'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import UserRound from 'lucide-react-native/icons/user-round'
import Users from 'lucide-react-native/icons/users'
import Account from 'src/views/Account/Account'
import AddCamera from 'src/views/AddCamera/AddCamera'
import NameCamera from 'src/views/AddCamera/NameCamera'
import NewRouter from 'src/views/AddCamera/NewRouter'
import Forgot from 'src/views/Auth/Forgot'
import Join from 'src/views/Auth/Join'
import Register from 'src/views/Auth/Register'
import SignIn from 'src/views/Auth/SignIn'
import Verify from 'src/views/Auth/Verify'
import CameraSettings from 'src/views/CameraSettings/CameraSettings'
import Detection from 'src/views/Detection/Detection'
import Events from 'src/views/Events/Events'
import Groups from 'src/views/Groups/Groups'
import Home from 'src/views/Home/Home'
import AddIpCamera from 'src/views/IpCamera/AddIpCamera'
import Live from 'src/views/Live/Live'
import Modes from 'src/views/Modes/Modes'
import MultiView from 'src/views/MultiView/MultiView'
import People from 'src/views/People/People'
import Sharing from 'src/views/Sharing/Sharing'

/**
 * Every screen. `path` is its address under /app/ in a browser. `menu` lists it
 * in the sidebar, in this order. `ownerOnly` closes it to family members.
 * The first screen for each state, signed in or out, is where that state begins.
 * One that is there `always` stays open through a sign-in.
 */
export const routes = [
  {
    name: 'Home',
    path: '',
    view: Home,
    menu: { icon: House, label: 'shell.home' }
  },
  {
    name: 'MultiView',
    path: 'multi',
    view: MultiView,
    menu: { icon: LayoutGrid, label: 'shell.multiView' }
  },
  {
    name: 'Events',
    path: 'events',
    view: Events,
    menu: { icon: Film, label: 'shell.events' }
  },
  { name: 'Live', path: 'cameras/:cameraId', view: Live },
  { name: 'Detection', path: 'cameras/:cameraId/detection', view: Detection },
  {
    name: 'Groups',
    path: 'groups',
    view: Groups,
    menu: { icon: Folders, label: 'shell.groups' }
  },
  { name: 'Modes', path: 'modes', view: Modes },
  {
    name: 'People',
    path: 'people',
    view: People,
    menu: { icon: Users, label: 'sharing.people' }
  },
  {
    name: 'Sharing',
    path: 'cameras/:cameraId/sharing',
    view: Sharing,
    ownerOnly: true
  },
  {
    name: 'CameraSettings',
    path: 'cameras/:cameraId/settings',
    view: CameraSettings,
    ownerOnly: true
  },
  {
    name: 'Account',
    path: 'account',
    view: Account,
    menu: { icon: UserRound, label: 'shell.account' }
  },
  { name: 'AddCamera', path: 'add', view: AddCamera },
  { name: 'AddIpCamera', path: 'add/ip', view: AddIpCamera },
  {
    name: 'NameCamera',
    path: 'cameras/:cameraId/name',
    view: NameCamera,
    ownerOnly: true
  },
  { name: 'NewRouter', path: 'new-router', view: NewRouter },
  { name: 'SignIn', path: 'sign-in', view: SignIn, signedOut: true },
  { name: 'Register', path: 'register', view: Register, signedOut: true },
  { name: 'Verify', path: 'verify', view: Verify, signedOut: true },
  { name: 'Forgot', path: 'forgot', view: Forgot, signedOut: true },
  { name: 'Join', path: 'join', view: Join, always: true }
]
