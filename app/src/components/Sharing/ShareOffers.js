import { HStack } from '@gluestack-ui/themed'
import { membersOf } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { useShareOffer } from 'src/components/Sharing/useShareOffer'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'

/** Offers to share the cameras that joined a group after it was shared. */
export default function ShareOffers({ group }) {
  const { t } = useTranslation()
  const online = useOnline()
  const members = membersOf(useArrangement(), group.id)
  const [kept, setKept] = usePref('privateCameraIds')
  const offer = useShareOffer()(
    group.id,
    members.filter(({ id }) => !kept.includes(id))
  )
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
            onPress={() => setKept([...kept, ...offer.cameraIds])}
          />
        </HStack>
      }
    >
      {offer.text}
    </Note>
  )
}
