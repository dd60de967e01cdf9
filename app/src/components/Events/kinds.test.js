import { DETECTION_KINDS, EventType, UNKNOWN } from 'protocol'
import { KIND_STYLES } from 'src/components/Events/kinds'
import words from 'src/locales/en/kinds'

test.each([...Object.keys(DETECTION_KINDS), UNKNOWN])(
  '%s has an icon, a colour and its words',
  (kind) => {
    const hint = EventType.options.includes(kind) ? ['hint'] : []
    const plural = DETECTION_KINDS[kind]?.label ? ['plural'] : []
    const wanted = ['name', 'noun', ...plural, 'alert', ...hint]
    expect(Object.keys(KIND_STYLES[kind])).toEqual(['icon', 'tone'])
    expect(Object.keys(words[kind])).toEqual(wanted)
  }
)
