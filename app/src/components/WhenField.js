import { VStack } from '@gluestack-ui/themed'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormField } from 'src/components/Form'
import { FieldError } from 'src/components/Input'
import DateTimeField from 'src/platform/DateTimeField'

/** A Form's day or time. While it is half typed, the form is not sent, since it would save the earlier value. */
export default function WhenField({ name, mode, ...props }) {
  const { t } = useTranslation()
  const unfinished = useRef(false)
  const { value, error, setValue } = useFormField(name, () =>
    unfinished.current ? t(`common.unfinished.${mode}`) : undefined
  )
  return (
    <VStack space="xs">
      <DateTimeField
        {...{ mode, value }}
        onChange={(next) => setValue(next)}
        onUnfinished={(is) => (unfinished.current = is)}
        {...props}
      />
      <FieldError>{error}</FieldError>
    </VStack>
  )
}
