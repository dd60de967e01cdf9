import { useCallback, useEffect, useState } from 'react'
import { usePairingQuery } from 'src/api/pairings'
import { answeringCameras, withReply } from 'src/components/AddCamera/progress'
import { useCountdown } from 'src/components/AddCamera/useCountdown'

const POLL_MS = 2000

/** The cameras that have answered an attempt so far, and whether its time is up. */
export function useAnswers({ token, deadline }, onlySerial) {
  const [replies, setReplies] = useState({})
  const [lastLookTaken, setLastLookTaken] = useState(false)
  const { data, refetch } = usePairingQuery(token, {
    pollingInterval: lastLookTaken ? 0 : POLL_MS
  })
  const secondsLeft = useCountdown(deadline)

  // A camera may have connected while the app was away.
  useEffect(() => {
    if (secondsLeft === 0) refetch().then(() => setLastLookTaken(true))
  }, [secondsLeft, refetch])

  return {
    cameras: answeringCameras({
      replies,
      reported: data?.cameras ?? [],
      onlySerial
    }),
    onReply: useCallback(
      (reply) => setReplies((former) => withReply(former, reply)),
      []
    ),
    secondsLeft,
    timedOut: lastLookTaken
  }
}
