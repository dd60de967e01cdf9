import DeviceInfo from 'react-native-device-info'
import { deviceLabel, platformName } from 'src/platform/device'

test('a phone is known by its model and system, and a crash report by the system alone', () => {
  DeviceInfo.getModel.mockReturnValue('Model 9')
  DeviceInfo.getSystemName.mockReturnValue('System')
  DeviceInfo.getSystemVersion.mockReturnValue('18.1')
  expect(deviceLabel()).toBe('Model 9, System 18.1')
  expect(platformName()).toBe('System 18.1')
})
