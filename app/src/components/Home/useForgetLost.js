import { useEffect } from 'react'
import { currentChoice } from 'src/components/MultiView/choice'
import { usePref } from 'src/store/prefs'

/** Takes cameras and groups that are gone out of this phone's preferences. */
export function useForgetLost(arrangement) {
  const [choice, setChoice] = usePref('multiView')
  const [kept, setKept] = usePref('privateCameraIds')
  useEffect(() => {
    if (!arrangement) return
    const current = currentChoice(choice, arrangement)
    const lost =
      choice &&
      (current.source !== choice.source ||
        current.cameraIds.length !== choice.cameraIds?.length)
    if (lost) setChoice(current)

    const held = kept.filter((id) =>
      arrangement.cameras.some((camera) => camera.id === id)
    )
    if (held.length < kept.length) setKept(held)
  }, [arrangement, choice, kept, setChoice, setKept])
}
