// babel-preset-expo wraps React Native's preset and adds the worklets plugin.
module.exports = { presets: ['babel-preset-expo'] }
