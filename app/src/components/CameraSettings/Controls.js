import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { settingsApi } from 'src/api/settings'
import { useCall } from 'src/api/useCall'
import { Row, Section, Segmented, SwitchRow } from 'src/components'
import Slider from 'src/platform/Slider'
import { showError } from 'src/toasts'

const ROTATIONS = [0, 180].map((value) => ({ value, label: `${value}°` }))
const SETTLE_MS = 250
const NIGHT_MODES = ['auto', 'on', 'off']

function VolumeRow({ title, value, disabled, onChange }) {
  const [draft, setDraft] = useState(null)
  const timer = useRef()

  // Arrow keys make many small changes. Only the last is sent, so none overtakes another.
  function settle(volume) {
    setDraft(volume)
    clearTimeout(timer.current)
    timer.current = setTimeout(async () => {
      await onChange(volume)
      setDraft((latest) => (latest === volume ? null : latest))
    }, SETTLE_MS)
  }

  return (
    <Row title={title} value={`${draft ?? value}%`}>
      <Slider
        label={title}
        value={draft ?? value}
        disabled={disabled}
        onSlide={setDraft}
        onChange={settle}
      />
    </Row>
  )
}

export default function Controls({ camera, settings, disabled }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const call = useCall()
  const control = (name) => ({
    value: settings[name],
    disabled,
    onChange: (value) =>
      call(settingsApi.endpoints.updateSettings, {
        id: camera.id,
        [name]: value
      }).catch(showError)
  })
  const nightModes = NIGHT_MODES.map((value) => ({
    value,
    label: t(`night.${value}`)
  }))

  return (
    <Section title={t('controls')}>
      <Row
        title={t('rotation')}
        description={t('rotationWhy')}
        trailing={
          <Segmented
            label={t('rotation')}
            options={ROTATIONS}
            {...control('rotation')}
          />
        }
      />
      <Row
        title={t('nightVision')}
        description={t('nightVisionWhy')}
        trailing={
          <Segmented
            label={t('nightVision')}
            options={nightModes}
            {...control('nightVision')}
          />
        }
      />
      {camera.capabilities.speaker ? (
        <VolumeRow title={t('volume')} {...control('volume')} />
      ) : (
        <Row title={t('volume')} description={t('noSpeaker')} />
      )}
      {camera.capabilities.light ? (
        <SwitchRow title={t('light')} {...control('indicatorLight')} />
      ) : (
        <Row title={t('light')} description={t('noLight')} />
      )}
    </Section>
  )
}
