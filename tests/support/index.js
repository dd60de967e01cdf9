export {
  PASSWORD,
  apiClient,
  connectSocket,
  until
} from '../../server/testing.js'
export * from './browser.js'
export * from './home.js'
export * from './media.js'
export * from './processes.js'
export * from './screens.js'
