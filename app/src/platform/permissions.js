import { Platform } from 'react-native'
import {
  checkMultiple,
  checkNotifications,
  openSettings as openAppSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications
} from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS

function systemPermissions(name) {
  if (Platform.OS === 'ios') {
    return {
      microphone: [IOS.MICROPHONE],
      bluetooth: [IOS.BLUETOOTH],
      // Add-only is not enough: camera-roll reads back what it has saved.
      photos: [IOS.PHOTO_LIBRARY]
    }[name]
  }
  return {
    microphone: [ANDROID.RECORD_AUDIO],
    // Before Android 12, a Bluetooth scan counts as finding the location.
    bluetooth:
      Platform.Version >= 31
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
    // From Android 10, adding to the photo library needs no permission.
    photos: Platform.Version >= 29 ? [] : [ANDROID.WRITE_EXTERNAL_STORAGE]
  }[name]
}

function worstOf(statuses) {
  const all = Object.values(statuses)
  return (
    ['unavailable', 'blocked', 'denied'].find((status) =>
      all.includes(status)
    ) ?? 'granted'
  )
}

async function statusOf(name, forNotifications, forOthers) {
  if (name === 'notifications')
    return worstOf([(await forNotifications()).status])
  const permissions = systemPermissions(name)
  if (!permissions.length) return 'granted'
  const status = worstOf(await forOthers(permissions))
  // An iPhone also says `unavailable` while Bluetooth is merely off. The scan tells which, and notices when it comes on.
  const scanDecides = Platform.OS === 'ios' && name === 'bluetooth'
  return scanDecides && status === 'unavailable' ? 'granted' : status
}

export const checkPermission = (name) =>
  statusOf(name, checkNotifications, checkMultiple)

export const requestPermission = (name) =>
  statusOf(
    name,
    () => requestNotifications(['alert', 'sound']),
    requestMultiple
  )

export const openSettings = () => openAppSettings('application')
