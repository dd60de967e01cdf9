import { screen } from '@testing-library/react-native'
import { aShare, renderHousehold } from 'src/components/Groups/testing'
import { fillIn, press } from 'src/testing/actions'
import Sharing from 'src/views/Sharing/Sharing'

const open = (shares) =>
  renderHousehold(<Sharing />, {
    params: { cameraId: 'attic' },
    holds: { shares }
  })

async function invite(contact) {
  await fillIn({ 'Phone number or e-mail address': contact })
  await press('Invite')
}

test('a number needs its country code, and is sent in one spelling', async () => {
  const { server, held } = await open([])
  server.post('/cameras/attic/shares', (_, { requestBody }) => {
    held.shares.push(aShare(JSON.parse(requestBody)))
    return held.shares[0]
  })
  await invite('020 7946 0123')
  await screen.findByText(/with its country code/)
  await invite('+44 (0)20 7946 0123')
  await screen.findByText('+442079460123')
  expect(held.shares).toHaveLength(1)
})

test("it lists this camera's shares, and revokes one after asking", async () => {
  const { server, held } = await open([
    aShare({ status: 'accepted' }),
    aShare({ id: 'other', cameraId: 'barn', inviteeContact: 'vet@example.com' })
  ])
  server.delete('/shares/share', () =>
    Object.assign(held.shares[0], { status: 'revoked' })
  )
  await screen.findByText('Has access · Family')
  expect(screen.queryByText('vet@example.com')).toBeNull()
  await press('Revoke')
  await screen.findByText('Revoke access?')
  expect(held.shares[0].status).toBe('accepted')
  await press('Revoke')
  await screen.findByText('Not shared with anyone')
})
