import { AppRegistry } from 'react-native'
import App from 'src/App'
import { createStore } from 'src/store'

AppRegistry.registerComponent('main', () => App)
AppRegistry.runApplication('main', {
  rootTag: document.getElementById('root'),
  initialProps: { store: createStore() }
})
