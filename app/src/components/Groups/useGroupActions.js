import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Film from 'lucide-react-native/icons/film'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Pencil from 'lucide-react-native/icons/pencil'
import Radar from 'lucide-react-native/icons/radar'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { membersOf } from 'protocol'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'
import { arrange as saveChange, selectArrangement } from 'src/api/arrangement'
import { messageOf } from 'src/api/errors'
import DetectionDialog from 'src/components/Groups/DetectionDialog'
import GroupDialog from 'src/components/Groups/GroupDialog'
import MembersSheet from 'src/components/Groups/MembersSheet'
import SnoozeSheet from 'src/components/Groups/SnoozeSheet'
import {
  useArrange,
  useArrangement
} from 'src/components/Groups/useArrangement'
import InviteDialog from 'src/components/Sharing/InviteDialog'
import { useOnline } from 'src/store/connection'
import { showToast } from 'src/toasts'

const DIALOGS = {
  edit: GroupDialog,
  members: MembersSheet,
  snooze: SnoozeSheet,
  detection: DetectionDialog,
  share: InviteDialog
}

function useDeleteGroup() {
  const { t } = useTranslation()
  const store = useStore()
  const arrange = useArrange()
  const now = () => selectArrangement(store.getState())

  return async ({ id, name, icon, snoozedUntil, modes, sourceId }) => {
    const position = now().groups.findIndex((group) => group.id === id)
    const members = new Set(membersOf(now(), id).map((camera) => camera.id))
    if (!(await arrange({ type: 'deleteGroup', id }))) return
    async function undo() {
      // A camera that has been moved to another group since stays there. After a
      // lost reply, the group may be back already.
      const cameraIds = [
        ...membersOf(now(), id),
        ...membersOf(now(), null).filter((camera) => members.has(camera.id))
      ].map((camera) => camera.id)
      const group = {
        id,
        name,
        icon,
        snoozedUntil,
        modes,
        sourceId,
        position,
        cameraIds
      }
      try {
        await store.dispatch(saveChange({ type: 'createGroup', ...group }))
      } catch (error) {
        showToast({
          tone: 'error',
          title: t('groups.notRestored', { name }),
          body: messageOf(error),
          action: { label: t('common.retry'), onPress: undo },
          sticky: true
        })
      }
    }
    showToast({
      title: t('groups.deleted', { name }),
      body: members.size ? t('groups.freed', { count: members.size }) : null,
      action: { label: t('common.undo'), onPress: undo }
    })
  }
}

/**
 * What can be done with a group, alike on Home and on Groups. `actionsFor(group, snoozed)`
 * gives them by name as menu items; render `dialog` once.
 */
export function useGroupActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const arrangement = useArrangement()
  const arrange = useArrange()
  const deleteGroup = useDeleteGroup()
  const online = useOnline()
  const [opened, setOpened] = useState(null)
  const openMembers = useCallback(
    ({ id }) => setOpened({ name: 'members', id }),
    []
  )

  function actionsFor(group, snoozed) {
    const { id } = group
    const ownsSome = membersOf(arrangement, id).some(({ shared }) => !shared)
    const action = (name, icon, onPress = () => setOpened({ name, id })) => ({
      label: t(`groups.actions.${name}`),
      icon,
      onPress,
      disabled: !online
    })
    return {
      snooze: snoozed
        ? action('endSnooze', Bell, () =>
            arrange({ type: 'editGroup', id, snoozedUntil: null })
          )
        : action('snooze', BellOff),
      events: action('events', Film, () =>
        navigation.navigate('Events', { groupId: id })
      ),
      modes:
        ownsSome &&
        action('modes', ShieldCheck, () => navigation.navigate('Modes')),
      detection: ownsSome && action('detection', Radar),
      share: ownsSome && action('share', UserPlus),
      members: action('members', ListChecks),
      edit: action('edit', Pencil),
      delete: {
        ...action('delete', Trash, () => deleteGroup(group)),
        danger: true
      }
    }
  }

  const group = arrangement.groups.find(({ id }) => id === opened?.id)
  const Opened = DIALOGS[opened?.name]
  const dialog = group && (
    <Opened group={group} onClose={() => setOpened(null)} />
  )
  return { actionsFor, dialog, openMembers }
}
