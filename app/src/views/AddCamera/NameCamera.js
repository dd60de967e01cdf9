import { CameraPatch } from 'protocol'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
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
import { nameParams } from 'src/components/AddCamera/SetupSteps'
import GroupPicker from 'src/components/Groups/GroupPicker'
import { ALL } from 'src/components/Home/tabs'

/** `groupId` is suggested for a camera that has none. `onSaved` gets the name and the group. */
function NameForm({ camera, groupId, submitLabel, onSaved }) {
  const { t } = useTranslation()
  const [update] = useUpdateCameraMutation()
  // A new camera's video starts a moment after it is bound, and it is then asked again.
  const { data: picture } = useZoneBackdropQuery({
    id: camera.id,
    live: camera.online && camera.video
  })

  async function save(changes) {
    await update({ id: camera.id, ...changes }).unwrap()
    return changes
  }

  return (
    <Form
      schema={CameraPatch}
      initialValues={{
        name: camera.name,
        groupId: camera.groupId ?? groupId ?? null
      }}
      onSubmit={save}
      onDone={onSaved}
    >
      {({ values, setFieldValue }) => (
        <>
          <Note tone="success" title={t('setup.name.connected')}>
            {t('setup.name.identity', camera)}
          </Note>
          <Thumbnail
            url={picture?.url}
            label={t('setup.name.picture')}
            style={styles.picture}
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
          <SubmitButton label={submitLabel} />
        </>
      )}
    </Form>
  )
}

export default function NameCamera({ route, navigation }) {
  const { t } = useTranslation()
  const { cameraId, groupId, more } = route.params
  const rest = more?.split(',') ?? []
  const [next] = rest

  function goOn(saved) {
    // Cameras that are added together tend to share a group.
    if (next) navigation.replace('NameCamera', nameParams(rest, saved.groupId))
    else
      navigation.popTo('Home', { tab: saved.groupId ?? ALL, reveal: cameraId })
  }

  return (
    <Screen
      narrow
      title={t('setup.name.title')}
      description={next && t('setup.name.more', { count: rest.length })}
    >
      <QueryState query={useCamera(cameraId)}>
        {(camera) => (
          <NameForm
            camera={camera}
            groupId={groupId}
            submitLabel={t(next ? 'setup.name.next' : 'common.save')}
            onSaved={goOn}
          />
        )}
      </QueryState>
    </Screen>
  )
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: 8
  }
})
