import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import { useSnooze } from 'src/components/Groups/useSnooze'
import { formatMoment } from 'src/dates'
import { useOnline } from 'src/store/connection'

/** Shown while `group` is snoozed, or without one, while all cameras are. */
export default function SnoozeNote({ group }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [until, setUntil] = useSnooze(group)
  if (!until) return null
  return (
    <Note
      tone="warning"
      icon={BellOff}
      title={t(group ? 'groups.snooze.until' : 'groups.snooze.allUntil', {
        time: formatMoment(until)
      })}
      action={
        <Button
          variant="outline"
          label={t('groups.actions.endSnooze')}
          disabled={!online}
          onPress={() => setUntil(null)}
        />
      }
    >
      {t('groups.snooze.meanwhile')}
    </Note>
  )
}
