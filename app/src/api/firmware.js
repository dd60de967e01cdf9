import { FirmwareJob, FirmwareStatus, tolerant } from 'protocol'
import { useDispatch } from 'react-redux'
import { api } from 'src/api/api'
import { post } from 'src/api/client'
import { useSocketEvent } from 'src/api/socket'

const firmwareApi = api.injectEndpoints({
  endpoints: (build) => ({
    firmware: build.query({
      query: (cameraId) => ({ url: `/cameras/${cameraId}/firmware` }),
      responseSchema: FirmwareStatus,
      providesTags: ['firmware']
    }),
    startUpdate: build.mutation({
      query: (cameraId) => post(`/cameras/${cameraId}/firmware`),
      responseSchema: FirmwareJob,
      invalidatesTags: ['firmware', 'cameras']
    })
  })
})

export const { useStartUpdateMutation } = firmwareApi

const JobMessage = tolerant(FirmwareJob)

/** A camera's version and update, with progress from the socket. */
export function useFirmware(cameraId) {
  const dispatch = useDispatch()
  useSocketEvent('firmware', (message) => {
    const job = JobMessage.safeParse(message).data
    if (job?.cameraId !== cameraId) return
    dispatch(
      firmwareApi.util.updateQueryData('firmware', cameraId, (status) => ({
        ...status,
        job
      }))
    )
  })
  // The socket does not report a new release, so each visit asks.
  return firmwareApi.useFirmwareQuery(cameraId, {
    refetchOnMountOrArgChange: true
  })
}
