import { useTranslation } from 'react-i18next'
import { useAccountQuery } from 'src/api/account'
import { QueryState, Row, Screen, Section } from 'src/components'

export default function Account() {
  const { t } = useTranslation()
  return (
    <Screen narrow title={t('shell.account')}>
      <QueryState query={useAccountQuery()}>
        {(user) => (
          <Section>
            <Row
              title={user.displayName}
              description={user.email ?? user.phone}
            />
          </Section>
        )}
      </QueryState>
    </Screen>
  )
}
