// First, since it supplies URL and TextDecoder on Hermes.
import 'expo'
import { AppRegistry } from 'react-native'
import App from 'src/App'
import { openWhenReady } from 'src/navigation'
import { onNotificationTap } from 'src/platform/notifications'
import { createStore } from 'src/store'

onNotificationTap(openWhenReady)

const store = createStore()
AppRegistry.registerComponent('main', () => () => <App store={store} />)
