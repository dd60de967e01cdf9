import { AppRegistry } from 'react-native'
import App from 'src/App'
import { openWhenReady } from 'src/navigation'
import { onNotificationTap } from 'src/platform/notifications'
import { createStore } from 'src/store'

// A browser refuses it until it trusts the server. The app then runs without it.
navigator.serviceWorker?.register('/app/worker.js').catch(console.warn)
onNotificationTap(openWhenReady)

AppRegistry.registerComponent('main', () => App)
AppRegistry.runApplication('main', {
  rootTag: document.getElementById('root'),
  initialProps: { store: createStore() }
})
