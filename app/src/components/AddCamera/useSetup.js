import { PAIRING_LIFE_MS, sealSetup, serialOf } from 'protocol'
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react'
import { useCamerasQuery } from 'src/api/cameras'
import { pairingsApi, usePairingsQuery } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import {
  playTone,
  readPublicKey,
  sendByBluetooth
} from 'src/components/AddCamera/sending'
import {
  ANY_CAMERA,
  BY_CODE,
  ENROLLED,
  initialState,
  recipientOf,
  setupReducer,
  wantsTone,
  withStatus
} from 'src/components/AddCamera/setupState'
import { useForeground } from 'src/components/useForeground'
import { deviceTimeZone } from 'src/dates'
import { startTimer } from 'src/platform/backgroundTimer'
import { connectToCamera } from 'src/platform/bluetooth'
import { playsWhileListening } from 'src/platform/sound'
import { usePref } from 'src/store/prefs'

const { startPairing, endPairing, bindCamera } = pairingsApi

const WAIT_MS = 120_000
const POLL_MS = 2000
const WALK_RESUMES_MS = 30 * 60_000
// Long enough to notice a camera that has just been listed, before a tap can seal for it.
const NOTICE_MS = 700

/** Whole seconds until `deadline`. The clock decides, since iOS stops timers while the app is away. */
export function useCountdown(deadline) {
  const foreground = useForeground()
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    let cancel
    function tick() {
      const left = deadline - Date.now()
      setNow(Date.now())
      if (left > 0)
        cancel = startTimer(tick, foreground ? left % 1000 || 1000 : left)
    }
    tick()
    return () => cancel?.()
  }, [deadline, foreground])

  return Math.max(0, Math.ceil((deadline - now) / 1000))
}

/** Plays the tone while it is wanted. A call or another app silences it. Gives whether the phone may listen. */
function useTone(state, dispatch) {
  const foreground = useForeground()
  const [microphoneFree, setMicrophoneFree] = useState(playsWhileListening)
  const sounding = wantsTone(state) && state.tone === 'playing' && foreground
  const sealed = state.attempt?.sealed

  useEffect(() => {
    if (!sounding) return
    const control = new AbortController()
    const { signal } = control
    const end = (tone) => () =>
      signal.aborted || dispatch({ type: 'toneChanged', tone })
    playTone(sealed, {
      signal,
      onMicrophone: (free) => signal.aborted || setMicrophoneFree(free)
    }).then(end('ended'), end('failed'))
    return () => {
      control.abort()
      setMicrophoneFree(playsWhileListening)
    }
  }, [sealed, sounding, dispatch])

  const isNext = state.step === 'starting' && state.way.method === 'sound'
  return foreground && (microphoneFree || !(sounding || isNext))
}

/** Follows what the server says of the attempt, and ends it when its time is up. */
function useReports({ attempt, walk }, dispatch, ownedSerials) {
  const tokens = attempt?.pairings.map(({ token }) => token)
  const { currentData, fulfilledTimeStamp, refetch } = usePairingsQuery(
    tokens,
    { skip: !tokens, pollingInterval: POLL_MS }
  )
  const foreground = useForeground()
  const deadline = walk ? null : attempt?.deadline

  const report = useEffectEvent((status) => {
    if (status?.expired && !walk) dispatch({ type: 'timeUp', expired: true })
    else if (status) dispatch({ type: 'reported', ...status, ownedSerials })
  })
  useEffect(() => report(currentData), [currentData, fulfilledTimeStamp])

  useEffect(() => {
    if (!deadline) return
    let cancelled = false
    let cancel
    // A camera may have connected while the app was away, so the server is asked once more.
    async function checkAgain() {
      const { data, error } = await refetch()
      if (cancelled) return
      if (!error) report(data)
      dispatch({ type: 'timeUp', serverSilent: Boolean(error) })
      cancel = startTimer(checkAgain, POLL_MS)
    }
    cancel = startTimer(checkAgain, Math.max(0, deadline - Date.now()))
    return () => {
      cancelled = true
      cancel()
    }
  }, [deadline, foreground, refetch, dispatch])
}

function useBinding({ step, attempt, answers }, dispatch, timeZone) {
  const call = useCall()
  const bindChosen = useEffectEvent(async () => {
    const { token } = attempt.pairings[0]
    const results = {}
    for (const { serial } of withStatus(answers, 'adding')) {
      results[serial] = await call(bindCamera, {
        serial,
        token,
        timeZone
      }).then(
        ({ id }) => ({ status: 'added', cameraId: id }),
        // With no reply, or "already used", the pairing's next status says what happened.
        (error) =>
          typeof error.status !== 'number' || error.status === 410
            ? { status: 'unsure' }
            : { status: 'rejected', error }
      )
    }
    dispatch({ type: 'bound', results })
  })
  useEffect(() => {
    if (step === 'adding') bindChosen()
  }, [step])
}

/** Stores enough to take the wait up again after a restart: never the key or the sealed message. */
function usePending({ walk, way, attempt, answers }, screen) {
  const call = useCall()
  const [, store] = usePref('pendingSetup')
  const token = attempt?.pairings[0].token
  const moved = withStatus(answers, 'added')

  const save = useEffectEvent(() => {
    const { several, serial, deadline } = attempt ?? {}
    const lifeMs = walk ? WALK_RESUMES_MS : PAIRING_LIFE_MS
    const expiresAt = (walk ? Date.now() : deadline - WAIT_MS) + lifeMs
    const progress = walk
      ? { answers: moved }
      : { token, method: way.method, several, serial, deadline }
    store({ screen, expiresAt, ...progress })
  })
  const isUnderWay = Boolean(token) || moved.length > 0
  useEffect(() => {
    if (!isUnderWay) return
    save()
    return () => store(null)
  }, [isUnderWay, token, moved.length, store])

  // This sends waiting cameras back at once. Should it fail, the pairing expires soon anyway.
  const release = useEffectEvent((ended) =>
    call(endPairing, ended).catch(() => null)
  )
  useEffect(() => {
    if (token && !walk) return () => void release(token)
  }, [token, walk])
}

