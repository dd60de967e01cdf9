import { CodeSent, ServerInfo, SignedIn } from 'protocol'
import { api } from 'src/api/api'
import { post } from 'src/api/client'
import { deviceLabel } from 'src/platform/device'

const asksForCode = (url) => ({
  query: (data) => ({ url, method: 'POST', data }),
  responseSchema: CodeSent
})

const startsSession = (url) => ({
  query: (data) => post(url, { ...data, deviceLabel: deviceLabel() }),
  responseSchema: SignedIn
})

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    probeServer: build.mutation({
      query: (baseURL) => ({ url: '/info', baseURL }),
      responseSchema: ServerInfo
    }),
    register: build.mutation(asksForCode('/auth/register')),
    resendCode: build.mutation(asksForCode('/auth/resend')),
    forgotPassword: build.mutation(asksForCode('/auth/forgot')),
    registerByLink: build.mutation(startsSession('/auth/register')),
    login: build.mutation(startsSession('/auth/login')),
    verify: build.mutation(startsSession('/auth/verify')),
    resetPassword: build.mutation(startsSession('/auth/reset'))
  })
})
