import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { aShare, renderHousehold } from 'src/components/Groups/testing'
import { aCamera } from 'src/testing/fixtures'
import { fillIn, press } from 'src/testing/actions'
import People from 'src/views/People/People'

const gran = {
  status: 'accepted',
  inviteeId: 'gran',
  inviteeName: 'Gran',
  groupId: 'farm'
}

test('each person is listed with what they have, and removed from all of it at once', async () => {
  const shares = [
    aShare(gran),
    aShare({ ...gran, id: 'second', cameraId: 'barn' }),
    aShare({
      id: 'vet',
      inviteeContact: 'vet@example.com',
      role: 'guest',
      until: '2099-01-10T00:00:00Z'
    })
  ]
  const { server, held } = await renderHousehold(<People />, {
    holds: { shares }
  })
  server.delete('/shares/share/person', () => held.shares.splice(0, 2))
  await screen.findByText(/Farm: Attic, Barn/)
  screen.getByText('Guest until Fri, Jan 9, 2099 · Invited, no answer yet')
  await press('Remove Gran')
  // Gran's dialog stands between her button and the vet's.
  const [, confirm] = screen.getAllByRole('button', { name: 'Remove' })
  fireEvent.press(confirm)
  await waitFor(() => expect(screen.queryByText('Gran')).not.toBeOnTheScreen())
  screen.getByText('vet@example.com')
})

test('inviting to a group says who has which cameras, and leaves a private one out', async () => {
  const cameras = [
    aCamera({ id: 'attic', name: 'Attic', groupId: 'farm' }),
    aCamera({ id: 'barn', name: 'Barn', groupId: 'farm' }),
    aCamera({
      id: 'cellar',
      name: 'Cellar',
      groupId: 'farm',
      keepPrivate: true
    })
  ]
  const shares = [
    aShare(gran),
    aShare({
      id: 'second',
      cameraId: 'barn',
      groupId: 'farm',
      status: 'revoked'
    }),
    aShare({
      id: 'vet',
      cameraId: 'barn',
      groupId: 'farm',
      inviteeContact: 'vet@example.com'
    })
  ]
  const { server } = await renderHousehold(<People />, {
    holds: { cameras, shares }
  })
  const link = 'https://home.test/welcome?invitation=abc'
  let sent
  server.post('/groups/farm/shares', (_, { requestBody }) => {
    sent = JSON.parse(requestBody)
    return [
      aShare({
        id: 'new',
        invitation: 'abc',
        invitationUrl: link,
        invitationUntil: '2099-01-01T10:00:00Z'
      })
    ]
  })
  await press('Invite')
  await press(/^Farm/, 'radio')
  await screen.findByText('gran@example.com has Attic.')
  screen.getByText('vet@example.com is invited to Barn, and has not answered.')

  await fillIn({ 'Phone number or e-mail address': 'Gran@example.com' })
  await press('Invite')
  await screen.findByText(link)
  expect(sent).toEqual({
    inviteeContact: 'gran@example.com',
    inviteeId: 'gran',
    role: 'family',
    until: null,
    cameraIds: ['attic', 'barn']
  })
})
