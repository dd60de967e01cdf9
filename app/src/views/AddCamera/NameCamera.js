import { useNavigation, useRoute } from '@react-navigation/native'
import { CameraPatch } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useCamera, useUpdateCameraMutation } from 'src/api/cameras'
import { useZoneBackdropQuery } from 'src/api/detection'
import {
  Form,
  Note,
  QueryState,
  Screen,
  SubmitButton,
  TextField,
  Thumbnail
} from 'src/components'
import { nameParams } from 'src/components/AddCamera/useAdding'
import { GroupPicker } from 'src/components/Groups/GroupPicker'
import { ALL } from 'src/components/Home/tabs'

export default function NameCamera() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { cameraId, groupId, more } = useRoute().params
  const [next, ...rest] = more?.split(',') ?? []
  const [update] = useUpdateCameraMutation()
  const { data: picture } = useZoneBackdropQuery({ id: cameraId })

  async function save(changes) {
    await update({ id: cameraId, ...changes }).unwrap()
    // Cameras that are added together tend to share a group.
    if (next)
      navigation.replace('NameCamera', nameParams(next, rest, changes.groupId))
    else navigation.popTo('Home', { tab: changes.groupId ?? ALL })
  }

  const form = (camera) => (
    <Form
      schema={CameraPatch}
      initialValues={{
        name: camera.name,
        groupId: camera.groupId ?? groupId ?? null
      }}
      onSubmit={save}
    >
      {({ values, setFieldValue }) => (
        <>
          <Note tone="success" title={t('setup.name.connected')}>
            {t('setup.name.identity', camera)}
          </Note>
          <Thumbnail
            url={picture?.url}
            label={t('setup.name.picture')}
            style={{
              maxWidth: 400,
              width: '100%',
              alignSelf: 'center',
              borderRadius: 8
            }}
          />
          <TextField
            name="name"
            label={t('setup.name.label')}
            helper={t('setup.name.help')}
            selectTextOnFocus
          />
          <GroupPicker
            value={values.groupId}
            onChange={(id) => setFieldValue('groupId', id)}
          />
          <SubmitButton
            label={next ? t('setup.name.next') : t('common.save')}
          />
        </>
      )}
    </Form>
  )

  return (
    <Screen
      narrow
      title={t('setup.name.title')}
      description={next && t('setup.name.more', { count: rest.length + 1 })}
    >
      <QueryState query={useCamera(cameraId)}>{form}</QueryState>
    </Screen>
  )
}
