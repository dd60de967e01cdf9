import UserRound from 'lucide-react-native/icons/user-round'
import Account from 'src/views/Account/Account'
import Forgot from 'src/views/Auth/Forgot'
import Register from 'src/views/Auth/Register'
import SignIn from 'src/views/Auth/SignIn'
import Verify from 'src/views/Auth/Verify'

/**
 * Every screen. `path` is its address under /app/ in a browser. `menu` lists it
 * in the sidebar, in this order. `ownerOnly` closes it to family members.
 * The first screen for each state, signed in or out, is where that state begins.
 */
export const routes = [
  {
    name: 'Account',
    path: 'account',
    view: Account,
    menu: { icon: UserRound, label: 'shell.account' }
  },
  { name: 'SignIn', path: 'sign-in', view: SignIn, signedOut: true },
  { name: 'Register', path: 'register', view: Register, signedOut: true },
  { name: 'Verify', path: 'verify', view: Verify, signedOut: true },
  { name: 'Forgot', path: 'forgot', view: Forgot, signedOut: true }
]
