import { useEffect, useState } from 'react'
import { useForeground } from 'src/components/useForeground'
import { scanForCameras } from 'src/platform/bluetooth'

const REFRESH_MS = 500

/** `{cameras, problem}`; `problem` is the status of a missing permission, or the adapter's word. */
export function useBluetoothScan(permission) {
  const foreground = useForeground()
  const [problem, setProblem] = useState(null)
  const [cameras, setCameras] = useState([])
  const granted = permission === 'granted'

  useEffect(() => {
    if (!granted || !foreground || !scanForCameras) return
    // A camera advertises ten times a second, and not always with its name.
    const seen = new Map()
    const onCamera = (camera) =>
      seen.set(camera.id, {
        ...camera,
        name: camera.name ?? seen.get(camera.id)?.name
      })
    const stop = scanForCameras({ onCamera, onProblem: setProblem })
    const timer = setInterval(() => setCameras([...seen.values()]), REFRESH_MS)
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [granted, foreground])

  return { cameras, problem: granted ? problem : permission }
}
