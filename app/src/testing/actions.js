import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

/** Presses the last control with this name, which is the dialog's when one is open. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name })
  // What the handler returns is not awaited: it may wait on a fake timer.
  await act(async () => void fireEvent.press(controls.at(-1)))
}

/** Fills in fields by their labels. */
export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label)
    await act(async () => fireEvent.changeText(field, text))
  }
}

/** Waits for the stand-in to get a call, and returns the latest one. */
export const lastCall = (server, method, path) =>
  waitFor(() => {
    const call = server.calls(method, path).at(-1)
    expect(call).toBeDefined()
    return call
  })
