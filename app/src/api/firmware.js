import { FirmwareJob, FirmwareStatus, tolerant } from 'protocol'
import { useDispatch } from 'react-redux'
import { addEndpoints, api } from 'src/api/api'
import { useSocketEvent } from 'src/api/socket'

export const firmwareApi = addEndpoints(({ get, post }) => ({
  firmware: get('/cameras/:id/firmware', ['firmware'], FirmwareStatus),
  startUpdate: post(
    '/cameras/:id/firmware',
    ['firmware', 'cameras'],
    FirmwareJob
  )
}))

const JobMessage = tolerant(FirmwareJob)

/** A camera's version and update, with progress from the socket. */
export function useFirmware(cameraId) {
  const dispatch = useDispatch()
  useSocketEvent('firmware', (message) => {
    const job = JobMessage.safeParse(message).data
    if (job?.cameraId !== cameraId) return
    dispatch(
      api.util.updateQueryData('firmware', cameraId, (status) => ({
        ...status,
        job
      }))
    )
  })
  // The socket does not report a new release, so each visit asks.
  return api.useFirmwareQuery(cameraId, { refetchOnMountOrArgChange: true })
}
