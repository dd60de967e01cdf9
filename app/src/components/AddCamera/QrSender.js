import { Text, VStack } from '@gluestack-ui/themed'
import { toByteArray } from 'base64-js'
import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { QrCode } from 'src/components'
import { PracticeHandOver } from 'src/components/AddCamera/Practice'
import { useForeground } from 'src/components/useForeground'
import { brighten } from 'src/platform/screen'

const LARGEST = 400
// Four modules of the smallest code, which is 25 wide.
const MARGIN = 4 / 25

export default function QrSender({ sealed, practice, offerPractice }) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const foreground = useForeground()
  const drawing = useRef(null)
  const segments = useMemo(() => [{ mode: 'byte', data: sealed }], [sealed])
  const size = Math.floor(Math.min(width - 32, height * 0.45, LARGEST))

  useEffect(() => {
    if (!foreground) return
    const brightened = brighten?.()
    return () => {
      brightened?.then((undo) => undo())
    }
  }, [foreground])

  const picture = () =>
    new Promise((resolve) => drawing.current.toDataURL(resolve)).then(
      toByteArray
    )
  const handOver = (
    <PracticeHandOver kind="picture" getBytes={picture} chosen={practice} />
  )

  return (
    <>
      {practice && handOver}
      <VStack space="md">
        <QrCode
          label={t('setup.qr.picture')}
          value={segments}
          size={size}
          quietZone={size * MARGIN}
          getRef={drawing}
        />
        {!practice && (
          <Text size="sm" textAlign="center">
            {t(brighten ? 'setup.qr.hold' : 'setup.qr.holdAndBrighten')}
          </Text>
        )}
      </VStack>
      {!practice && offerPractice && handOver}
    </>
  )
}
