import { VStack } from '@gluestack-ui/themed'
import { Formik, setIn, useField, useFormikContext } from 'formik'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { createContext, useContext, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import IconButton from 'src/components/IconButton'
import Input from 'src/components/Input'
import Note from 'src/components/Note'
import { useSave } from 'src/components/useSave'

/** Formik's errors from zod's issues: the first one for each field. */
function errorsOf(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? []
  return issues.reduceRight(
    (errors, { path, message }) => setIn(errors, path.join('.'), message),
    {}
  )
}

/** The names of the fields that show their own errors. */
const Fields = createContext(null)

/** A field's value, and its error from the schema, from `validate` or from the server. */
export function useFormField(name, validate) {
  const fields = useContext(Fields)
  const { status } = useFormikContext()
  const [{ value }, { error, touched }, helpers] = useField({ name, validate })
  useEffect(() => {
    fields.add(name)
    return () => void fields.delete(name)
  }, [fields, name])
  const refused = status?.field === name && status.values[name] === value
  return {
    ...helpers,
    value,
    error: (touched && error) || (refused ? status.message : undefined)
  }
}

/** `onDone` gets the result of `onSubmit`, unless the form has gone meanwhile. */
export function Form({ schema, onSubmit, onDone, children, ...props }) {
  const [fields] = useState(() => new Set())
  const save = useSave()

  function submit(values, helpers) {
    helpers.setStatus(undefined)
    return save(() => onSubmit(schema.parse(values), helpers), {
      onDone,
      onError: (error) =>
        helpers.setStatus({ ...error, message: messageOf(error), values })
    })
  }

  return (
    <Fields value={fields}>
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
    </Fields>
  )
}

/** A field's props for text that a keyboard must not capitalise or correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false }

export function TextField({ name, ...props }) {
  const { submitForm, isSubmitting } = useFormikContext()
  const { value, error, setValue, setTouched } = useFormField(name)
  return (
    <Input
      value={value}
      error={error}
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
      {...VERBATIM}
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
  const fields = useContext(Fields)
  return (
    <>
      {error && !fields.has(error.field) && (
        <Note tone="error">{error.message}</Note>
      )}
      <Button
        label={error?.status === 'timeout' ? t('common.retry') : label}
        loading={isSubmitting}
        onPress={submitForm}
        {...props}
      />
    </>
  )
}
