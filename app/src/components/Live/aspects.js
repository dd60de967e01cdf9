import { usePref } from 'src/store/prefs'

const USUAL_ASPECT = 16 / 9

/** Each camera's width over height, as last seen, so that its frame has the right shape before its picture comes. */
export function useAspects() {
  const [aspects, setAspects] = usePref('aspects')
  const aspectOf = (cameraId) => aspects[cameraId] ?? USUAL_ASPECT
  function remember(cameraId, aspect) {
    // SD and HD differ a little, as their sizes are rounded.
    if (Math.abs(aspect / aspectOf(cameraId) - 1) > 0.01)
      setAspects({ ...aspects, [cameraId]: aspect })
  }
  return { aspectOf, remember }
}
