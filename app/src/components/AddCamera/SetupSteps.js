import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { WifiDetails } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Form, Screen } from 'src/components'
import Attempt from 'src/components/AddCamera/Attempt'
import BluetoothStep from 'src/components/AddCamera/BluetoothStep'
import MethodStep from 'src/components/AddCamera/MethodStep'
import { useAdding } from 'src/components/AddCamera/useAdding'
import { useSetup } from 'src/components/AddCamera/useSetup'
import WifiStep from 'src/components/AddCamera/WifiStep'
import { usePermission } from 'src/components/usePermission'
import { usePref } from 'src/store/prefs'
import { z } from 'zod'

const Details = WifiDetails.extend({ several: z.boolean() })

/** One form holds the Wi-Fi details through every step, so no failure or change of method loses them. */
export default function SetupSteps({ camera, groupId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [wifiName] = usePref('wifiName')
  const { way, setWay, attempt, failure, begin, end } = useSetup(camera?.id)
  const { add, onAdded } = useAdding({ groupId, cameraId: camera?.id })
  const listens = Boolean(way) && way.method !== 'bluetooth' && !way.practice
  const permission = usePermission('microphone', listens)
  const microphone = permission && permission === 'granted'

  // Back undoes one step.
  usePreventRemove(Boolean(way), ({ data: { action } }) => {
    if (!['GO_BACK', 'POP'].includes(action.type))
      return navigation.dispatch(action)
    if (!attempt) setWay(null)
    end()
  })

  function step({ values, setFieldValue }) {
    function choose(next) {
      const practiceName = t('setup.practice.network')
      if (next.practice && !values.ssid) setFieldValue('ssid', practiceName)
      if (!next.practice && values.ssid === practiceName)
        setFieldValue('ssid', '')
      setWay(next)
      end()
    }

    function retry(method) {
      setWay({ ...way, method })
      if (Details.safeParse(values).success) begin({ ...way, method }, values)
    }

    if (attempt) {
      return (
        <Attempt
          key={attempt.token}
          {...{ attempt, microphone, add, onAdded }}
          ssid={values.ssid}
          onlySerial={camera?.serial}
          onFail={end}
          onRetry={retry}
          onCancel={() => end()}
        />
      )
    }
    if (!way)
      return <MethodStep {...{ camera, add, onAdded }} onChoose={choose} />
    if (way.method === 'bluetooth' && !way.device)
      return <BluetoothStep onChoose={choose} />
    return (
      <WifiStep
        method={way.method}
        practice={way.practice}
        {...{ failure, microphone }}
        changing={Boolean(camera)}
        onUseQr={() => retry('qr')}
      />
    )
  }

  const subject = [
    camera?.name,
    way && t(`setup.${way.method}.title`),
    way?.device?.name
  ]
  return (
    <Screen
      narrow
      scrollKey={attempt ?? way}
      title={t(camera ? 'setup.change.title' : 'setup.title')}
      description={subject.filter(Boolean).join(' · ')}
    >
      <Form
        schema={Details}
        initialValues={{ ssid: wifiName, password: '', several: false }}
        onSubmit={(details) => begin(way, details)}
      >
        {step}
      </Form>
    </Screen>
  )
}
