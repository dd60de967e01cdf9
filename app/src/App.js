import { getPathFromState, getStateFromPath } from '@react-navigation/native'
import Navigator from 'src/layouts/Navigator'
import Providers from 'src/layouts/Providers'
import { routes } from 'src/routes'

// React Navigation calls Home `/app`, which is outside the scope of the home-screen app and of its offline copy.
const inScope = (path) => path?.replace(/^\/app(?!\/)/, '/app/')

const linking = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: Object.fromEntries(routes.map(({ name, path }) => [name, path]))
  },
  getPathFromState: (state, config) => inScope(getPathFromState(state, config)),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config)
    state?.routes.forEach((route) => (route.path = inScope(route.path)))
    return state
  }
}

export default function App({ store }) {
  return (
    <Providers store={store} linking={linking}>
      <Navigator />
    </Providers>
  )
}
