import { RENEW_URLS } from 'src/api/client'
import { spareStreamUrl } from 'src/api/streams'
import { canStream } from 'src/components/Live/useStream'
import { useTrueAfter } from 'src/components/Live/useTrueAfter'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'

// The list is drawn first, and a card that only scrolls past asks for nothing.
const WAIT_MS = 500

/** Keeps a camera's stream URL at hand, so that Live View opens without asking for one. No video moves. */
export default function SpareStream({ camera }) {
  const [quality] = usePref('quality')
  const wanted = useTrueAfter(useOnline() && canStream(camera), WAIT_MS)
  spareStreamUrl.useQuerySubscription(
    { cameraId: camera.id, quality },
    { ...RENEW_URLS, skip: !wanted }
  )
  return null
}
