// The player page on its own, with the test in the app's place.
import { until } from '../../server/testing.js'

function actAsApp() {
  window.told = []
  window.ReactNativeWebView = {
    postMessage: (text) => window.told.push(JSON.parse(text))
  }
  window.post = (message) =>
    document.dispatchEvent(
      new MessageEvent('message', { data: JSON.stringify(message) })
    )
}

/** As on a network that blocks UDP: the page learns of no address to send to. */
function blockUdp() {
  const { setRemoteDescription } = RTCPeerConnection.prototype
  RTCPeerConnection.prototype.setRemoteDescription = function ({ type, sdp }) {
    return setRemoteDescription.call(this, {
      type,
      sdp: sdp.replace(/a=candidate.*\r\n/g, '')
    })
  }
}

export const streamUrl = async (user, camera, quality = 'HD') =>
  (await user.ok.get(`/cameras/${camera.id}/stream?quality=${quality}`)).url

/** A page with `post(message)`, and `told(fields)`, which waits until the latest message of that type has those fields. */
export async function openPlayer(context, url, { udp = true } = {}) {
  const page = await context.newPage()
  await page.addInitScript(actAsApp)
  if (!udp) await page.addInitScript(blockUdp)
  await page.goto(url)
  page.post = (message) => page.evaluate((sent) => window.post(sent), message)
  page.told = (fields) =>
    until(
      async () => {
        const latest = await page.evaluate(
          (type) => window.told.findLast((message) => message.type === type),
          fields.type
        )
        if (
          Object.entries(fields).every(
            ([name, value]) => latest[name] === value
          )
        )
          return latest
        throw new Error(`The player said ${JSON.stringify(latest)}`)
      },
      { timeout: 60_000, what: JSON.stringify(fields) }
    )
  return page
}
