// Why a camera could not be added, in words for the person who tried.
import { UserError } from '#protocol'

const PROBLEMS = {
  noAnswer: (host) =>
    `No answer from ${host}. Check the address, and that the camera is on and on the same network as the server.`,
  unknownHost: (host) =>
    `No answer: the name ${host} is unknown on this network. Check the spelling, or use the camera's IP address.`,
  refused: (host) =>
    `No answer from a camera at ${host}: it refused the connection. Check the address and port, and that ONVIF and RTSP are on in the camera's own settings.`,
  onvifOff: (host) =>
    `ONVIF is switched off on ${host}, and no stream is at the usual addresses. Turn on ONVIF and RTSP in the camera's own settings, or paste its stream's address.`,
  noLogin: () => 'This camera asks for a user name and password.',
  login: () =>
    'The camera refused that user name or password. Check them before you try again, since cameras lock after a few tries.',
  notFound: () =>
    "The camera has no such stream. Check the address in the camera's manual, or enter only its IP address.",
  busy: () =>
    'The camera has too many connections. Close another app or recorder that uses it, then try again.',
  noPicture: () => 'That stream has no picture. Choose a video stream.',
  otherHost: () => 'The small stream must come from the same camera.',
  otherDevice: () =>
    "This may be a different device, so the saved password was not sent. Enter the camera's password."
}

const FIELDS = {
  noLogin: 'username',
  login: 'password',
  otherDevice: 'password',
  otherHost: 'subAddress'
}

/** A UserError with its `reason`, the `field` at fault, and the brand's remedy where we know one. */
export function problem(reason, { hostname, brand } = {}) {
  const remedy = brand?.remedies?.[reason === 'noLogin' ? 'login' : reason]
  const message = [PROBLEMS[reason](hostname), remedy].filter(Boolean).join(' ')
  return Object.assign(new UserError(message), {
    reason,
    field: FIELDS[reason] ?? 'address'
  })
}

export const isKnownProblem = (reason) => Object.hasOwn(PROBLEMS, reason)
