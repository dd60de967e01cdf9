import { Text, VStack } from '@gluestack-ui/themed'
import { EventType, Sensitivity } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Note, Section, Segmented, SwitchRow } from 'src/components'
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
            options={Sensitivity.options.map((value) => ({
              value,
              label: t(`detection.sensitivity.${value}`)
            }))}
            value={config.sensitivity}
            disabled={disabled}
            onChange={(value) => onChange('sensitivity', value)}
          />
          <Text size="sm" color="$muted">
            {t(`detection.sensitivity.${config.sensitivity}Hint`)}
          </Text>
        </VStack>
      </Section>
    </>
  )
}
