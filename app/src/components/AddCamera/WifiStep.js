import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import HeadphoneOff from 'lucide-react-native/icons/headphone-off'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Volume1 from 'lucide-react-native/icons/volume-1'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import {
  Caption,
  Icon,
  Note,
  PasswordField,
  Section,
  SubmitButton,
  SwitchRow,
  TextField
} from 'src/components'
import { RecipientChoice } from 'src/components/AddCamera/Greetings'
import { OtherMethod } from 'src/components/AddCamera/MethodStep'
import {
  ENROLLED,
  nameOfKey,
  recipientOf
} from 'src/components/AddCamera/setupState'
import { raiseVolume, readVolume } from 'src/platform/volume'

const SHORTEST_PASSPHRASE = 8
const LOUD_ENOUGH = 0.9
const READ_EVERY_MS = 500
const ADVICE = [
  ['hold', Smartphone],
  ['headphones', HeadphoneOff],
  [raiseVolume ? 'volumeRaised' : 'volume', Volume2]
]
const FIELD_AT_FAULT = { 'not-found': 'ssid', 'wrong-password': 'password' }
// After any other failure the message had arrived, so sending it differently would not help.
const UNDELIVERED = ['timeout', 'link']
// A keyboard must not correct these, and a password manager must not keep them as a sign-in.
const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  textContentType: 'none'
}

/** Names what is legal but often a slip. Nothing is ever corrected. */
function spaceHint(text) {
  const [before, after] = [/^\s/.test(text), /\s$/.test(text)]
  if (before && after) return 'spacesAround'
  if (before) return 'spaceBefore'
  return after ? 'spaceAfter' : null
}

const passwordHint = (password) =>
  spaceHint(password) ??
  (password && password.length < SHORTEST_PASSPHRASE ? 'short' : null)

/** Asks for more volume on a phone that lets the app read it but not set it. */
function LowVolume() {
  const { t } = useTranslation()
  const [volume, setVolume] = useState(1)

  useEffect(() => {
    if (!readVolume) return
    const read = () => readVolume().then(setVolume)
    const timer = setInterval(read, READ_EVERY_MS)
    read()
    return () => clearInterval(timer)
  }, [])

  if (volume >= LOUD_ENOUGH) return null
  return (
    <Note tone="warning" icon={Volume1}>
      {t('setup.sound.lowVolume', { percent: Math.round(volume * 100) })}
    </Note>
  )
}

function SoundAdvice() {
  const { t } = useTranslation()
  return (
    <>
      <VStack space="sm">
        {ADVICE.map(([name, icon]) => (
          <HStack key={name} space="md">
            <Icon as={icon} color="muted" />
            <Text flex={1} size="sm">
              {t(`setup.sound.before.${name}`)}
            </Text>
          </HStack>
        ))}
      </VStack>
      <LowVolume />
    </>
  )
}

function Failure({ failure: { reason, error, server } }) {
  const { t } = useTranslation()
  const isLocal =
    reason === 'unreachable' && /^http:|\/\/(127\.|localhost)/.test(server)
  return (
    <Note tone="error" title={t(`setup.failures.${reason}.title`)}>
      {error
        ? messageOf(error)
        : t(`setup.failures.${reason}.${isLocal ? 'local' : 'advice'}`)}
    </Note>
  )
}

/** The Wi-Fi form. A failed attempt comes back to it, with the reason and the field to correct. */
export default function WifiStep({ setup, moving, microphone, onRetry }) {
  const { t } = useTranslation()
  const { state } = setup
  const { failure, walk } = state
  const { method, practice } = state.way
  const { values, setFieldValue } = useFormikContext()
  // The field stays marked until it is changed.
  const [[seen, tried], setTried] = useState([failure, values])
  if (seen !== failure) setTried([failure, values])
  const passwordField = useRef(null)
  const undelivered = UNDELIVERED.includes(failure?.reason)
  const moved = state.answers.length
  const areOff = moving?.filter(({ guard }) => guard === 'off') ?? []
  const bySound = method === 'sound' && !practice
  const picksCamera = !moving && !practice && method !== 'bluetooth'
  const recipient = picksCamera && recipientOf(state)
  const isGreeter = state.greetings.includes(recipient)
  // A camera that nobody chose is named on the button, even after a failure.
  const isRetry = failure && (state.chosen || !isGreeter)
  const label = isGreeter
    ? t(`setup.${method}.startFor`, { name: nameOfKey(recipient) })
    : t(`setup.${method}.start`)

  function guidance(name, hint) {
    const atFault = FIELD_AT_FAULT[failure?.reason] === name
    const remark = hint ? t(`setup.wifi.hints.${hint}`) : ''
    if (atFault && values[name] === tried[name]) {
      return {
        autoFocus: true,
        error: `${t(`setup.wifi.check.${name}`)} ${remark}`.trim()
      }
    }
    // Every password is short while it is being typed, so that is no warning.
    if (hint && hint !== 'short')
      return {
        helper: (
          <Text size="sm" color="$warning">
            {remark}
          </Text>
        )
      }
    return { helper: remark || t(`setup.wifi.help.${name}`) }
  }

  return (
    <>
      {failure && <Failure failure={failure} />}
      {!failure && practice && <Note>{t('setup.practice.form')}</Note>}
      {!failure && moving && (
        <Note>
          {walk
            ? t(moved ? 'setup.walk.resumed' : 'setup.walk.form', {
                moved,
                count: moving.length
              })
            : t('setup.change.listening')}
        </Note>
      )}
      {areOff.length > 0 && method !== 'bluetooth' && (
        <Note tone="warning">
          {t('setup.change.off', {
            names: areOff.map(({ name }) => name).join(', ')
          })}
        </Note>
      )}
      {picksCamera && <RecipientChoice {...{ setup, microphone }} />}
      <TextField
        name="ssid"
        label={t('setup.wifi.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
        {...VERBATIM}
        {...guidance('ssid', spaceHint(values.ssid))}
      />
      <PasswordField
        ref={passwordField}
        name="password"
        label={t('setup.wifi.password')}
        returnKeyType="go"
        {...VERBATIM}
        {...guidance('password', passwordHint(values.password))}
      />
      {bySound && (!failure || undelivered) && <SoundAdvice />}
      {bySound && recipient === ENROLLED && (!failure || undelivered) && (
        <Section>
          <SwitchRow
            title={t('setup.several.switch')}
            description={t('setup.several.switchHelp')}
            value={values.several}
            onChange={(several) => setFieldValue('several', several)}
          />
        </Section>
      )}
      <SubmitButton
        label={isRetry ? t('common.retry') : label}
        loading={state.step === 'starting'}
        disabled={picksCamera && state.greetingsAreNew}
      />
      {undelivered && method !== 'qr' && (
        <OtherMethod method="qr" onPress={() => onRetry('qr')} />
      )}
      {method !== 'bluetooth' && !practice && microphone !== 'denied' && (
        <Caption>{t('setup.wifi.microphone')}</Caption>
      )}
    </>
  )
}
