// Clips that are not plain H.264, for a browser from drivers.js.
import { H265 } from '../../../camera/media/testing.js'
import { converter } from '../../../camera/media/converter.js'
import { startTestServer, until } from '../../../server/testing.js'
import { recordTakes, startEvent } from '../../../tests/events/recordings.js'
import { personAt } from './mainJob.js'

const TAKES = {
  'H.265': { codec: H265 },
  'Night vision': { settings: { night: true } }
}

/** Runs in the page. */
function stateOfVideo() {
  const { currentTime, currentSrc, videoWidth, paused } =
    document.querySelector('video')
  return { currentTime, currentSrc, videoWidth, paused, page: location.href }
}

/** Plays each while its event goes on and after it has ended, with a seek beyond what has been loaded. */
export async function playUnusualClips(t, browser) {
  const server = await startTestServer(t, { converter })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const { run } = personAt(browser)
  const reaches = (page, sec) =>
    until(
      async () => {
        const state = await run(stateOfVideo)
        if (
          state.page === page &&
          state.currentTime > sec &&
          state.videoWidth === 320
        )
          return state
        throw new Error(JSON.stringify(state))
      },
      { every: 250 }
    )

  for (const [name, take] of Object.entries(TAKES)) {
    const recording = await recordTakes({
      ...take,
      graph: 'testsrc2=s=320x180:r=20',
      seconds: 60
    })
    const { id, send } = await startEvent(camera, recording, {
      triggerMs: 3000
    })
    const { url } = await owner.ok.get(`/events/${id}/watch-url`)
    await send(10)
    await browser.open(url)
    await reaches(url, 2)

    await send()
    const later = `${url}?t=5`
    await browser.open(later)
    await reaches(later, 6)
    await run(() => void (document.querySelector('video').currentTime = 55))
    const { currentSrc } = await reaches(later, 56)
    t.diagnostic(
      `${name}: ${currentSrc.startsWith('blob:') ? 'converted' : 'as recorded'}`
    )
  }
}
