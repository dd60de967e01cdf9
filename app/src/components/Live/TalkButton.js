import Mic from 'lucide-react-native/icons/mic'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import Control from 'src/components/Live/Control'

const HOLD_MS = 500
const TAP_CONFIRM_MS = 200

/** When the finger or key moved. A busy phone handles the event later. */
const timeOf = (event) => event.nativeEvent?.timestamp ?? event.timeStamp

/** Talks while held; a tap keeps the microphone on until the next one. */
export default function TalkButton({ talk, unheard, disabled, ...props }) {
  const { t } = useTranslation()
  const press = useRef(null)
  const timer = useRef()
  const on = talk.state !== 'idle'
  const toggle = on ? talk.stop : talk.start
  useEffect(() => () => clearTimeout(timer.current), [])

  function onPressIn(event) {
    clearTimeout(timer.current)
    press.current = { at: timeOf(event), tapped: false }
    toggle()
  }

  function onPressOut(event) {
    if (timeOf(event) - press.current?.at > HOLD_MS) talk.stop()
    // A touch that turned into a scroll is no tap, and must not leave the microphone on.
    timer.current = setTimeout(() => {
      if (!press.current?.tapped) talk.stop()
      press.current = null
    }, TAP_CONFIRM_MS)
  }

  // A screen reader presses without touching.
  function onPress() {
    if (press.current) press.current.tapped = true
    else toggle()
  }

  return (
    <Control
      icon={Mic}
      {...props}
      label={t(
        `live.talk.${unheard && talk.state === 'talking' ? 'unheard' : talk.state}`
      )}
      tone={on ? 'on' : 'main'}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      disabled={disabled}
      delayPressIn={0}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={onPress}
      // A long touch would otherwise open a phone browser's menu, which ends the press.
      onContextMenu={(event) => event.preventDefault()}
    />
  )
}
