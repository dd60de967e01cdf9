import Bug from 'lucide-react-native/icons/bug'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { Button, EmptyState, Screen } from 'src/components'
import { reportCrash } from 'src/diagnostics/crashReports'

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <Screen narrow title={t('common.appName')}>
      <EmptyState
        icon={Bug}
        title={t('shell.crashed')}
        description={t('shell.crashedWhy')}
        action={
          <Button
            label={t('common.retry')}
            onPress={() => resetErrorBoundary()}
          />
        }
      />
    </Screen>
  )
}

/** Keeps the menu and alerts working when one screen fails. */
export default function CrashGuard({ children }) {
  const dispatch = useDispatch()
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => dispatch(reportCrash(error))}
    >
      {children}
    </ErrorBoundary>
  )
}
