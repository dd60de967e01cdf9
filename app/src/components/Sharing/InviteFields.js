import { VStack } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import { Role } from 'protocol'
import { useTranslation } from 'react-i18next'
import {
  Caption,
  optionsOf,
  Segmented,
  TextField,
  VERBATIM
} from 'src/components'
import WhenField from 'src/components/WhenField'
import { addDays, atHour, dayOf } from 'src/dates'

export const NEW_INVITATION = {
  inviteeContact: '',
  role: 'family',
  until: null
}

const endOf = (day) => atHour(day, 24).toISOString()
const inAWeek = () => endOf(addDays(dayOf(Date.now()), 7))

/** A share's `role` and `until`, inside a Form. */
export function TermsFields() {
  const { t } = useTranslation()
  const { values, setValues } = useFormikContext()
  const { role, until } = values
  const change = (changes) => setValues({ ...values, ...changes })
  return (
    <VStack space="sm">
      <Segmented
        fill
        label={t('sharing.role')}
        options={optionsOf(Role.options, 'sharing.roles')}
        value={role}
        onChange={(role) =>
          change({
            role,
            until: role === 'guest' ? (until ?? inAWeek()) : null
          })
        }
      />
      <Caption>{t(`sharing.rights.${role}`)}</Caption>
      <Segmented
        fill
        label={t('sharing.end')}
        options={optionsOf(['never', 'day'], 'sharing.ends')}
        value={until ? 'day' : 'never'}
        onChange={(end) =>
          change({ until: end === 'day' ? (until ?? inAWeek()) : null })
        }
      />
      {Boolean(until) && (
        <WhenField
          name="until"
          label={t('sharing.lastDay')}
          mode="date"
          value={dayOf(Date.parse(until) - 1)}
          max="2099-12-31"
          onChange={(day) => change({ until: endOf(day) })}
        />
      )}
    </VStack>
  )
}

export default function InviteFields() {
  const { t } = useTranslation()
  return (
    <>
      <TextField
        name="inviteeContact"
        label={t('sharing.contact')}
        helper={t('sharing.contactHelp')}
        keyboardType="email-address"
        autoComplete="off"
        {...VERBATIM}
      />
      <TermsFields />
    </>
  )
}
