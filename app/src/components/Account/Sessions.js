import { useTranslation } from 'react-i18next'
import { accountApi, useSessionsQuery } from 'src/api/account'
import { useCall } from 'src/api/useCall'
import { Badge, Button, QueryState, Row, Section } from 'src/components'
import { useTimeAgo } from 'src/components/useTimeAgo'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

function SessionRow({
  session: { id, current, deviceLabel, lastSeen, lastAlertAt }
}) {
  const { t } = useTranslation()
  const call = useCall()
  const online = useOnline()
  const time = useTimeAgo(lastSeen)
  const alertTime = useTimeAgo(lastAlertAt ?? lastSeen)
  const lastAlert = t(lastAlertAt ? 'account.lastAlert' : 'account.noAlert', {
    time: alertTime
  })
  const device = deviceLabel || t('account.unknownDevice')
  if (current)
    return (
      <Row
        title={device}
        description={lastAlert}
        trailing={<Badge label={t('account.thisDevice')} />}
      />
    )
  return (
    <Row
      title={device}
      description={`${t('account.lastSeen', { time })}\n${lastAlert}`}
      trailing={
        <Button
          variant="outline"
          label={t('account.signOut')}
          aria-label={t('account.signOutDevice', { device })}
          disabled={!online}
          onPress={() => call(accountApi.endSession, id).catch(showError)}
        />
      }
    />
  )
}

export default function Sessions() {
  const { t } = useTranslation()
  const sessions = useSessionsQuery(undefined, {
    refetchOnMountOrArgChange: true
  })
  return (
    <Section
      title={t('account.sessions')}
      description={t('account.sessionsWhy')}
    >
      <QueryState query={sessions}>
        {(list) =>
          [...list]
            .sort((a, b) => b.current - a.current)
            .map((session) => <SessionRow key={session.id} session={session} />)
        }
      </QueryState>
    </Section>
  )
}
