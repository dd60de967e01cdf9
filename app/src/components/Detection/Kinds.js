import { VStack } from '@gluestack-ui/themed'
import { EventType, Sensitivity } from 'protocol'
import { useTranslation } from 'react-i18next'
import {
  Caption,
  Note,
  optionsOf,
  Section,
  Segmented,
  SwitchRow
} from 'src/components'
import { KIND_STYLES } from 'src/components/Events/kinds'

export default function Kinds({ camera, config, disabled, onChange }) {
  const { t } = useTranslation()
  const isAvailable = (type) =>
    type !== 'sound' || camera.capabilities.microphone
  const isOn = (type) => config[type] && isAvailable(type)
  return (
    <>
      <Section title={t('detection.kinds.title')}>
        {EventType.options.map((type) => (
          <SwitchRow
            key={type}
            icon={KIND_STYLES[type].icon}
            title={t(`kinds.${type}.name`)}
            description={t(
              isAvailable(type)
                ? `kinds.${type}.hint`
                : 'detection.kinds.noMicrophone'
            )}
            value={isOn(type)}
            disabled={disabled || !isAvailable(type)}
            onChange={(on) => onChange(type, on)}
          />
        ))}
        {!EventType.options.some(isOn) && (
          <Note tone="warning" m="$4">
            {t('detection.kinds.allOff')}
          </Note>
        )}
      </Section>
      <Section title={t('detection.sensitivity.title')}>
        <VStack p="$4" space="sm">
          <Segmented
            fill
            label={t('detection.sensitivity.title')}
            options={optionsOf(Sensitivity.options, 'detection.sensitivity')}
            value={config.sensitivity}
            disabled={disabled}
            onChange={(value) => onChange('sensitivity', value)}
          />
          <Caption>
            {t(`detection.sensitivity.${config.sensitivity}Hint`)}
          </Caption>
        </VStack>
      </Section>
    </>
  )
}
