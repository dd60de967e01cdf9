export * from './closing.js'
export * from './flow.js'
export * from './messages.js'
export * from './packets.js'
