import { useTranslation } from 'react-i18next'
import { Dialog } from 'src/components/Dialog'
import { Form, SubmitButton } from 'src/components/Form'

/** Closes once `onSubmit` resolves, unless it `staysOpen` for `onDone` to go on. */
export default function FormDialog({
  open,
  title,
  submitLabel,
  danger,
  staysOpen,
  onDone,
  onClose,
  children,
  ...props
}) {
  const { t } = useTranslation()

  function finish(result) {
    onDone?.(result)
    if (!staysOpen) onClose()
  }

  return (
    <Dialog sticky open={open} title={title} onClose={onClose}>
      <Form onDone={finish} {...props}>
        {(form) => (
          <>
            {typeof children === 'function' ? children(form) : children}
            <SubmitButton
              variant={danger ? 'danger' : 'primary'}
              label={submitLabel ?? t('common.save')}
            />
          </>
        )}
      </Form>
    </Dialog>
  )
}
