import { useEffect, useState } from 'react'
import { useForeground } from 'src/components/useForeground'
import { checkPermission, requestPermission } from 'src/platform/permissions'
import { showError } from 'src/toasts'

/** A permission's status, or null until it is known. The user is asked when it is first `needed`. */
export function usePermission(name, needed) {
  const foreground = useForeground()
  const [status, setStatus] = useState(null)
  const unknown = status === null
  const refused = status === 'denied' || status === 'blocked'

  useEffect(() => {
    if (needed && unknown)
      requestPermission(name).then(setStatus, () => setStatus('unavailable'))
  }, [name, needed, unknown])

  // The user may have allowed it in the system's settings meanwhile.
  useEffect(() => {
    if (foreground && refused) checkPermission(name).then(setStatus, showError)
  }, [name, foreground, refused])

  return status
}
