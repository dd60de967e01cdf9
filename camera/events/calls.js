import { EventReceipt } from '#protocol'
import { ServerAway } from './lane.js'

const GONE = 410

/** The camera's calls about its events, each with a time limit. */
export function createCalls(link) {
  const running = new Set()
  let stopped = false

  async function send(path, { limitMs, ...request }) {
    const control = new AbortController()
    const timer = setTimeout(() => control.abort(), limitMs)
    running.add(control)
    try {
      if (stopped) throw new Error('the camera is stopping')
      const { signal } = control
      const response = await link.http('PUT', path, { ...request, signal })
      if (response.status === 200)
        return { status: 200, answer: await response.json() }
      response.body.resume()
      return { status: response.status }
    } catch (error) {
      throw new ServerAway(error.message)
    } finally {
      clearTimeout(timer)
      running.delete(control)
    }
  }

  return {
    /**
     * Gives the receipt, or null when the server wants nothing more of this event. Only a
     * receipt settles anything: after a clip is refused for lack of room, the repeat gets one.
     */
    async put(path, request) {
      const { status, answer } = await send(`/agent/events/${path}`, request)
      if (status === 200) return EventReceipt.parse(answer)
      if (status === GONE) return null
      const Failure = status === 429 || status > 500 ? ServerAway : Error
      throw new Failure(`the server answered with status ${status}`)
    },

    stop() {
      stopped = true
      for (const control of running) control.abort()
    }
  }
}
