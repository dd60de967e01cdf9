import { HStack, Text } from '@gluestack-ui/themed'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from 'src/components'
import { useBackKey } from 'src/components/useBackKey'

export default function SelectionBar({ count, onSelectAll, onMove, onCancel }) {
  const { t } = useTranslation()
  useBackKey(onCancel)
  return (
    <HStack
      alignItems="center"
      flexWrap="wrap"
      gap="$1"
      py="$2.5"
      pl="$1.5"
      pr="$4"
    >
      <IconButton icon={X} label={t('home.stopSelecting')} onPress={onCancel} />
      <Text flex={1} bold role="status">
        {t('home.selected', { count })}
      </Text>
      <Button
        variant="link"
        label={t('home.selectAll')}
        onPress={onSelectAll}
      />
      <Button label={t('home.move')} disabled={!count} onPress={onMove} />
    </HStack>
  )
}
