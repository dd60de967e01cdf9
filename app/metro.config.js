const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const protocol = path.join(__dirname, '../protocol')

function unalias(name) {
  if (name === 'protocol') return path.join(protocol, 'index.js')
  return name.startsWith('src/') ? path.join(__dirname, name) : name
}

const config = getDefaultConfig(__dirname)
config.watchFolders.push(protocol)
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, unalias(name), platform)

module.exports = config
