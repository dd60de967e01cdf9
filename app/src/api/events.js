import {
  ClipUrl,
  DETECTION_KINDS,
  Event,
  EventMarker,
  KeptEvents,
  MediaUrl
} from 'protocol'
import { api } from 'src/api/api'
import { pagedQuery } from 'src/api/paging'
import { deviceTimeZone } from 'src/dates'

const PAGE_SIZE = 50
const RECENT_EVENTS = 5

/** A kind is found by its label, so a bark after movement counts as sound. Plain motion has none. */
function paramsOf({ kind, ...filter }) {
  const { type, label } = DETECTION_KINDS[kind] ?? {}
  return {
    ...filter,
    ...(label ? { label } : { type }),
    tz: filter.day && deviceTimeZone()
  }
}

const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery(
      pagedQuery({
        query: (filter) => ({
          url: '/events',
          params: { ...paramsOf(filter), limit: PAGE_SIZE }
        }),
        schema: Event.array(),
        providesTags: ['events']
      })
    ),
    recentEvents: build.query({
      query: (cameraId) => ({
        url: '/events',
        params: { cameraId, limit: RECENT_EVENTS }
      }),
      responseSchema: Event.array(),
      providesTags: ['events']
    }),
    eventMarkers: build.query({
      query: (filter) => ({
        url: '/events/markers',
        params: paramsOf(filter)
      }),
      responseSchema: EventMarker.array(),
      providesTags: ['events']
    }),
    event: build.query({
      query: (id) => ({ url: `/events/${encodeURIComponent(id)}` }),
      responseSchema: Event,
      providesTags: ['events']
    }),
    // It has no tag, since a new URL would restart the player.
    watchUrl: build.query({
      query: (id) => ({ url: `/events/${id}/watch-url` }),
      responseSchema: MediaUrl,
      keepUnusedDataFor: 0
    }),
    freshClipUrl: build.mutation({
      query: ({ id }) => ({ url: `/events/${id}/clip-url` }),
      responseSchema: ClipUrl
    }),
    deleteEvent: build.mutation({
      query: (id) => ({ url: `/events/${id}`, method: 'DELETE' }),
      invalidatesTags: (result, error) => (error ? [] : ['events', 'cameras'])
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
  useRecentEventsQuery,
  useEventMarkersQuery,
  useEventQuery,
  useWatchUrlQuery,
  useDeleteEventMutation,
  useFreshClipUrlMutation,
  useKeptEventsQuery,
  useDeleteKeptEventsMutation,
  useMarkEventsSeenMutation
} = eventsApi
