import { Text } from '@gluestack-ui/themed'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { ANY_CAMERA } from 'src/components/AddCamera/progress'
import { sendByBluetooth } from 'src/components/AddCamera/sendByBluetooth'

export default function BluetoothSender({
  device,
  sealed,
  answered,
  onReply,
  onFail
}) {
  const { t } = useTranslation()
  // Once the camera has the message, it can finish without the link.
  const onLost = useEffectEvent(() => answered || onFail({ reason: 'link' }))

  useEffect(() => {
    const control = new AbortController()
    const { signal } = control
    const onResult = (status) => onReply({ tag: ANY_CAMERA, status })
    sendByBluetooth(device, sealed, { signal, onResult }).catch(
      () => signal.aborted || onLost()
    )
    return () => control.abort()
  }, [device, sealed, onReply])

  return (
    <Text size="sm">
      {t('setup.bluetooth.stayClose', {
        name: device.name ?? t('setup.bluetooth.unnamed')
      })}
    </Text>
  )
}
