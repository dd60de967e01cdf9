import { useTranslation } from 'react-i18next'
import { TextField } from 'src/components'

export default function ContactField() {
  const { t } = useTranslation()
  return (
    <TextField
      name="inviteeContact"
      label={t('sharing.contact')}
      helper={t('sharing.contactHelp')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  )
}
