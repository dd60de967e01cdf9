import { useKeepAwake } from 'src/platform/screen'

/** The screen stays on while this is rendered. */
export default function KeepAwake() {
  useKeepAwake()
  return null
}
