import { accountApi } from 'src/api/account'
import { onSocketEvent } from 'src/api/socket'
import { onUncaughtError } from 'src/platform/crashes'
import { platformName } from 'src/platform/device'
import { prefsChanged } from 'src/store/prefs'

const KINDS = /^(Type|Range|Reference|Syntax|URI|Zod|Axios|Abort)Error$/
const KNOWN_FAULTS =
  /Cannot (read|set) propert(y|ies)|is not (a function|an object|iterable|defined)|Maximum (call stack size|update depth) exceeded|Invalid (time value|URL)/
const PLACE = /[\w-]{1,80}\.(js|bundle|jsbundle):\d{1,9}:\d{1,9}/g
const MAX_FRAMES = 50

/**
 * An error's text may quote anything: a token, a Wi-Fi password, a name. No filter
 * can know them all, so a report is put together from what is known to be safe:
 * the kind of error, a fixed phrase, and places in our code.
 */
export function scrub(error) {
  const { name, message, stack } = Object(error)
  const text = String(message ?? '')
  const kind = KINDS.test(name) ? name : 'Error'
  const places =
    String(stack ?? '')
      .replace(text, '')
      .match(PLACE) ?? []
  return {
    message: [kind, KNOWN_FAULTS.exec(text)?.[0]].filter(Boolean).join(': '),
    stack: places.slice(0, MAX_FRAMES).join('\n')
  }
}

const sendWaitingReport = () => async (dispatch, getState) => {
  const { diagnostics, crashReport, deviceId } = getState().prefs
  if (!diagnostics || !crashReport) return
  const report = { ...crashReport, deviceId, platform: platformName() }
  const { error } = await dispatch(
    accountApi.reportCrash.initiate(report, { track: false })
  )
  if (!error) dispatch(prefsChanged({ crashReport: null }))
}

/** With consent, saves a report first and then sends it, since the app may not live that long. */
export const reportCrash = (error) => (dispatch, getState) => {
  const { diagnostics, crashReport } = getState().prefs
  // One at a time: an error that repeats must not flood the server.
  if (!diagnostics || crashReport) return
  dispatch(prefsChanged({ crashReport: scrub(error) }))
  dispatch(sendWaitingReport())
}

export function reportCrashes({ dispatch }) {
  const stops = [
    onUncaughtError((error) => dispatch(reportCrash(error))),
    onSocketEvent('connect', () => dispatch(sendWaitingReport()))
  ]
  return () => stops.forEach((stop) => stop())
}
