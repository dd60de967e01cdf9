import { useAllSnooze } from 'src/api/groups'
import { useSnoozed } from 'src/components/Groups/snooze'
import { useArrange } from 'src/components/Groups/useArrangement'

/** The end of a group's snooze, or null, and its setter. Without a group, it is the snooze of all cameras. */
export function useSnooze(group) {
  const arrange = useArrange()
  const [{ data: all }, changeAll] = useAllSnooze()
  const target = group ?? all
  const setUntil = (snoozedUntil) =>
    group
      ? arrange({ type: 'editGroup', id: group.id, snoozedUntil })
      : changeAll('snoozedUntil', snoozedUntil)
  return [useSnoozed(target) ? target.snoozedUntil : null, setUntil]
}
