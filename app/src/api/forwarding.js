import { AlertAddress, Forwarding, MailServer } from 'protocol'
import { addEndpoints, api } from 'src/api/api'

export const forwardingApi = addEndpoints(({ get, post, put, del }) => ({
  forwarding: get('/account/forwarding', ['account'], Forwarding),
  mailServer: get('/mail-server', ['account'], MailServer),
  saveMailServer: put('/mail-server', ['account']),
  testMailServer: post('/mail-server/test', ['account']),
  removeMailServer: del('/mail-server', ['account']),
  alertAddresses: get('/alert-addresses', ['account'], AlertAddress.array()),
  addAlertAddress: post('/alert-addresses', ['account']),
  removeAlertAddress: del('/alert-addresses/:id', ['account'])
}))

export const {
  useForwardingQuery,
  useMailServerQuery,
  useAlertAddressesQuery
} = api