const isSameScreen = (a, b) =>
  a?.name === b.name &&
  a.params?.cameraId === b.params.cameraId &&
  (b.name !== 'NewRouter' || a.params?.groupId === b.params.groupId)

/**
 * Runs `setupReducer`, and does what its steps ask for. `moving` lists the owned cameras that
 * change network, and `screen` is the route to come back to.
 */
export function useSetup({ screen, moving, walk }) {
  const call = useCall()
  const [pending] = usePref('pendingSetup')
  const [, rememberName] = usePref('wifiName')
  const { data: cameras = [] } = useCamerasQuery()
  // Read before the tap, since the first use of Intl is slow enough to delay the tone.
  const [timeZone] = useState(deviceTimeZone)
  const [state, dispatch] = useReducer(setupReducer, null, () =>
    initialState({
      moving: moving?.map(({ serial }) => serial),
      walk,
      resumed:
        pending?.expiresAt > Date.now() && isSameScreen(pending.screen, screen)
          ? pending
          : null
    })
  )
  const ownedSerials = cameras
    .filter(({ shared }) => !shared)
    .map(({ serial }) => serial)
  const onReply = (reply) =>
    dispatch({ type: 'replied', ...reply, ownedSerials })

  const mayListen = useTone(state, dispatch)
  useReports(state, dispatch, ownedSerials)
  useBinding(state, dispatch, timeZone)
  usePending(state, screen)

  useEffect(() => {
    if (!state.greetingsAreNew) return
    const timer = setTimeout(dispatch, NOTICE_MS, { type: 'sawGreetings' })
    return () => clearTimeout(timer)
  }, [state.greetingsAreNew, state.greetings])

  const pair = (body) => call(startPairing, { ...body, timeZone })

  // A pairing makes connected cameras listen, which a Bluetooth scan needs before any is sent.
  const wake = useEffectEvent(() =>
    pair({ cameraIds: moving.map(({ id }) => id) }).catch(
      () => null // The tap asks again, and shows the reason.
    )
  )
  const isMoving = Boolean(moving)
  useEffect(() => void (isMoving && wake()), [isMoving])

  // Back, leaving, a failure or a second tap calls off whatever `start` is doing.
  const control = useRef(null)
  const isSending = ['starting', 'waiting', 'adding'].includes(state.step)
  useEffect(() => {
    if (isSending) return () => control.current?.abort()
  }, [isSending])

  function pairingBody(way, { setupCode }, cameraIds) {
    if (moving) return { cameraIds }
    const recipient = way.practice ? ENROLLED : recipientOf(state)
    if (recipient === ENROLLED) return { newOnly: true }
    return recipient === BY_CODE ? { setupCode } : { publicKey: recipient }
  }

  async function connect({ device }, signal) {
    const link = await connectToCamera(device)
    if (signal.aborted) await link.close()
    else signal.addEventListener('abort', () => link.close().catch(() => null))
    const publicKey = moving ? null : await readPublicKey(link)
    // Nothing is sealed for a camera other than the one that was listed.
    if (publicKey && device.name && !device.name.endsWith(serialOf(publicKey)))
      throw new Error('The key is not that of the listed camera')
    return { link, body: publicKey ? { publicKey } : { newOnly: true } }
  }

  /** Seals the details under a fresh pairing. A walk calls it again for each tone, with the cameras that are left. */
  async function start(details, { way = state.way, cameraIds } = {}) {
    control.current?.abort()
    const { signal } = (control.current = new AbortController())
    const isRenewal = walk && state.step === 'waiting'
    const isMoved = ({ id }) => state.answers.some((it) => it.cameraId === id)
    cameraIds ??= moving?.filter((it) => !isMoved(it)).map(({ id }) => id)
    if (!isRenewal) dispatch({ type: 'starting', way })

    const radio = way.device && (await connect(way, signal).catch(() => null))
    if (signal.aborted) return
    if (way.device && !radio)
      return dispatch({ type: 'failed', reason: 'link' })
    try {
      const body =
        (!moving && radio?.body) || pairingBody(way, details, cameraIds)
      const { token, key, server, serial } = await pair(body)
      if (signal.aborted) return
      const { ssid, password } = details
      const sealed = sealSetup({ token, key, server, ssid, password })
      dispatch({
        type: 'started',
        pairing: { token, key },
        several: details.several && way.method === 'sound' && body.newOnly,
        deadline: Date.now() + WAIT_MS,
        ...{ sealed, serial, server }
      })
      if (!way.practice) rememberName(ssid)
      if (radio)
        sendByBluetooth(radio.link, sealed, {
          signal,
          onResult: (status) => onReply({ tag: ANY_CAMERA, status })
        }).catch(() => signal.aborted || dispatch({ type: 'lostLink' }))
    } catch (error) {
      if (signal.aborted) return
      if (isRenewal && typeof error.status !== 'number')
        return dispatch({ type: 'toneChanged', tone: 'offline' })
      const isTypo = error.field === 'setupCode'
      dispatch({ type: 'failed', reason: isTypo ? null : 'server', error })
      // The form shows this beside its field.
      if (isTypo) throw error
    }
  }

  return { state, dispatch, start, onReply, mayListen }
}
