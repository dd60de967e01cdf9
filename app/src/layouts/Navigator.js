import { useNavigationState } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'
import CrashGuard from 'src/layouts/CrashGuard'
import OwnerOnly from 'src/layouts/OwnerOnly'
import SignedIn from 'src/layouts/SignedIn'
import { isHiddenByMenu } from 'src/navigation'
import { routes } from 'src/routes'
import { selectToken } from 'src/store/session'

const Stack = createNativeStackNavigator()
const entries = routes.filter((route) => route.menu)

function Slot({ route, children }) {
  const left = useNavigationState((state) => isHiddenByMenu(state, route.key))
  return left ? null : <CrashGuard>{children}</CrashGuard>
}

const screenLayout = ({ route, children }) => (
  <Slot route={route}>{children}</Slot>
)

const ownerLayout = ({ route, children }) => (
  <Slot route={route}>
    <OwnerOnly cameraId={route.params.cameraId}>{children}</OwnerOnly>
  </Slot>
)

const signedInLayout = ({ state, children }) => (
  <SignedIn state={state} entries={entries}>
    {children}
  </SignedIn>
)

export default function Navigator() {
  const signedIn = Boolean(useSelector(selectToken))
  return (
    <Stack.Navigator
      // A link that was opened before sign-in is followed after it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      layout={signedIn ? signedInLayout : undefined}
    >
      {routes
        .filter(
          ({ signedOut = false, always }) => always || signedOut !== signedIn
        )
        .map(({ name, view, ownerOnly }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={view}
            layout={ownerOnly ? ownerLayout : screenLayout}
          />
        ))}
    </Stack.Navigator>
  )
}
