import {
  ClipUrl,
  DETECTION_KINDS,
  Event,
  EventMarker,
  KeptEvents,
  MediaUrl
} from 'protocol'
import { addEndpoints, api, route } from 'src/api/api'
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

const unlessFailed = (tags) => (result, error) => (error ? [] : tags)

export const eventsApi = addEndpoints(({ build, get, post, del }) => ({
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
  event: get('/events/:id', ['events'], Event),
  // It has no tag, since a new URL would restart the player.
  watchUrl: get('/events/:id/watch-url', [], MediaUrl, {
    keepUnusedDataFor: 0
  }),
  freshClipUrl: build.mutation({
    query: route('GET', '/events/:id/clip-url?prepare=true'),
    responseSchema: ClipUrl
  }),
  deleteEvent: del('/events/:id', unlessFailed(['events', 'cameras'])),
  keptEvents: get('/events/kept', ['events'], KeptEvents.array()),
  deleteKeptEvents: del('/cameras/:id/events', ['events']),
  markEventsSeen: post('/events/seen', unlessFailed(['cameras']))
}))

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
} = api
