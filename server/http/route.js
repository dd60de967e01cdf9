/**
 * A route's options: who may call it, its line in the API's description, and its schemas.
 * `access` is a rule's name, or the whole `config` where the rule takes settings.
 */
export const route = (access, summary, { reply, ...schema } = {}) => ({
  config: typeof access === 'string' ? { access } : access,
  schema: { summary, ...schema, ...(reply && { response: { 200: reply } }) }
})

/** The options of a page that anyone may open, and that is no part of the API. */
export const PUBLIC_PAGE = {
  config: { access: 'public' },
  schema: { hide: true }
}
