import { useEffect, useState } from 'react'
import { Modal } from 'react-native'

let opener = null

/** The focused control on the page. A dialog that was opened from a menu inherits the menu's. */
function findOpener() {
  const focused = document.activeElement
  if (focused !== document.body && !focused?.closest('[aria-modal]'))
    opener = focused
  return opener
}

export default function Layer({ label, onClose, children }) {
  // Modal notes the opener too late when a field inside takes the focus by itself.
  const [returnTo] = useState(findOpener)
  useEffect(
    () => () => {
      queueMicrotask(
        () =>
          document.querySelector('[aria-modal]') ||
          returnTo?.focus({ preventScroll: true })
      )
    },
    [returnTo]
  )

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
