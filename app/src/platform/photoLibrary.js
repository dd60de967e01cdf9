import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import BlobUtil from 'react-native-blob-util'
import uuid from 'react-native-uuid'
import { failure } from 'src/api/errors'
import i18n from 'src/i18n'
import { fileName } from 'src/platform/fileName'
import { requestPermission } from 'src/platform/permissions'

const refusal = (status) => ({
  status,
  message: i18n.t(`events.library.${status}`)
})

async function download(url, headers, path) {
  const response = await BlobUtil.config({ path })
    .fetch('GET', url, headers)
    .catch(() => Promise.reject(failure('offline')))
  // It saves an error page as readily as a clip.
  if (response.info().status !== 200) throw refusal('refused')
}

/**
 * Downloads a `photo` or `video` into the photo library, and resolves with a
 * sentence that says so. Rejects with `{status, message}`; `denied` is for the permission.
 */
export async function saveToLibrary({ url, headers = {}, kind, name }) {
  if ((await requestPermission('photos')) !== 'granted') throw refusal('denied')
  // The library takes the file's own name, so each download has a folder.
  const folder = `${BlobUtil.fs.dirs.CacheDir}/${uuid.v4()}`
  const file = fileName(name, kind)
  await BlobUtil.fs.mkdir(folder)
  try {
    await download(url, headers, `${folder}/${file}`)
    await CameraRoll.saveAsset(`file://${folder}/${encodeURIComponent(file)}`, {
      type: kind
    }).catch(() => Promise.reject(refusal('failed')))
  } finally {
    await BlobUtil.fs.unlink(folder)
  }
  return i18n.t('events.library.saved')
}
