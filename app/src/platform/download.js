import BlobUtil from 'react-native-blob-util'
import uuid from 'react-native-uuid'
import { failure } from 'src/api/errors'
import i18n from 'src/i18n'

async function fetchTo(path, { url, headers, patienceMs }) {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers)
  // On Android, the library would wait for ever for the rest of a file.
  let timer
  function waitForMore() {
    clearTimeout(timer)
    timer = setTimeout(() => task.cancel(), patienceMs)
  }
  waitForMore()
  const response = await task
    .progress(waitForMore)
    .catch(() => Promise.reject(failure('offline')))
    .finally(() => clearTimeout(timer))
  // It saves an error page as readily as a clip.
  if (response.info().status !== 200)
    throw { status: 'refused', message: i18n.t('events.library.refused') }
}

/**
 * Downloads `url` into a file called `name`, which exists only until `handle(path)` is done.
 * Rejects with `{status, message}` if the server refuses, or is silent for `patienceMs`.
 */
export async function withDownload({ name, ...request }, handle) {
  const folder = `${BlobUtil.fs.dirs.CacheDir}/${uuid.v4()}`
  const path = `${folder}/${name}`
  await BlobUtil.fs.mkdir(folder)
  try {
    await fetchTo(path, request)
    return await handle(path)
  } finally {
    await BlobUtil.fs.unlink(folder)
  }
}
