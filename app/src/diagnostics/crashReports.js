import { accountApi } from 'src/api/account'
import { onSocketEvent } from 'src/api/socket'
import { scrub } from 'src/diagnostics/scrub'
import { onUncaughtError } from 'src/platform/crashes'
import { platformName } from 'src/platform/device'
import { prefsChanged } from 'src/store/prefs'

const sendWaitingReport = () => async (dispatch, getState) => {
  const { diagnostics, crashReport, deviceId } = getState().prefs
  if (!diagnostics || !crashReport) return
  const report = { ...crashReport, deviceId, platform: platformName() }
  const { error } = await dispatch(
    accountApi.endpoints.reportCrash.initiate(report, { track: false })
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
