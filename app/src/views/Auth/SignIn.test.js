import { fireEvent, screen } from '@testing-library/react-native'
import { PASSWORD } from 'src/testing/fixtures'
import { renderApp } from 'src/testing/render'

test('signs in', async () => {
  await renderApp({ signedIn: false })
  fireEvent.changeText(
    await screen.findByLabelText('E-mail or phone number'),
    'Owner@Example.com'
  )
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD)
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  await screen.findByLabelText('Menu')
})
