import { CodeSent, ServerInfo, SignedIn } from 'protocol'
import { addEndpoints } from 'src/api/api'
import { deviceLabel } from 'src/platform/device'

const startsSession = (url) => ({
  query: (body) => ({
    method: 'POST',
    url,
    data: { ...body, deviceLabel: deviceLabel() }
  }),
  responseSchema: SignedIn
})

export const authApi = addEndpoints(({ build, post }) => ({
  probeServer: build.mutation({
    query: (baseURL) => ({ url: '/info', baseURL }),
    responseSchema: ServerInfo
  }),
  register: post('/auth/register', [], CodeSent),
  resendCode: post('/auth/resend', [], CodeSent),
  forgotPassword: post('/auth/forgot', [], CodeSent),
  registerByLink: build.mutation(startsSession('/auth/register')),
  login: build.mutation(startsSession('/auth/login')),
  verify: build.mutation(startsSession('/auth/verify')),
  resetPassword: build.mutation(startsSession('/auth/reset'))
}))
