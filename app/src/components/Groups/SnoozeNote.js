import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import { useArrange } from 'src/components/Groups/useArrangement'
import { formatMoment } from 'src/dates'
import { useOnline } from 'src/store/connection'

export default function SnoozeNote({ group }) {
  const { t } = useTranslation()
  const arrange = useArrange()
  const online = useOnline()
  const end = () =>
    arrange({ type: 'editGroup', id: group.id, snoozedUntil: null })
  return (
    <Note
      tone="warning"
      icon={BellOff}
      title={t('groups.snooze.until', {
        time: formatMoment(group.snoozedUntil)
      })}
      action={
        <Button
          variant="outline"
          label={t('groups.actions.endSnooze')}
          disabled={!online}
          onPress={end}
        />
      }
    >
      {t('groups.snooze.meanwhile')}
    </Note>
  )
}
