import DeviceInfo from 'react-native-device-info'

export const platformName = () =>
  `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`

/** How this phone appears in the list of sessions. */
export const deviceLabel = () => `${DeviceInfo.getModel()}, ${platformName()}`
