import { useTranslation } from 'react-i18next'
import { useShareGroupMutation, useSharesQuery } from 'src/api/shares'
import { shareGaps } from 'src/components/Sharing/shareGaps'
import { showError, showToast } from 'src/toasts'

/**
 * Moving a camera grants nobody access. This gives a function that returns the text and
 * action of an offer to share `cameras` with those who have the group, or null.
 */
export function useShareOffer() {
  const { t } = useTranslation()
  const { data: shares = [] } = useSharesQuery()
  const [shareGroup] = useShareGroupMutation()

  return (groupId, cameras) => {
    const gaps = shareGaps(shares, groupId, cameras)
    if (!gaps.length) return null
    const missing = [...new Set(gaps.flatMap((gap) => gap.cameras))]
    const people = gaps.map((gap) => gap.contact).join(', ')
    async function accept() {
      try {
        for (const gap of gaps)
          await shareGroup({
            id: groupId,
            inviteeContact: gap.contact,
            cameraIds: gap.cameras.map(({ id }) => id)
          }).unwrap()
        showToast({ tone: 'success', title: t('sharing.invited', { people }) })
      } catch (error) {
        showError(error)
      }
    }
    return {
      cameraIds: missing.map(({ id }) => id),
      text: t('sharing.offer', {
        people,
        count: missing.length,
        name: missing[0].name
      }),
      action: { label: t('sharing.share'), onPress: accept }
    }
  }
}
