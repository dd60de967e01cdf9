import { Quality } from 'protocol'
import { Segmented } from 'src/components'
import { usePref } from 'src/store/prefs'

const OPTIONS = Quality.options.map((value) => ({ value, label: value }))

export default function QualitySwitch(props) {
  const [quality, setQuality] = usePref('quality')
  return (
    <Segmented
      options={OPTIONS}
      value={quality}
      onChange={setQuality}
      {...props}
    />
  )
}
