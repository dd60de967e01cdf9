// First, since it supplies URL and TextDecoder on Hermes.
import 'expo'
import { AppRegistry } from 'react-native'
import App from 'src/App'
import { createStore } from 'src/store'

const store = createStore()
AppRegistry.registerComponent('main', () => () => <App store={store} />)
