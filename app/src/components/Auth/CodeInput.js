import { Center, Text } from '@gluestack-ui/themed'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { CodeField } from 'react-native-confirmation-code-field'
import { FieldFrame } from 'src/components'
import { useFormField } from 'src/components/Form'

const DIGITS = 6

const digitsOf = (text) =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, DIGITS)

const cell = ({ index, symbol, isFocused }) => (
  <Center
    key={index}
    aria-hidden
    flex={1}
    minHeight={52}
    rounded="$sm"
    borderWidth={isFocused ? 2 : 1}
    borderColor={isFocused ? '$focus' : '$inputBorder'}
  >
    <Text size="2xl" color="$heading">
      {symbol}
    </Text>
  </Center>
)

export default function CodeInput({ onComplete }) {
  const { t } = useTranslation()
  const { value, error, setValue } = useFormField('code')

  useEffect(() => {
    if (value.length < DIGITS || !onComplete) return
    // On phones, Formik takes in the new value in an effect that runs after this one.
    const timer = setTimeout(onComplete)
    return () => clearTimeout(timer)
  }, [value, onComplete])

  return (
    <FieldFrame label={t('auth.code.label')} error={error}>
      <CodeField
        autoFocus
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => setValue(digitsOf(text))}
        cellCount={DIGITS}
        // Room for a pasted code with spaces around or inside it.
        maxLength={32}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        rootStyle={{ gap: 8 }}
        // Safari zooms in on a smaller font.
        textInputStyle={{ color: 'transparent', fontSize: 16 }}
        renderCell={cell}
      />
    </FieldFrame>
  )
}
