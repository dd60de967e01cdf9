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
  const control = (name) => ({
    value: settings[name],
    disabled,
    onChange: (value) => onChange(name, value)
  })
  const nightModes = optionsOf(NIGHT_MODES, 'cameraSettings.night')
  const shapes = SHAPES.map((value) => ({
    value,
    label: value === 'auto' ? t('shapeAsSent') : value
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
      <Row title={t('shape')} description={t('shapeWhy')}>
        <Segmented
          label={t('shape')}
          options={shapes}
          {...control('shape')}
          value={settings.shape ?? 'auto'}
        />
      </Row>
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
      {camera.capabilities.speaker && (
        <VolumeRow title={t('volume')} {...control('volume')} />
      )}
      {camera.capabilities.light && (
        <SwitchRow title={t('light')} {...control('indicatorLight')} />
      )}
    </Section>
  )
}
