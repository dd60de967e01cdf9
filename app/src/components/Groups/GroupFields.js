import { HStack, VStack } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import { GROUP_ICONS, groupNamed } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Button, FieldFrame, IconButton, TextField } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { useColors } from 'src/theme'

const USUAL_ROOMS = [
  'door',
  'sofa',
  'garden',
  'garage',
  'kitchen',
  'bed',
  'baby',
  'office'
]
const MAX_SUGGESTIONS = 4

function Suggestions({ groupId }) {
  const { t } = useTranslation()
  const { setValues } = useFormikContext()
  const arrangement = useArrangement()
  const isFree = ({ name }) =>
    (groupNamed(arrangement, name)?.id ?? groupId) === groupId
  const rooms = USUAL_ROOMS.map((icon) => ({
    icon,
    name: t(`groups.icons.${icon}`)
  })).filter(isFree)
  return (
    <HStack
      role="group"
      aria-label={t('groups.suggestions')}
      flexWrap="wrap"
      gap="$2"
    >
      {rooms.slice(0, MAX_SUGGESTIONS).map((room) => (
        <Button
          key={room.icon}
          variant="outline"
          pill
          label={room.name}
          onPress={() => setValues(room)}
        />
      ))}
    </HStack>
  )
}

/** A group's name and icon, inside a form. */
export default function GroupFields({ groupId, suggest }) {
  const { t } = useTranslation()
  const { values, setFieldValue } = useFormikContext()
  const ring = { borderWidth: 2, borderColor: useColors().primary }
  return (
    <VStack space="md">
      <TextField
        name="name"
        label={t('groups.name')}
        helper={t('groups.nameHelp')}
        autoCapitalize="sentences"
      />
      {suggest && <Suggestions groupId={groupId} />}
      <FieldFrame label={t('groups.icon')}>
        <HStack role="group" aria-label={t('groups.icon')} flexWrap="wrap">
          {GROUP_ICONS.map((icon) => (
            <IconButton
              key={icon}
              icon={groupIcon(icon)}
              label={t('groups.iconNamed', { name: t(`groups.icons.${icon}`) })}
              selected={values.icon === icon}
              style={values.icon === icon && ring}
              onPress={() => setFieldValue('icon', icon)}
            />
          ))}
        </HStack>
      </FieldFrame>
    </VStack>
  )
}
