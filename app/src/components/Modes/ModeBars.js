import { Text } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { Mode } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useModes } from 'src/api/modes'
import { Icon, IconButton, Segmented } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { MODE_ICONS } from 'src/components/Modes/icons'
import { formatMoment } from 'src/dates'
import { useOnline } from 'src/store/connection'
import { useWide } from 'src/theme'

export const modeOptions = (t) =>
  Mode.options.map((value) => ({
    value,
    label: t(`modes.mode.${value}`),
    icon: MODE_ICONS[value]
  }))

/** Who set the mode and when, and what the schedule does next. */
function describe({ setAt, setBy, setBySchedule, next }, userId, t) {
  const person = setBy?.id === userId ? 'setByYou' : 'setBy'
  const key = setBySchedule ? 'setBySchedule' : setBy ? person : 'setAt'
  return [
    setAt &&
      t(`modes.bar.${key}`, { name: setBy?.name, time: formatMoment(setAt) }),
    next &&
      t('modes.bar.next', {
        mode: t(`modes.mode.${next.mode}`),
        time: formatMoment(next.at)
      })
  ]
}

function ModeBar({ status, userId, cameras, isSetUp, onSwitch }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const wide = useWide()
  const { mode, ownerId, ownerName: owner, canSwitch, switching } = status
  const own = ownerId === userId
  const pending = switching
    ? []
    : cameras.filter(({ guardPending }) => guardPending)
  const details = switching
    ? [t('modes.bar.switching')]
    : own && !isSetUp && !status.setAt
      ? [t('modes.bar.notSetUp')]
      : describe(status, userId, t)
  const caption = [
    !own && canSwitch && t('modes.bar.owner', { owner }),
    ...details
  ].filter(Boolean)
  return (
    <View style={[styles.bar, wide && styles.row]}>
      {canSwitch ? (
        <View style={[styles.row, wide && styles.wideSwitch]}>
          <View style={styles.fill}>
            <Segmented
              fill
              label={own ? t('modes.label') : t('modes.labelOf', { owner })}
              options={modeOptions(t)}
              value={mode}
              disabled={!online}
              onChange={(next) => onSwitch(ownerId, next)}
            />
          </View>
          {own && (
            <IconButton
              icon={SlidersHorizontal}
              label={t('modes.setUp')}
              style={styles.setUp}
              onPress={() => navigation.navigate('Modes')}
            />
          )}
        </View>
      ) : (
        <View style={styles.row}>
          {MODE_ICONS[mode] && <Icon as={MODE_ICONS[mode]} size={16} />}
          <Text size="sm" bold color="$heading" flexShrink={1}>
            {t('modes.bar.readOnly', { owner, mode: t(`modes.mode.${mode}`) })}
          </Text>
        </View>
      )}
      <Text
        size="xs"
        color="$muted"
        minHeight={17}
        flexShrink={1}
        aria-live="polite"
      >
        {caption.join(' · ')}
        {pending.length > 0 && (
          <Text size="xs" color="$warning">
            {caption.length ? ' · ' : ''}
            {t('modes.bar.pending', {
              count: pending.length,
              name: pending[0].name
            })}
          </Text>
        )}
      </Text>
    </View>
  )
}

/** The mode of each owner whose cameras the user sees. */
function ModeBars() {
  const [statuses, switchTo] = useModes()
  const { cameras, groups } = useArrangement() ?? { cameras: [], groups: [] }
  const isSetUp = groups.some(({ modes }) =>
    Object.values(modes).some((guard) => guard !== 'alert')
  )
  return statuses.map((status) => {
    const owned = cameras.filter(({ ownerId }) => ownerId === status.ownerId)
    return (
      owned.length > 0 && (
        <ModeBar
          key={status.ownerId}
          status={status}
          userId={statuses[0].ownerId}
          cameras={owned}
          isSetUp={isSetUp}
          onSwitch={switchTo}
        />
      )
    )
  })
}

export default memo(ModeBars)

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingTop: 8, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  wideSwitch: { width: 360, marginRight: 8 },
  setUp: { marginLeft: -4, marginRight: -10 }
})
