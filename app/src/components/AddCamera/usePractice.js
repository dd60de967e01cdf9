import { useInfoQuery } from 'src/api/account'
import { usePracticeCameraQuery } from 'src/api/pairings'

/** The practice camera that waits to be added, `{serial, setupCode}`, or null. */
export function usePractice() {
  const offered = Boolean(useInfoQuery().data?.practice)
  const { data, error } = usePracticeCameraQuery(undefined, {
    skip: !offered,
    refetchOnMountOrArgChange: true
  })
  return (!error && data) || null
}
