import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import { openFromHome } from 'src/navigation'
import {
  askingNeedsTap,
  backgroundKind,
  keepAlive,
  stopKeepingAlive
} from 'src/platform/notifications'
import { checkPermission, requestPermission } from 'src/platform/permissions'
import { usePref } from 'src/store/prefs'
import { showError, showToast } from 'src/toasts'

// Undefined until the list is known.
const anyCamera = {
  selectFromResult: ({ data }) => ({ hasCamera: data && data.length > 0 })
}

const ask = () => requestPermission('notifications').catch(showError)

/** Asks for notifications, and says what this kind of device cannot do. */
async function introduceAlerts(t) {
  const undecided = (await checkPermission('notifications')) === 'denied'
  const body = t(`account.background.${backgroundKind}`)
  if (undecided && askingNeedsTap) {
    showToast({
      title: t('alerts.offer'),
      body,
      action: { label: t('alerts.allow'), onPress: ask }
    })
  } else if (undecided) {
    await ask()
  }
  if (backgroundKind === 'ios') {
    const action = {
      label: t('alerts.options'),
      onPress: () => openFromHome('Account')
    }
    showToast({ title: t('alerts.iosLimit'), body, action })
  }
}

function useIntroduction(hasCamera) {
  const { t } = useTranslation()
  const [done, setDone] = usePref('askedToNotify')

  useEffect(() => {
    if (!hasCamera || done) return
    setDone(true)
    introduceAlerts(t).catch(showError)
  }, [hasCamera, done, setDone, t])
}

function useKeepAlive(hasCamera) {
  const { t } = useTranslation()
  const [wanted] = usePref('backgroundAlerts')
  const needed = wanted && hasCamera

  useEffect(() => {
    if (needed === false) stopKeepingAlive().catch(showError)
    if (!needed) return
    // Android lets only a visible app start the service. It is not stopped on
    // unmount: outliving the screen is what it is for.
    const start = (state) =>
      state !== 'background' &&
      keepAlive({
        title: t('alerts.watching'),
        body: t('alerts.watchingBody')
      }).catch(showError)
    start(AppState.currentState)
    const subscription = AppState.addEventListener('change', start)
    return () => subscription.remove()
  }, [needed, t])
}

/** Once there is a camera that could raise an alert, gets what the system needs to deliver it. */
export function useAlertAccess() {
  const { hasCamera } = useCamerasQuery(undefined, anyCamera)
  useIntroduction(hasCamera)
  useKeepAlive(hasCamera)
}
