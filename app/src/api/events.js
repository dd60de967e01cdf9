import {
  ClipUrl,
  DETECTION_KINDS,
  Event,
  EventMarker,
  KeptEvents,
  MediaUrl
} from 'protocol'
import { api } from 'src/api/api'
import { del, post } from 'src/api/client'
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

/** The path and query of the `rel="next"` link, or null. */
export function nextPage(linkHeader = '') {
  const link = /<([^<>]*)>\s*;\s*rel="?next"?/.exec(linkHeader)
  return link && link[1].replace(/^https?:\/\/[^/]+/, '')
}

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (page) => page.next
      },
      query: ({ queryArg: filter, pageParam }) =>
        pageParam
          ? { url: pageParam }
          : {
              url: '/events',
              params: { ...paramsOf(filter), limit: PAGE_SIZE }
            },
      rawResponseSchema: Event.array(),
      transformResponse: (items, { link }) => ({ items, next: nextPage(link) }),
      providesTags: ['events']
    }),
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
      query: (id) => del(`/events/${id}`),
      invalidatesTags: (result, error) => (error ? [] : ['events', 'cameras'])
    }),
    keptEvents: build.query({
      query: () => ({ url: '/events/kept' }),
      responseSchema: KeptEvents.array(),
      providesTags: ['events']
    }),
    deleteKeptEvents: build.mutation({
      query: (id) => del(`/cameras/${id}/events`),
      invalidatesTags: ['events']
    }),
    markEventsSeen: build.mutation({
      query: (data) => post('/events/seen', data),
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
