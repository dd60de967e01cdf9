const KINDS = /^(Type|Range|Reference|Syntax|URI|Zod|Axios|Abort)Error$/
const KNOWN_FAULTS =
  /Cannot (read|set) propert(y|ies)|is not (a function|an object|iterable|defined)|Maximum (call stack size|update depth) exceeded|Invalid (time value|URL)/
const PLACE = /[\w-]{1,80}\.(js|bundle|jsbundle):\d{1,9}:\d{1,9}/g
const MOST_FRAMES = 50

/**
 * An error's text may quote anything: a token, a Wi-Fi password, a name. No filter
 * can know them all, so a report is put together from what is known to be safe:
 * the kind of error, a fixed phrase, and places in our code.
 */
export function scrub(error) {
  const { name, message, stack } = Object(error)
  const text = String(message ?? '')
  const kind = KINDS.test(name) ? name : 'Error'
  const places =
    String(stack ?? '')
      .replace(text, '')
      .match(PLACE) ?? []
  return {
    message: [kind, KNOWN_FAULTS.exec(text)?.[0]].filter(Boolean).join(': '),
    stack: places.slice(0, MOST_FRAMES).join('\n')
  }
}
