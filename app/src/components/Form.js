import { VStack } from '@gluestack-ui/themed'
import { Formik, setIn, useField, useFormikContext } from 'formik'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import IconButton from 'src/components/IconButton'
import Input from 'src/components/Input'
import Note from 'src/components/Note'

/** Formik's errors from zod's issues: the first one for each field. */
function errorsOf(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? []
  return issues.reduceRight(
    (errors, { path, message }) => setIn(errors, path.join('.'), message),
    {}
  )
}

export function Form({ schema, onSubmit, children, ...props }) {
  async function submit(values, helpers) {
    helpers.setStatus(undefined)
    try {
      await onSubmit(schema.parse(values), helpers)
    } catch (error) {
      helpers.setStatus(error)
    }
  }

  return (
    <Formik
      validate={(values) => errorsOf(schema, values)}
      onSubmit={submit}
      {...props}
    >
      {(form) => (
        <VStack space="lg">
          {typeof children === 'function' ? children(form) : children}
        </VStack>
      )}
    </Formik>
  )
}

export function TextField({ name, ...props }) {
  const { submitForm, isSubmitting } = useFormikContext()
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField(name)
  return (
    <Input
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      // Leaving a field empty is no mistake until the form is sent.
      onBlur={() => value && setTouched(true)}
      onSubmitEditing={() => isSubmitting || submitForm()}
      {...props}
    />
  )
}

export function PasswordField(props) {
  const { t } = useTranslation()
  const [shown, setShown] = useState(false)
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  )
}

export function SubmitButton({ label, ...props }) {
  const { t } = useTranslation()
  const { submitForm, isSubmitting, status: error } = useFormikContext()
  return (
    <>
      {error && <Note tone="error">{messageOf(error)}</Note>}
      <Button
        label={error?.status === 'timeout' ? t('common.retry') : label}
        loading={isSubmitting}
        onPress={submitForm}
        {...props}
      />
    </>
  )
}
