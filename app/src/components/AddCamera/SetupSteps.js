import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { WifiDetails } from 'protocol'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Form, Screen } from 'src/components'
import BluetoothStep from 'src/components/AddCamera/BluetoothStep'
import Listener from 'src/components/AddCamera/Listener'
import MethodStep from 'src/components/AddCamera/MethodStep'
import {
  isSameRecipient,
  recipientOf,
  withStatus
} from 'src/components/AddCamera/setupState'
import { PRACTICE_MS } from 'src/components/AddCamera/Stages'
import { useSetup } from 'src/components/AddCamera/useSetup'
import WaitStep from 'src/components/AddCamera/WaitStep'
import WalkStep from 'src/components/AddCamera/WalkStep'
import WifiStep from 'src/components/AddCamera/WifiStep'
import { usePermission } from 'src/components/usePermission'
import { checkPermission } from 'src/platform/permissions'
import { usePref } from 'src/store/prefs'
import { showSuccess } from 'src/toasts'
import { z } from 'zod'

const Details = WifiDetails.extend({
  several: z.boolean(),
  setupCode: z.string()
})

/** `more` lists the cameras to name after this one. Empty values stay out of the address. */
export const nameParams = ([cameraId, ...more], groupId) => ({
  cameraId,
  ...(groupId && { groupId }),
  ...(more.length > 0 && { more: more.join() })
})

/**
 * `granted`, `denied`, `deaf` (it would not open), or null while that is unknown. The user is
 * asked once it is `needed`; one who has allowed it before is listened for at once.
 */
function useMicrophone(needed) {
  const [earlier, setEarlier] = useState(null)
  const [deaf, setDeaf] = useState(false)
  useEffect(() => {
    checkPermission('microphone').then(setEarlier, () => null)
  }, [])
  const status =
    usePermission('microphone', needed) ??
    (earlier === 'granted' ? earlier : null)
  if (status !== 'granted') return [status && 'denied', setDeaf]
  return [deaf ? 'deaf' : 'granted', setDeaf]
}

/**
 * The steps of adding a camera or, with `moving`, of giving owned ones a new network. One form
 * holds the Wi-Fi details throughout, so no failure or change of method loses them.
 */
export default function SetupSteps({
  screen,
  title,
  subject,
  moving,
  walk,
  children
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [wifiName] = usePref('wifiName')
  const setup = useSetup({ screen, moving, walk })
  const { state, dispatch, start } = setup
  const { step, way, attempt } = state
  const usesSound = way ? way.method !== 'bluetooth' && !way.practice : !moving
  const [microphone, setDeaf] = useMicrophone(Boolean(way) && usesSound)

  // Back undoes one step.
  const canUndo = walk ? step !== 'form' : step !== 'method'
  usePreventRemove(canUndo && step !== 'done', ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) dispatch({ type: 'wentBack' })
    else navigation.dispatch(action)
  })

  const name = (cameraIds) =>
    navigation.replace(
      'NameCamera',
      nameParams(cameraIds, screen.params.groupId)
    )
  const leave = useEffectEvent(() => {
    const added = withStatus(state.answers, 'added')
    if (!moving) return name(added.map(({ cameraId }) => cameraId))
    const [{ id: cameraId, name: cameraName }] = moving
    showSuccess(t('setup.change.done', { name: cameraName }))
    navigation.popTo('CameraSettings', { cameraId })
  })
  const isPractice = Boolean(way?.practice)
  useEffect(() => {
    if (step !== 'done' || walk) return
    if (!isPractice) return void leave()
    const timer = setTimeout(leave, PRACTICE_MS)
    return () => clearTimeout(timer)
  }, [step, walk, isPractice])

  function submit(details, { setStatus }) {
    const isOpen = !moving && usesSound
    if (isOpen && state.greetingsAreNew) return
    if (isOpen && !recipientOf(state))
      return setStatus({ message: t('setup.greeting.choose') })
    return start(details)
  }

  function renderStep({ values, setFieldValue }) {
    function choose(next, chosen) {
      const practiceName = t('setup.practice.network')
      if (next.practice && !values.ssid) setFieldValue('ssid', practiceName)
      if (!next.practice && values.ssid === practiceName)
        setFieldValue('ssid', '')
      dispatch({ type: 'choseWay', way: next })
      if (chosen) dispatch({ type: 'choseCamera', chosen })
    }

    function retry(method) {
      const next = { method, practice: way.practice }
      const isReady = Details.safeParse(values).success
      // A camera that greeted during the wait may be a neighbour's, so the form names it first.
      const isUnsure = !moving && !way.practice && !isSameRecipient(state)
      if (!isReady || isUnsure) return choose(next)
      start(values, { way: next }).catch(() => null) // The form asks for the setup code again.
    }

    const shared = { setup, moving, microphone, onChoose: choose }
    if (step === 'method') return <MethodStep {...shared} onAdded={name} />
    if (step === 'scan') return <BluetoothStep onChoose={choose} />
    if (!attempt) return <WifiStep {...shared} onRetry={retry} />
    if (walk) return <WalkStep {...shared} details={values} />
    return <WaitStep {...shared} ssid={values.ssid} onRetry={retry} />
  }

  const keys = attempt?.pairings.flatMap(({ key }) => key ?? []) ?? []
  const listens =
    usesSound &&
    ['granted', 'deaf'].includes(microphone) &&
    step !== 'done' &&
    (!moving || keys.length > 0)
  const description = [
    subject,
    way && !walk && t(`setup.${way.method}.title`),
    way?.device?.name
  ]
  return (
    <Screen
      narrow
      scrollKey={attempt ? 'attempt' : way}
      title={title}
      description={description.filter(Boolean).join(' · ')}
    >
      <Form
        schema={Details}
        initialValues={{
          ssid: walk ? '' : wifiName,
          password: '',
          several: false,
          setupCode: ''
        }}
        onSubmit={submit}
      >
        {renderStep}
      </Form>
      {children}
      {listens && (
        <Listener
          keys={keys}
          listening={setup.mayListen}
          onGreeting={(publicKey) => dispatch({ type: 'greeted', publicKey })}
          onReply={setup.onReply}
          onDeaf={setDeaf}
        />
      )}
    </Screen>
  )
}
