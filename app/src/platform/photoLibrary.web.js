import { failure } from 'src/api/errors'
import i18n from 'src/i18n'
import { fileName } from 'src/platform/fileName'

// The browser reads the file some time after the click.
const KEEP_MS = 60_000

export async function saveToLibrary({ url, headers, kind, name }) {
  const offline = () => Promise.reject(failure('offline'))
  const response = await fetch(url, { headers }).catch(offline)
  if (!response.ok)
    throw { status: 'refused', message: i18n.t('events.library.refused') }
  const href = URL.createObjectURL(await response.blob().catch(offline))
  Object.assign(document.createElement('a'), {
    href,
    download: fileName(name, kind)
  }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS)
  return i18n.t('events.library.downloaded')
}
