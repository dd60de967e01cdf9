import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SHAPES } from 'protocol'
import { optionsOf, Row, Section, Segmented, SwitchRow } from 'src/components'
import Slider from 'src/platform/Slider'

const ROTATIONS = [0, 180].map((value) => ({ value, label: `${value}°` }))
const NIGHT_MODES = ['auto', 'on', 'off']

function VolumeRow({ title, value, disabled, onChange }) {
  const [draft, setDraft] = useState(null)

  function release(volume) {
    setDraft(null)
    onChange(volume)
  }

  return (
    <Row title={title} value={`${draft ?? value}%`}>
      <Slider
        label={title}
        value={draft ?? value}
        disabled={disabled}
        onSlide={setDraft}
        onChange={release}
      />
    </Row>
  )
}

export default function Controls({ camera, settings, disabled, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const values = { ...settings, shape: settings.shape ?? 'auto' }
  const control = (name) => ({
    value: values[name],
    disabled,
    onChange: (value) => onChange(name, value)
  })
  const texts = (name) => ({ title: t(name), description: t(`${name}Why`) })
  const choice = (name, options) => (
    <Segmented label={t(name)} options={options} {...control(name)} />
  )
  const nightModes = optionsOf(NIGHT_MODES, 'cameraSettings.night')
  const shapes = SHAPES.map((value) => ({
    value,
    label: value === 'auto' ? t('shapeAsSent') : value
  }))

  return (
    <Section title={t('controls')}>
      <Row {...texts('rotation')} trailing={choice('rotation', ROTATIONS)} />
      <Row {...texts('shape')}>{choice('shape', shapes)}</Row>
      <Row
        {...texts('nightVision')}
        trailing={choice('nightVision', nightModes)}
      />
      {camera.capabilities.speaker && (
        <VolumeRow title={t('volume')} {...control('volume')} />
      )}
      {camera.capabilities.light && (
        <SwitchRow title={t('light')} {...control('indicatorLight')} />
      )}
    </Section>
  )
}
