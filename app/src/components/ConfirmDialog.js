import { HStack, Text } from '@gluestack-ui/themed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import { Dialog } from 'src/components/Dialog'
import Note from 'src/components/Note'
import { useSave } from 'src/components/useSave'

function Question({
  message,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children
}) {
  const { t } = useTranslation()
  const save = useSave()
  const [{ busy, error }, setProgress] = useState({})

  function confirm() {
    setProgress({ busy: true })
    save(onConfirm, {
      onDone: () => onClose(),
      onError: (thrown) => setProgress({ error: thrown })
    })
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
