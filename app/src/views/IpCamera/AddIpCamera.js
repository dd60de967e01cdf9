import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import { IpCameraFields, isWebcamAddress } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCamera } from 'src/api/cameras'
import { ipCamerasApi } from 'src/api/ipCameras'
import { useCall } from 'src/api/useCall'
import {
  Button,
  Form,
  Note,
  QueryState,
  Screen,
  SubmitButton
} from 'src/components'
import LoginFields from 'src/components/IpCamera/LoginFields'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import { deviceTimeZone } from 'src/dates'

function LoginForm({ address = '', onAdded }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ipCamera' })
  const call = useCall()
  const timeZone = deviceTimeZone()
  return (
    <Form
      schema={IpCameraFields}
      initialValues={{ address, subAddress: '', username: '', password: '' }}
      onSubmit={(fields) =>
        call(ipCamerasApi.addIpCamera, { ...fields, timeZone })
      }
      onDone={onAdded}
    >
      {({ isSubmitting }) => (
        <>
          {isWebcamAddress(address) ? (
            <Note>{t('webcam')}</Note>
          ) : (
            <LoginFields focus={address ? 'username' : 'address'} />
          )}
          <SubmitButton label={t(isSubmitting ? 'loggingIn' : 'connect')} />
        </>
      )}
    </Form>
  )
}

/** The new camera's live picture, under a line that turns green once it plays. */
function FirstPicture({ camera, onContinue }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ipCamera' })
  const [playing, setPlaying] = useState(false)
  return (
    <>
      {playing ? (
        <Note tone="success" title={t('connected')}>
          {camera.capabilities.speaker && t('canTalk')}
        </Note>
      ) : (
        <Note icon={LoaderCircle} title={t('waiting')} />
      )}
      <View style={styles.picture}>
        <CameraPlayer
          detailed
          cameraId={camera.id}
          onStatus={({ state }) => setPlaying(state === 'playing')}
        />
      </View>
      <Button label={t('next')} onPress={onContinue} />
    </>
  )
}

/** `address` and `name` are those of a discovered camera. `added` is its id once it is added. */
export default function AddIpCamera({ route, navigation }) {
  const { t } = useTranslation()
  const { address, name, groupId, added } = route.params ?? {}
  const query = useCamera(added)
  const goOn = () =>
    navigation.replace('NameCamera', {
      cameraId: added,
      ...(groupId && { groupId })
    })

  return (
    <Screen
      narrow
      title={t('ipCamera.title')}
      description={name}
      scrollKey={added}
    >
      {added ? (
        <QueryState query={query}>
          {(camera) => <FirstPicture camera={camera} onContinue={goOn} />}
        </QueryState>
      ) : (
        <LoginForm
          address={address}
          onAdded={({ id }) => navigation.setParams({ added: id })}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 560,
    aspectRatio: 16 / 9,
    alignSelf: 'center',
    borderRadius: 8,
    overflow: 'hidden'
  }
})
