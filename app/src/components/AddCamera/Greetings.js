// The blank cameras that the phone has heard greet.
import Cctv from 'lucide-react-native/icons/cctv'
import Ear from 'lucide-react-native/icons/ear'
import EarOff from 'lucide-react-native/icons/ear-off'
import { serialOf } from 'protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, ChoiceRow, Row, Section, TextField } from 'src/components'
import {
  BY_CODE,
  ENROLLED,
  nameOfKey,
  recipientOf
} from 'src/components/AddCamera/setupState'

const describe = (t, publicKey) => ({
  icon: Cctv,
  title: t('setup.greeting.here', { name: nameOfKey(publicKey) }),
  description: serialOf(publicKey)
})

/** A way into setup for each of them. */
export function GreetingList({ greetings, onPress }) {
  const { t } = useTranslation()
  if (!greetings.length) return null
  return (
    <View aria-live="polite">
      <Section title={t('setup.greeting.title', { count: greetings.length })}>
        {greetings.map((publicKey) => (
          <Row
            key={publicKey}
            {...describe(t, publicKey)}
            onPress={() => onPress(publicKey)}
          />
        ))}
      </Section>
    </View>
  )
}

/** The part of the form that says which camera the details are sealed for. */
export function RecipientChoice({ setup: { state, dispatch }, microphone }) {
  const { t } = useTranslation()
  const { greetings } = state
  const recipient = recipientOf(state)
  const choose = (chosen) => () => dispatch({ type: 'choseCamera', chosen })
  const canHear = microphone !== 'denied' && microphone !== 'deaf'
  const option = (value) => ({
    checked: recipient === value,
    onPress: choose(value)
  })

  if (recipient === BY_CODE) {
    return (
      <View>
        <TextField
          name="setupCode"
          label={t('setup.nearby.code')}
          helper={t('setup.greeting.codeHelp')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={64}
          autoFocus
        />
        <Button
          variant="link"
          label={t('setup.greeting.noCode')}
          onPress={choose(null)}
        />
      </View>
    )
  }
  return (
    <View aria-live="polite">
      <Section title={greetings.length > 1 && t('setup.greeting.which')}>
        {greetings.map((publicKey) => (
          <ChoiceRow
            key={publicKey}
            {...describe(t, publicKey)}
            {...option(publicKey)}
          />
        ))}
        {greetings.length ? (
          <ChoiceRow
            title={t('setup.greeting.enrolled')}
            {...option(ENROLLED)}
          />
        ) : (
          <Row
            icon={canHear ? Ear : EarOff}
            title={t(`setup.greeting.${canHear ? 'listening' : 'deaf'}`)}
            description={t(
              `setup.greeting.${canHear ? 'listeningHelp' : 'deafHelp'}`
            )}
          />
        )}
      </Section>
      <Button
        variant="link"
        label={t('setup.greeting.useCode')}
        onPress={choose(BY_CODE)}
      />
    </View>
  )
}
