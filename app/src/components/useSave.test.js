import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { Button, ConfirmDialog, FormDialog } from 'src/components'
import { press } from 'src/testing/actions'
import { renderScreen } from 'src/testing/render'
import { z } from 'zod'

const DIALOGS = {
  form: (save, props) => (
    <FormDialog
      schema={z.object({})}
      initialValues={{}}
      onSubmit={save}
      {...props}
    />
  ),
  question: (save, props) => (
    <ConfirmDialog confirmLabel="Save" onConfirm={save} {...props} />
  )
}

describe.each(Object.keys(DIALOGS))(
  'a %s that is closed during a slow save',
  (kind) => {
    async function closeWhileSaving() {
      const saving = {}
      const save = () =>
        new Promise((resolve, reject) =>
          Object.assign(saving, { resolve, reject })
        )
      function Opener() {
        const [open, setOpen] = useState(true)
        return (
          <>
            <Button label="Open" onPress={() => setOpen(true)} />
            {DIALOGS[kind](save, {
              open,
              title: 'Change',
              onClose: () => setOpen(false)
            })}
          </>
        )
      }
      await renderScreen(<Opener />)
      fireEvent.press(screen.getByRole('button', { name: 'Save' }))
      await waitFor(() => expect(saving.resolve).toBeDefined())
      await press('Close')
      return saving
    }

    test('still says that it failed', async () => {
      const saving = await closeWhileSaving()
      saving.reject({ message: 'The disk is full.' })
      expect(await screen.findByText('The disk is full.')).toBeOnTheScreen()
    })

    test('does not close the next one', async () => {
      const saving = await closeWhileSaving()
      await press('Open')
      await act(async () => saving.resolve())
      expect(screen.getByText('Change')).toBeOnTheScreen()
    })
  }
)
