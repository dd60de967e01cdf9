/** A route's options: who may call it, its line in the API's description, and its schemas. */
export const route = (access, summary, { reply, ...schema } = {}) => ({
  config: { access },
  schema: { summary, ...schema, ...(reply && { response: { 200: reply } }) }
})
