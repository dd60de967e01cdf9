import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useCamerasQuery } from 'src/api/cameras'
import { bindCamera } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { showToast } from 'src/toasts'

/** `add({serial, token})` binds one camera; `onAdded` takes its results and leaves the screen. */
export function useAdding({ groupId, cameraId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const call = useCall()
  const { data: known = [] } = useCamerasQuery()

  async function add(proof) {
    const camera = await call(bindCamera, proof)
    // Binding an owned camera again changes only its Wi-Fi.
    return { camera, isNew: !known.some(({ id }) => id === camera.id) }
  }

  function onAdded(results) {
    for (const { camera } of results.filter(({ isNew }) => !isNew)) {
      showToast({
        tone: 'success',
        title: t('setup.change.done', { name: camera.name })
      })
    }
    const [first, ...more] = results
      .filter(({ isNew }) => isNew)
      .map(({ camera }) => camera.id)
    if (first)
      navigation.replace('NameCamera', nameParams(first, more, groupId))
    else if (cameraId) navigation.popTo('CameraSettings', { cameraId })
    else navigation.popTo('Home')
  }

  return { add, onAdded }
}

/** `more` lists the cameras to name after this one. Empty values stay out of the address. */
export const nameParams = (cameraId, more, groupId) => ({
  cameraId,
  ...(groupId && { groupId }),
  ...(more.length > 0 && { more: more.join() })
})
