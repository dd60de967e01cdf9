/** The path and query of the `rel="next"` link, or null. */
export function nextPage(linkHeader = '') {
  const link = /<([^<>]*)>\s*;\s*rel="?next"?/.exec(linkHeader)
  return link && link[1].replace(/^https?:\/\/[^/]+/, '')
}

/** An `infiniteQuery` definition for a list that is paged by `Link` headers. */
export const pagedQuery = ({ query, schema, ...definition }) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (page) => page.next
  },
  query: ({ queryArg, pageParam }) =>
    pageParam ? { url: pageParam } : query(queryArg),
  rawResponseSchema: schema,
  transformResponse: (items, { link }) => ({ items, next: nextPage(link) }),
  ...definition
})
