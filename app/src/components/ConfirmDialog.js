import { HStack, Text } from '@gluestack-ui/themed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import { Dialog } from 'src/components/Dialog'
import Note from 'src/components/Note'

function Question({
  message,
  confirmLabel,
  danger,
  disabled,
  onConfirm,
  onClose,
  children
}) {
  const { t } = useTranslation()
  const [{ busy, error }, setAttempt] = useState({})

  async function confirm() {
    setAttempt({ busy: true })
    try {
      await onConfirm()
      onClose()
    } catch (thrown) {
      setAttempt({ error: thrown })
    }
  }

  return (
    <>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
      {error && <Note tone="error">{messageOf(error)}</Note>}
      <HStack justifyContent="flex-end" flexWrap="wrap" space="sm">
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={() => onClose()}
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={busy}
          disabled={disabled}
          onPress={confirm}
        />
      </HStack>
    </>
  )
}

export default function ConfirmDialog({ open, title, ...question }) {
  return (
    <Dialog open={open} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Dialog>
  )
}
