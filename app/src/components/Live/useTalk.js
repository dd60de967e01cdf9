import { useEffect, useRef, useState } from 'react'
import { useSocketEvent } from 'src/api/socket'
import { requestPermission } from 'src/platform/permissions'

const PERMISSION_PROBLEMS = {
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'noMicrophone'
}
const IDLE = { state: 'idle', on: false }

/**
 * The talk button's side of talking. `on` tells the player to open the microphone, `onChange` takes the player's
 * answers, and `state` is idle, starting or talking. The microphone closes whenever talk is not `possible`.
 */
export function useTalk(cameraId, possible) {
  const [talk, setTalk] = useState(IDLE)
  const turn = useRef(0)

  function stop() {
    turn.current++
    setTalk((now) =>
      now.state === 'idle' ? now : { ...IDLE, problem: now.problem }
    )
  }

  async function start() {
    const mine = ++turn.current
    setTalk({ state: 'starting', on: false })
    const problem =
      PERMISSION_PROBLEMS[
        await requestPermission('microphone').catch(() => 'unavailable')
      ]
    // A refusal is shown even if the user let go of the button to answer the permission prompt.
    if (problem) setTalk({ ...IDLE, problem })
    else if (mine === turn.current) setTalk({ state: 'starting', on: true })
  }

  function onChange({ state, problem }) {
    setTalk((now) => {
      if (problem) return { ...IDLE, problem }
      return now.on && state === 'talking' ? { ...now, state } : now
    })
  }

  useEffect(() => {
    if (!possible) stop()
  }, [possible])

  // The microphone never follows a swipe to another camera.
  const [talkingTo, setTalkingTo] = useState(cameraId)
  if (talkingTo !== cameraId) {
    setTalkingTo(cameraId)
    setTalk(IDLE)
  }
  useEffect(() => void turn.current++, [cameraId])

  useSocketEvent('talk', (message) => {
    if (message.cameraId === cameraId && !message.talking)
      setTalk((now) => (now.problem === 'busy' ? IDLE : now))
  })

  return { ...talk, start, stop, onChange }
}
