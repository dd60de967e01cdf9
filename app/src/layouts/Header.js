import { HStack, Text } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'

export default function Header({ role = 'banner', leading, trailing }) {
  const { t } = useTranslation()
  return (
    <HStack
      role={role}
      h="$16"
      px="$1.5"
      $md-px={18}
      space="xs"
      alignItems="center"
      borderBottomWidth={1}
      borderColor="$border"
    >
      {leading}
      <Text flex={1} size="lg" bold color="$headerText" numberOfLines={1}>
        {t('common.appName')}
      </Text>
      {trailing}
    </HStack>
  )
}
