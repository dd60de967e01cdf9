import { VStack } from '@gluestack-ui/themed'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Caption, ChoiceRow } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { useStableCallback } from 'src/components/Groups/useStableCallback'

const PAGE = 40

const CameraChoice = memo(function CameraChoice({ id, onToggle, ...row }) {
  return <ChoiceRow multiple onPress={() => onToggle(id)} {...row} />
})

/** All the user's cameras as checkboxes, each with the group that it is in now. */
export default function CameraChecklist({ hint, isChecked, onToggle, onDone }) {
  const { t } = useTranslation()
  const { cameras, groups } = useArrangement()
  const [shown, setShown] = useState(PAGE)
  const toggle = useStableCallback((id) =>
    onToggle(cameras.find((camera) => camera.id === id))
  )
  const groupName = ({ groupId }) =>
    groups.find(({ id }) => id === groupId)?.name ?? t('groups.noGroup')
  return (
    <>
      <Caption px="$4" pb="$2">
        {hint}
      </Caption>
      {cameras.slice(0, shown).map((camera) => (
        <CameraChoice
          key={camera.id}
          id={camera.id}
          title={camera.name}
          description={groupName(camera)}
          checked={isChecked(camera)}
          onToggle={toggle}
        />
      ))}
      <VStack p="$4" space="sm">
        {shown < cameras.length && (
          <Button
            variant="outline"
            label={t('groups.showMore')}
            onPress={() => setShown(shown + PAGE)}
          />
        )}
        <Button label={t('common.done')} onPress={onDone} />
      </VStack>
    </>
  )
}
