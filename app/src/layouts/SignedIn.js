import { Box, HStack, Text } from '@gluestack-ui/themed'
import MenuIcon from 'lucide-react-native/icons/menu'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from 'src/components'
import BackButton, { IsInnerScreen } from 'src/layouts/BackButton'
import ConnectionBanner from 'src/layouts/ConnectionBanner'
import Sidebar from 'src/layouts/Sidebar'
import { HideFrame } from 'src/layouts/useFullScreen'
import { cameFromMenu, openFromMenu } from 'src/navigation'
import Layer from 'src/platform/Layer'
import AlertIntroduction from 'src/push/AlertIntroduction'
import { useSideways, useWide } from 'src/theme'

function Header({ role = 'banner', leading, trailing }) {
  const { t } = useTranslation()
  return (
    <HStack
      role={role}
      h={useSideways() ? '$12' : '$16'}
      px={useWide() ? 18 : '$1.5'}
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

function Frame({ bare, children }) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <Box
      flex={1}
      bg="$header"
      style={
        bare
          ? undefined
          : { paddingTop: top, paddingLeft: left, paddingRight: right }
      }
    >
      {children}
    </Box>
  )
}

function PhoneMenu({ onClose, ...sidebar }) {
  const { t } = useTranslation()
  return (
    <Layer label={t('shell.menu')} onClose={onClose}>
      <Frame>
        <Header
          role="none"
          leading={
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          }
        />
        <Sidebar style={styles.phoneMenu} {...sidebar} />
      </Frame>
    </Layer>
  )
}

/** `state` is the navigator's; `entries` are the routes that the menu lists. */
export default function SignedIn({ state, entries, children }) {
  const { t } = useTranslation()
  const wide = useWide()
  const [collapsed, setCollapsed] = useState(false)
  const [menuOpen, setMenuOpen] = useState(false)
  const [bare, setBare] = useState(false)

  const inMenu = ({ name }) => entries.some((entry) => entry.name === name)
  const shown = state.routes[state.index]
  const inner = !cameFromMenu(shown) && (state.index > 1 || !inMenu(shown))
  const sidebar = {
    entries,
    current: state.routes.findLast(inMenu)?.name,
    onChoose(name) {
      setMenuOpen(false)
      openFromMenu(name)
    }
  }
  const menuButton = (
    <IconButton
      icon={MenuIcon}
      label={t('shell.menu')}
      aria-expanded={wide ? !collapsed : menuOpen}
      onPress={() => (wide ? setCollapsed(!collapsed) : setMenuOpen(true))}
    />
  )

  const header =
    inner && !wide
      ? { leading: <BackButton />, trailing: menuButton }
      : { leading: menuButton }

  return (
    <Frame bare={bare}>
      {!bare && <Header {...header} />}
      <HStack flex={1}>
        {wide && !bare && (
          <Sidebar
            collapsed={collapsed}
            style={{ width: collapsed ? 80 : 260 }}
            {...sidebar}
          />
        )}
        <Box
          role="main"
          flex={1}
          bg="$page"
          borderLeftWidth={wide && !bare ? 1 : 0}
          borderColor="$border"
        >
          {!bare && <ConnectionBanner />}
          <HideFrame value={setBare}>
            <IsInnerScreen value={inner}>{children}</IsInnerScreen>
          </HideFrame>
        </Box>
      </HStack>
      <AlertIntroduction />
      {menuOpen && !wide && (
        <PhoneMenu onClose={() => setMenuOpen(false)} {...sidebar} />
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({ phoneMenu: { flex: 1 } })
