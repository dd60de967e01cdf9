import i18n from 'src/i18n'

export const failure = (status) => ({
  status,
  message: i18n.t(`common.errors.${status}`)
})

/** Turns what axios throws into `{status, message, field}`. */
export function fromAxios({ response, code }) {
  if (!response) return failure(code === 'ETIMEDOUT' ? 'timeout' : 'offline')
  const { status, data } = response
  if (typeof data?.message === 'string')
    return { status, message: data.message, field: data.field }
  // A proxy answers like this for a server that is down.
  if (status >= 502) return failure('offline')
  return { ...failure('unknown'), status }
}

export const messageOf = (error) => error?.message || failure('unknown').message
