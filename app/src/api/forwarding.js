import { AlertAddress, Forwarding, MailServer } from 'protocol'
import { api } from 'src/api/api'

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
    saveMailServer: build.mutation(
      change((data) => ({ url: '/mail-server', method: 'PUT', data }))
    ),
    testMailServer: build.mutation(
      change(() => ({ url: '/mail-server/test', method: 'POST' }))
    ),
    removeMailServer: build.mutation(
      change(() => ({ url: '/mail-server', method: 'DELETE' }))
    ),
    alertAddresses: build.query(load('/alert-addresses', AlertAddress.array())),
    addAlertAddress: build.mutation(
      change((data) => ({ url: '/alert-addresses', method: 'POST', data }))
    ),
    removeAlertAddress: build.mutation(
      change((id) => ({ url: `/alert-addresses/${id}`, method: 'DELETE' }))
    )
  })
})

export const {
  useForwardingQuery,
  useMailServerQuery,
  useAlertAddressesQuery
} = forwardingApi
