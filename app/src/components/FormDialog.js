import { useTranslation } from 'react-i18next'
import { Dialog } from 'src/components/Dialog'
import { Form, SubmitButton } from 'src/components/Form'

export default function FormDialog({
  open,
  title,
  submitLabel,
  danger,
  onSubmit,
  onClose,
  children,
  ...props
}) {
  const { t } = useTranslation()

  async function submit(values, helpers) {
    await onSubmit(values, helpers)
    onClose()
  }

  return (
    <Dialog sticky open={open} title={title} onClose={onClose}>
      <Form onSubmit={submit} {...props}>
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
