import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import {
  askingNeedsTap,
  keepAlive,
  stopKeepingAlive
} from 'src/platform/notifications'
import { checkPermission, requestPermission } from 'src/platform/permissions'
import { usePref } from 'src/store/prefs'
import { showError, showToast } from 'src/toasts'

const anyCamera = {
  selectFromResult: ({ data }) => ({ hasCamera: data?.length > 0 })
}

function useFirstAsk(hasCamera) {
  const { t } = useTranslation()
  const [asked, setAsked] = usePref('askedToNotify')

  useEffect(() => {
    if (!hasCamera || asked) return
    setAsked(true)
    const ask = () => requestPermission('notifications').catch(showError)
    checkPermission('notifications').then((status) => {
      if (status !== 'denied') return
      if (!askingNeedsTap) return ask()
      showToast({
        title: t('alerts.offer'),
        action: { label: t('alerts.allow'), onPress: ask }
      })
    }, showError)
  }, [hasCamera, asked, setAsked, t])
}

function useKeepAlive(hasCamera) {
  const { t } = useTranslation()
  const [wanted] = usePref('backgroundAlerts')
  const needed = hasCamera && wanted

  useEffect(() => {
    if (!wanted) stopKeepingAlive()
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
  }, [needed, wanted, t])
}

/** Once there is a camera that could raise an alert, gets what the system needs to deliver it. */
export function useAlertAccess() {
  const { hasCamera } = useCamerasQuery(undefined, anyCamera)
  useFirstAsk(hasCamera)
  useKeepAlive(hasCamera)
}
