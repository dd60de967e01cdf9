import { Box, HStack, VStack } from '@gluestack-ui/themed'
import { DETECTION_KINDS } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useCamerasQuery } from 'src/api/cameras'
import { useKeptEventsQuery } from 'src/api/events'
import { useGroupsQuery } from 'src/api/groups'
import { Picker, Segmented } from 'src/components'
import KeptNote from 'src/components/Events/KeptNote'

function FilterPicker({ label, all, items, ...choice }) {
  const options = [
    { value: undefined, label: all },
    ...items.map(({ id, name }) => ({ value: id, label: name }))
  ]
  return (
    <Box flex={1}>
      <Picker hideLabel label={label} options={options} {...choice} />
    </Box>
  )
}

export default function Filters({ filter, onChange, onErased }) {
  const { t } = useTranslation()
  const { data: cameras = [] } = useCamerasQuery()
  const { data: groups = [] } = useGroupsQuery()
  const { data: allKept = [] } = useKeptEventsQuery()
  const kept = allKept.find(({ cameraId }) => cameraId === filter.cameraId)
  const unbound = allKept.map(({ cameraId, cameraName }) => ({
    id: cameraId,
    name: t('events.kept.camera', { name: cameraName })
  }))
  return (
    <VStack space="sm">
      <Segmented
        fill
        dense
        label={t('events.type')}
        options={[undefined, ...Object.keys(DETECTION_KINDS)].map((value) => ({
          value,
          label: t(value ? `kinds.${value}.name` : 'events.allTypes')
        }))}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <HStack space="sm">
        <FilterPicker
          label={t('events.camera')}
          all={t('events.allCameras')}
          items={[...cameras, ...unbound]}
          value={filter.cameraId}
          onChange={(cameraId) => onChange({ cameraId, groupId: undefined })}
        />
        {groups.length > 0 && (
          <FilterPicker
            label={t('events.group')}
            all={t('events.allGroups')}
            items={groups}
            value={filter.groupId}
            onChange={(groupId) => onChange({ groupId, cameraId: undefined })}
          />
        )}
      </HStack>
      {kept && <KeptNote kept={kept} onErased={onErased} />}
    </VStack>
  )
}
