import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import Users from 'lucide-react-native/icons/users'
import { sharesByPerson } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharesQuery } from 'src/api/shares'
import {
  Button,
  EmptyState,
  PickerSheet,
  QueryState,
  Screen,
  Section
} from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import { isListed } from 'src/components/Sharing/describe'
import InviteDialog from 'src/components/Sharing/InviteDialog'
import Person from 'src/components/Sharing/Person'
import { useOnline } from 'src/store/connection'

export default function People() {
  const { t } = useTranslation()
  const online = useOnline()
  const query = useSharesQuery()
  const arrangementQuery = useArrangementQuery()
  const { cameras = [], groups = [] } = arrangementQuery.data ?? {}
  const [choosing, setChoosing] = useState(false)
  const [chosenId, setChosenId] = useState(null)
  const ownCameras = cameras.filter(({ shared }) => !shared)
  const ownGroups = groups.filter(({ id }) =>
    ownCameras.some(({ groupId }) => groupId === id)
  )
  const group = ownGroups.find(({ id }) => id === chosenId)
  const camera = ownCameras.find(({ id }) => id === chosenId)
  const options = (items, kind) =>
    items.map(({ id, name }) => ({
      value: id,
      label: name,
      description: t(`sharing.kinds.${kind}`)
    }))

  return (
    <Screen
      narrow
      title={t('sharing.people')}
      description={t('sharing.peopleHelp')}
      action={
        ownCameras.length > 0 && (
          <Button
            icon={UserRoundPlus}
            label={t('sharing.invite')}
            disabled={!online}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      <QueryState query={arrangementQuery.data ? query : arrangementQuery}>
        {(shares) =>
          shares.some(isListed) ? (
            <Section>
              {sharesByPerson(shares.filter(isListed)).map((theirs) => (
                <Person key={theirs[0].id} shares={theirs} />
              ))}
            </Section>
          ) : (
            <EmptyState
              icon={Users}
              title={t('sharing.noPeople')}
              description={t(
                ownCameras.length
                  ? 'sharing.noPeopleHelp'
                  : 'sharing.noOwnCameras'
              )}
            />
          )
        }
      </QueryState>
      <PickerSheet
        open={choosing}
        title={t('sharing.inviteTo')}
        options={[
          ...options(ownGroups, 'group'),
          ...options(ownCameras, 'camera')
        ]}
        onChange={setChosenId}
        onClose={() => setChoosing(false)}
      />
      {(group || camera) && (
        <InviteDialog
          group={group}
          camera={camera}
          onClose={() => setChosenId(null)}
        />
      )}
    </Screen>
  )
}
