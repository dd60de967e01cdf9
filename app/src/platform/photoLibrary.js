import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import { TIMEOUT_MS } from 'src/api/client'
import i18n from 'src/i18n'
import { withDownload } from 'src/platform/download'
import { fileName } from 'src/platform/fileName'
import { requestPermission } from 'src/platform/permissions'

const refusal = (status) => ({
  status,
  message: i18n.t(`events.library.${status}`)
})

/**
 * Downloads a `photo` or `video` into the photo library, and resolves with a
 * sentence that says so. Rejects with `{status, message}`; `denied` is for the permission.
 */
export async function saveToLibrary({ url, headers, kind, name }) {
  if ((await requestPermission('photos')) !== 'granted') throw refusal('denied')
  await withDownload(
    { url, headers, name: fileName(name, kind), patienceMs: TIMEOUT_MS },
    (path) =>
      CameraRoll.saveAsset(`file://${encodeURI(path)}`, { type: kind }).catch(
        () => Promise.reject(refusal('failed'))
      )
  )
  return i18n.t('events.library.saved')
}
