import { DetectionConfig, MediaUrl } from 'protocol'
import { useRef, useState } from 'react'
import { api } from 'src/api/api'
import { showError } from 'src/toasts'

const detectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    detection: build.query({
      query: (id) => ({ url: `/cameras/${id}/detection` }),
      responseSchema: DetectionConfig,
      providesTags: ['detection']
    }),
    updateDetection: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/cameras/${id}/detection`,
        method: 'PATCH',
        data
      }),
      responseSchema: DetectionConfig,
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const saved = await queryFulfilled.catch(() => null)
        if (saved)
          dispatch(
            detectionApi.util.updateQueryData('detection', id, () => saved.data)
          )
      }
    }),
    // A change of settings may turn the picture, and the zones with it.
    zoneBackdrop: build.query({
      query: ({ id }) => ({ url: `/cameras/${id}/snapshot-url` }),
      responseSchema: MediaUrl,
      keepUnusedDataFor: 0,
      providesTags: ['settings']
    }),
    sendTestAlert: build.mutation({
      query: (id) => ({ url: `/cameras/${id}/test-alert`, method: 'POST' })
    })
  })
})

export const { useZoneBackdropQuery, useSendTestAlertMutation } = detectionApi

/**
 * A camera's detection settings, and `change(field, value)`, which shows at
 * once, saves in order, and is taken back with a message if it is refused.
 */
export function useDetection(id) {
  const query = detectionApi.useDetectionQuery(id)
  const [update] = detectionApi.useUpdateDetectionMutation()
  const [unsaved, setUnsaved] = useState({})
  const newest = useRef({})
  const saves = useRef(Promise.resolve())

  function change(field, value) {
    const edit = { [field]: value }
    const isNewest = () => newest.current[field] === edit
    newest.current[field] = edit
    setUnsaved((others) => ({ ...others, ...edit }))
    saves.current = saves.current.then(async () => {
      if (isNewest())
        await update({ id, ...edit })
          .unwrap()
          .catch(showError)
      if (!isNewest()) return
      setUnsaved((all) =>
        Object.fromEntries(
          Object.entries(all).filter(([name]) => name !== field)
        )
      )
    })
  }

  const data = query.currentData && { ...query.currentData, ...unsaved }
  return [{ ...query, data }, change]
}
