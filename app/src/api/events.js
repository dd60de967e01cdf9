import { ClipUrl, Event, EventMarker, KeptEvents } from 'protocol'
import { api } from 'src/api/api'
import { pagedQuery } from 'src/api/paging'
import { deviceTimeZone } from 'src/dates'

const PAGE_SIZE = 50

const inOurZone = (filter) => ({
  ...filter,
  tz: filter.day && deviceTimeZone()
})
const clipRequest = ({ id }) => ({ url: `/events/${id}/clip-url` })

const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery(
      pagedQuery({
        query: (filter) => ({
          url: '/events',
          params: { ...inOurZone(filter), limit: PAGE_SIZE }
        }),
        schema: Event.array(),
        providesTags: ['events']
      })
    ),
    eventMarkers: build.query({
      query: (filter) => ({
        url: '/events/markers',
        params: inOurZone(filter)
      }),
      responseSchema: EventMarker.array(),
      providesTags: ['events']
    }),
    event: build.query({
      query: (id) => ({ url: `/events/${encodeURIComponent(id)}` }),
      responseSchema: Event,
      providesTags: ['events']
    }),
    // Takes {id, clipKey} and has no tag, so that only a new clip restarts the player.
    clipUrl: build.query({
      query: clipRequest,
      responseSchema: ClipUrl,
      keepUnusedDataFor: 0
    }),
    freshClipUrl: build.mutation({
      query: clipRequest,
      responseSchema: ClipUrl
    }),
    keptEvents: build.query({
      query: () => ({ url: '/events/kept' }),
      responseSchema: KeptEvents.array(),
      providesTags: ['events']
    }),
    deleteKeptEvents: build.mutation({
      query: (id) => ({ url: `/cameras/${id}/events`, method: 'DELETE' }),
      invalidatesTags: ['events']
    }),
    markEventsSeen: build.mutation({
      query: (data) => ({ url: '/events/seen', method: 'POST', data }),
      invalidatesTags: (result, error) => (error ? [] : ['cameras'])
    })
  })
})

export const {
  useEventsInfiniteQuery,
  useEventMarkersQuery,
  useEventQuery,
  useClipUrlQuery,
  useFreshClipUrlMutation,
  useKeptEventsQuery,
  useDeleteKeptEventsMutation,
  useMarkEventsSeenMutation
} = eventsApi
