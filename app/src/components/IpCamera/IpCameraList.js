import { useNavigation, useRoute } from '@react-navigation/native'
import Cctv from 'lucide-react-native/icons/cctv'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Lock from 'lucide-react-native/icons/lock'
import Search from 'lucide-react-native/icons/search'
import Webcam from 'lucide-react-native/icons/webcam'
import { isWebcamAddress } from 'protocol'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useAccountQuery, useInfoQuery } from 'src/api/account'
import { messageOf } from 'src/api/errors'
import { useDiscoveredQuery } from 'src/api/ipCameras'
import { Badge, Row, Section } from 'src/components'
import { useForeground } from 'src/components/useForeground'
import { useColors } from 'src/theme'

const SEARCH_EVERY_MS = 4000

const useListText = () =>
  useTranslation(undefined, { keyPrefix: 'ipCamera.list' }).t

/** The server searches its network only while this is on screen. */
function Discovered({ onChoose }) {
  const t = useListText()
  const colors = useColors()
  const { data: cameras, error } = useDiscoveredQuery(undefined, {
    skip: !useForeground(),
    pollingInterval: SEARCH_EVERY_MS,
    refetchOnMountOrArgChange: true
  })

  if (!cameras && !error)
    return (
      <Row
        leading={<ActivityIndicator aria-hidden color={colors.primary} />}
        title={t('searching')}
      />
    )
  if (!cameras?.length)
    return (
      <Row
        icon={Search}
        title={t(error ? 'failed' : 'none')}
        description={error ? messageOf(error) : t('noneWhy')}
      />
    )
  return cameras.map(({ address, name, model, added }) => {
    const isWebcam = isWebcamAddress(address)
    const details = [!name.includes(model) && model, address].filter(Boolean)
    return (
      <Row
        key={address}
        icon={isWebcam ? Webcam : Cctv}
        title={name}
        description={isWebcam ? t('webcam') : details.join(' · ')}
        trailing={added && <Badge tone="success" label={t('added')} />}
        onPress={added ? undefined : () => onChoose({ address, name })}
      />
    )
  })
}

/** Add Camera's way in for IP cameras. */
export default function IpCameraList() {
  const t = useListText()
  const navigation = useNavigation()
  const { groupId } = useRoute().params ?? {}
  const { data: account } = useAccountQuery()
  const { data: info } = useInfoQuery()
  const open = (camera) =>
    navigation.navigate('AddIpCamera', {
      ...camera,
      ...(groupId && { groupId })
    })

  if (!account || !info || info.demo) return null
  return (
    <Section title={t('title')} description={t('description')}>
      {account.administrator ? (
        <>
          <Discovered onChoose={open} />
          <Row
            icon={Keyboard}
            title={t('type')}
            description={t('typeWhy')}
            onPress={() => open()}
          />
        </>
      ) : (
        <Row
          icon={Lock}
          title={t('adminOnly')}
          description={t('adminOnlyWhy')}
        />
      )}
    </Section>
  )
}
