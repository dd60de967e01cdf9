import { useTranslation } from 'react-i18next'
import { useAccountQuery } from 'src/api/account'
import { QueryState, Screen } from 'src/components'
import Administration from 'src/components/Account/Administration'
import AlertOptions from 'src/components/Account/AlertOptions'
import DeviceOptions from 'src/components/Account/DeviceOptions'
import Leaving from 'src/components/Account/Leaving'
import Profile from 'src/components/Account/Profile'
import ServerFacts from 'src/components/Account/ServerFacts'
import Sessions from 'src/components/Account/Sessions'

export default function Account() {
  const { t } = useTranslation()
  const account = useAccountQuery()
  return (
    <Screen narrow title={t('shell.account')}>
      <QueryState query={account}>
        {(user) => <Profile user={user} />}
      </QueryState>
      <AlertOptions />
      {account.data?.administrator && <Administration user={account.data} />}
      <DeviceOptions />
      <Sessions />
      <ServerFacts />
      <Leaving />
    </Screen>
  )
}
