import { useTranslation } from 'react-i18next'
import { QueryState, Screen } from 'src/components'
import GroupList from 'src/components/Groups/GroupList'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'

export default function Groups() {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('groups.title')}
      description={t('groups.description')}
      narrow
      scroll={false}
      padded={false}
    >
      <QueryState query={useArrangementQuery()}>
        {(arrangement) => <GroupList arrangement={arrangement} />}
      </QueryState>
    </Screen>
  )
}
