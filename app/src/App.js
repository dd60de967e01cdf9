import Navigator from 'src/layouts/Navigator'
import Providers from 'src/layouts/Providers'
import { routes } from 'src/routes'

const linking = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: Object.fromEntries(routes.map(({ name, path }) => [name, path]))
  }
}

export default function App({ store }) {
  return (
    <Providers store={store} linking={linking}>
      <Navigator />
    </Providers>
  )
}
