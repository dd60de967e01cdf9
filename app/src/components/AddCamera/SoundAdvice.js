import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { useField } from 'formik'
import HeadphoneOff from 'lucide-react-native/icons/headphone-off'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { Icon, Section, SwitchRow } from 'src/components'
import LowVolume from 'src/components/AddCamera/LowVolume'
import { raiseVolume } from 'src/platform/volume'

const ADVICE = [
  ['hold', Smartphone],
  ['headphones', HeadphoneOff],
  [raiseVolume ? 'volumeRaised' : 'volume', Volume2]
]

/** What to do before the tone plays. */
export default function SoundAdvice({ offerSeveral }) {
  const { t } = useTranslation()
  const [{ value }, , { setValue }] = useField('several')
  return (
    <>
      <VStack space="sm">
        {ADVICE.map(([name, icon]) => (
          <HStack key={name} space="md">
            <Icon as={icon} color="muted" />
            <Text flex={1} size="sm">
              {t(`setup.sound.before.${name}`)}
            </Text>
          </HStack>
        ))}
      </VStack>
      <LowVolume />
      {offerSeveral && (
        <Section>
          <SwitchRow
            title={t('setup.several.switch')}
            description={t('setup.several.switchHelp')}
            value={value}
            onChange={setValue}
          />
        </Section>
      )}
    </>
  )
}
