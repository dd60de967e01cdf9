import i18n from 'src/i18n'
import { openSettings } from 'src/platform/permissions'
import { saveToLibrary } from 'src/platform/photoLibrary'
import { showError, showSuccess, showToast } from 'src/toasts'

/** `saveToLibrary`, with its outcome shown. It never rejects. */
export async function saveWithToast(file) {
  try {
    showSuccess(await saveToLibrary(file))
  } catch (error) {
    if (error.status !== 'denied') return showError(error)
    const action = {
      label: i18n.t('common.openSettings'),
      onPress: () => openSettings().catch(showError)
    }
    showToast({ tone: 'warning', title: error.message, action })
  }
}
