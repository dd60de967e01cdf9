import { AppRegistry } from 'react-native'
import App from 'src/App'
import { openWhenReady } from 'src/navigation'
import { onNotificationTap } from 'src/platform/notifications'
import { createStore } from 'src/store'

onNotificationTap(openWhenReady)

AppRegistry.registerComponent('main', () => App)
AppRegistry.runApplication('main', {
  rootTag: document.getElementById('root'),
  initialProps: { store: createStore() }
})
