import { STATUS_CODES } from 'node:http'

/** A refusal whose message is shown to the user. `field` names the input at fault. */
export class HttpError extends Error {
  constructor(status, message, { field, headers } = {}) {
    super(message)
    Object.assign(this, { status, field, headers })
  }
}

export const notFound = (thing) =>
  new HttpError(404, `There is no such ${thing}.`)

export const signedOut = () => new HttpError(401, 'Sign in to go on.')

const FRAMEWORK_MESSAGES = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'The request is too large.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'This call does not take that content type.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON.'
}

function invalidInput([{ instancePath, message }]) {
  const field = instancePath.slice(1).replaceAll('/', '.') || undefined
  // The schemas' own sentences stand alone; zod's stock ones need their subject.
  const whole = message.endsWith('.') || !field
  return new HttpError(400, whole ? message : `${field}: ${message}`, { field })
}

function refusalFor(error) {
  if (error instanceof HttpError) return error
  if (error.validation) return invalidInput(error.validation)
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new HttpError(
      error.statusCode,
      FRAMEWORK_MESSAGES[error.code] ?? `${STATUS_CODES[error.statusCode]}.`,
      { headers: error.headers }
    )
  if (['ENOSPC', 'SQLITE_FULL'].includes(error.code))
    return new HttpError(
      507,
      "The server's disk is full. Free some space on it, then try again."
    )
  return new HttpError(500, 'The server ran into a problem. Try again.')
}

export const errorHandler = (log) => (error, request, reply) => {
  const { status, message, field, headers = {} } = refusalFor(error)
  // The route's pattern is logged, because its URL may hold a token.
  if (
    status >= 500 &&
    !(error instanceof HttpError) &&
    !request.raw.readableAborted
  )
    log.error(
      `${request.method} ${request.routeOptions?.url} failed: ${error.stack}`
    )
  reply
    .code(status)
    .headers(headers)
    .type('application/json')
    .send(JSON.stringify({ message, field }))
}
