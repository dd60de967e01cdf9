import { HStack } from '@gluestack-ui/themed'
import { membersOf } from 'protocol'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { Button, Note } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { useShareOffer } from 'src/components/Sharing/useShareOffer'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

/** Offers to share the cameras that joined a group after it was shared. */
export default function ShareOffers({ group }) {
  const { t } = useTranslation()
  const online = useOnline()
  const members = membersOf(useArrangement(), group.id)
  const call = useCall()
  const keepPrivate = (id) =>
    call(camerasApi.updateCamera, { id, keepPrivate: true })
  const offer = useShareOffer()(group.id, members)
  if (!offer || !online) return null
  return (
    <Note
      tone="info"
      action={
        <HStack gap="$2" flexWrap="wrap">
          <Button variant="outline" {...offer.action} />
          <Button
            variant="link"
            label={t('sharing.keepPrivate')}
            onPress={() =>
              Promise.all(offer.cameraIds.map(keepPrivate)).catch(showError)
            }
          />
        </HStack>
      }
    >
      {offer.text}
    </Note>
  )
}
