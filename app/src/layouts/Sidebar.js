import { Box, Text } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { useColors } from 'src/theme'

export default function Sidebar({
  entries,
  current,
  collapsed,
  onChoose,
  style
}) {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <Box
      role="navigation"
      aria-label={t('shell.menu')}
      bg="$sidebar"
      style={style}
    >
      <ScrollView>
        {entries.map(({ name, menu }) => (
          <Touchable
            key={name}
            role="link"
            aria-label={t(menu.label)}
            aria-current={name === current ? 'page' : undefined}
            onPress={() => onChoose(name)}
            // A browser leaves Enter on a link to its href, which this one lacks.
            onKeyDown={(event) => event.key === 'Enter' && onChoose(name)}
            style={[
              styles.entry,
              name === current && { backgroundColor: colors.selected }
            ]}
          >
            <Icon as={menu.icon} color="headerText" />
            {!collapsed && (
              <Text color="$headerText" bold={name === current}>
                {t(menu.label)}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </Box>
  )
}

const styles = StyleSheet.create({
  entry: {
    minHeight: 48,
    paddingHorizontal: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  }
})
