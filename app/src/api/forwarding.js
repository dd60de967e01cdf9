import { AlertAddress, Forwarding, MailServer } from 'protocol'
import { api } from 'src/api/api'
import { del, post, put } from 'src/api/client'

const load = (url, responseSchema) => ({
  query: () => ({ url }),
  responseSchema,
  providesTags: ['account']
})
const change = (query) => ({ query, invalidatesTags: ['account'] })

export const forwardingApi = api.injectEndpoints({
  endpoints: (build) => ({
    forwarding: build.query(load('/account/forwarding', Forwarding)),
    mailServer: build.query(load('/mail-server', MailServer)),
    saveMailServer: build.mutation(change((data) => put('/mail-server', data))),
    testMailServer: build.mutation(change(() => post('/mail-server/test'))),
    removeMailServer: build.mutation(change(() => del('/mail-server'))),
    alertAddresses: build.query(load('/alert-addresses', AlertAddress.array())),
    addAlertAddress: build.mutation(
      change((data) => post('/alert-addresses', data))
    ),
    removeAlertAddress: build.mutation(
      change((id) => del(`/alert-addresses/${id}`))
    )
  })
})

export const {
  useForwardingQuery,
  useMailServerQuery,
  useAlertAddressesQuery
} = forwardingApi
