export * from './flow.js'
export * from './messages.js'
export * from './packets.js'
export * from './series.js'
