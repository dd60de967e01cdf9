import { Text } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import { Note, PasswordField, SubmitButton, TextField } from 'src/components'
import QrInstead from 'src/components/AddCamera/QrInstead'
import SoundAdvice from 'src/components/AddCamera/SoundAdvice'
import { passwordHint, spaceHint } from 'src/components/AddCamera/wifiHints'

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

function Failure({ failure: { reason, error } }) {
  const { t } = useTranslation()
  return (
    <Note tone="error" title={t(`setup.failures.${reason}.title`)}>
      {error ? messageOf(error) : t(`setup.failures.${reason}.advice`)}
    </Note>
  )
}

/** The Wi-Fi form. A failed attempt comes back to it, with the reason and the field to correct. */
export default function WifiStep({
  method,
  practice,
  changing,
  failure,
  microphone,
  onUseQr
}) {
  const { t } = useTranslation()
  const { values } = useFormikContext()
  const [tried] = useState(values)
  const passwordField = useRef(null)
  const undelivered = UNDELIVERED.includes(failure?.reason)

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
      {!failure && (practice || changing) && (
        <Note>
          {t(practice ? 'setup.practice.form' : 'setup.change.pressButton')}
        </Note>
      )}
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
      {method === 'sound' && !practice && (!failure || undelivered) && (
        <SoundAdvice offerSeveral={!changing} />
      )}
      <SubmitButton
        label={failure ? t('common.retry') : t(`setup.${method}.start`)}
      />
      {undelivered && method !== 'qr' && <QrInstead onPress={onUseQr} />}
      {method !== 'bluetooth' && !practice && microphone !== false && (
        <Text size="sm" color="$muted">
          {t('setup.wifi.microphone')}
        </Text>
      )}
    </>
  )
}
