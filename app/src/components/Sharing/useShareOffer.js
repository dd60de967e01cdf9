import { isLiveShare } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useInvite, useSharesQuery } from 'src/api/shares'
import { showError, showSuccess } from 'src/toasts'

/**
 * For each person who has the group, their terms, and the user's own `cameras` that they
 * were never offered. A share that has ended was a decision, and is not asked again.
 */
function shareGaps(shares, groupId, cameras) {
  const offered = new Set(
    shares.map((share) => `${share.cameraId} ${share.inviteeContact}`)
  )
  const holders = new Map(
    shares
      .filter((share) => share.groupId === groupId && isLiveShare(share))
      .map((share) => [share.inviteeContact, share])
  )
  return [...holders.values()]
    .map(({ inviteeContact, role, until }) => ({
      terms: { inviteeContact, role, until },
      cameras: cameras.filter(
        ({ id, shared, keepPrivate }) =>
          !shared && !keepPrivate && !offered.has(`${id} ${inviteeContact}`)
      )
    }))
    .filter((gap) => gap.cameras.length > 0)
}

/**
 * Moving a camera grants nobody access. This gives a function that returns the text and
 * action of an offer to share `cameras` with those who have the group, or null.
 */
export function useShareOffer() {
  const { t } = useTranslation()
  const { data: shares = [] } = useSharesQuery()
  const invite = useInvite()

  return (groupId, cameras) => {
    const gaps = shareGaps(shares, groupId, cameras)
    if (!gaps.length) return null
    const missing = [...new Set(gaps.flatMap((gap) => gap.cameras))]
    const people = gaps.map((gap) => gap.terms.inviteeContact).join(', ')
    async function accept() {
      try {
        for (const gap of gaps)
          await invite({
            groupId,
            ...gap.terms,
            cameraIds: gap.cameras.map(({ id }) => id)
          })
        showSuccess(t('sharing.invited', { people }))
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
