import { Text } from '@gluestack-ui/themed'
import Folder from 'lucide-react-native/icons/folder'
import Plus from 'lucide-react-native/icons/plus'
import { Guard, membersOf, Mode } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useModes } from 'src/api/modes'
import {
  Button,
  EmptyState,
  Icon,
  PickerSheet,
  Section,
  Touchable
} from 'src/components'
import GroupDialog from 'src/components/Groups/GroupDialog'
import MembersSheet from 'src/components/Groups/MembersSheet'
import { useArrange } from 'src/components/Groups/useArrangement'
import { GUARD_ICONS, MODE_ICONS } from 'src/components/Modes/icons'
import { useOnline } from 'src/store/connection'
import { useColors, useWide } from 'src/theme'

const TONES = { alert: 'success', record: 'info', live: 'warning' }

function Cell({ guard, label, style, ...props }) {
  const { t } = useTranslation()
  const colors = useColors()
  const tone = TONES[guard]
  const name = t(`modes.guard.${guard}`)
  return (
    <Touchable
      aria-label={`${label}: ${name}`}
      style={[
        styles.cell,
        style,
        { backgroundColor: colors[tone ? `${tone}Tint` : 'badge'] }
      ]}
      {...props}
    >
      {GUARD_ICONS[guard] && (
        <Icon as={GUARD_ICONS[guard]} size={16} color={tone ?? 'onBadge'} />
      )}
      <Text size="xs" textAlign="center" color={`$${tone ?? 'onBadge'}`}>
        {name}
      </Text>
    </Touchable>
  )
}

function Header({ column }) {
  const { t } = useTranslation()
  const [[own]] = useModes()
  return (
    <View
      style={[styles.row, styles.header, { borderColor: useColors().border }]}
    >
      <View style={styles.name} />
      {Mode.options.map((mode) => (
        <View key={mode} style={[styles.heading, column]}>
          <Icon as={MODE_ICONS[mode]} size={16} />
          <Text size="sm" bold color="$heading">
            {t(`modes.mode.${mode}`)}
          </Text>
          <Text size="xs" color="$muted">
            {mode === own?.mode && t('modes.table.now')}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** Each group's guard in each mode. Groups that hold only other people's cameras are left out. */
export default function ModeTable({ arrangement }) {
  const { t } = useTranslation()
  const colors = useColors()
  const online = useOnline()
  const arrange = useArrange()
  const column = { width: useWide() ? 130 : 68 }
  const [editing, setEditing] = useState(null)
  const [creating, setCreating] = useState(false)
  const [filling, setFilling] = useState(null)
  const rows = arrangement.groups.flatMap((group) => {
    const members = membersOf(arrangement, group.id)
    const count = members.filter(({ shared }) => !shared).length
    return count || !members.length ? [{ group, count }] : []
  })
  const edited = arrangement.groups.find(({ id }) => id === editing?.id)
  const labelOf = (group, mode) =>
    t('modes.table.cell', { group: group.name, mode: t(`modes.mode.${mode}`) })

  return (
    <Section
      title={t('modes.table.title')}
      description={t('modes.table.description')}
    >
      {rows.length ? (
        <Header column={column} />
      ) : (
        <EmptyState
          icon={Folder}
          title={t('modes.table.empty')}
          description={t('modes.table.emptyHelp')}
          action={
            <Button
              icon={Plus}
              label={t('groups.new')}
              disabled={!online}
              onPress={() => setCreating(true)}
            />
          }
        />
      )}
      {rows.map(({ group, count }) => (
        <View
          key={group.id}
          style={[styles.row, { borderColor: colors.border }]}
        >
          <View style={styles.name}>
            <Text size="sm" bold color="$heading">
              {group.name}
            </Text>
            <Text size="xs" color="$muted">
              {t('groups.cameraCount', { count })}
            </Text>
          </View>
          {Mode.options.map((mode) => (
            <Cell
              key={mode}
              guard={group.modes[mode]}
              label={labelOf(group, mode)}
              style={column}
              disabled={!online}
              onPress={() => setEditing({ id: group.id, mode })}
            />
          ))}
        </View>
      ))}
      {edited && (
        <PickerSheet
          title={labelOf(edited, editing.mode)}
          options={Guard.options.map((value) => ({
            value,
            label: t(`modes.guard.${value}`),
            description: t(`modes.guardHelp.${value}`),
            icon: GUARD_ICONS[value]
          }))}
          value={edited.modes[editing.mode]}
          onChange={(guard) =>
            arrange({
              type: 'editGroup',
              id: edited.id,
              modes: { [editing.mode]: guard }
            })
          }
          onClose={() => setEditing(null)}
        />
      )}
      {creating && (
        <GroupDialog onSaved={setFilling} onClose={() => setCreating(false)} />
      )}
      {filling && (
        <MembersSheet group={filling} onClose={() => setFilling(null)} />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 4,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 8,
    borderBottomWidth: 1
  },
  header: { paddingTop: 12 },
  name: { flex: 1, justifyContent: 'center' },
  heading: { alignItems: 'center' },
  cell: {
    minHeight: 52,
    padding: 4,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
