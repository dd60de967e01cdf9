import { CameraPatch } from 'protocol'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { camerasApi } from 'src/api/cameras'
import { useSnapshotUrl } from 'src/api/detection'
import { useCall } from 'src/api/useCall'
import { Form, Note, SubmitButton, TextField, Thumbnail } from 'src/components'
import { nameParams } from 'src/components/AddCamera/SetupSteps'
import CameraScreen from 'src/components/CameraScreen'
import GroupPicker from 'src/components/Groups/GroupPicker'
import { ALL } from 'src/components/Home/tabs'

/** `groupId` is suggested for a camera that has none. `onSaved` gets the name and the group. */
function NameForm({ camera, groupId, submitLabel, onSaved }) {
  const { t } = useTranslation()
  const call = useCall()
  const { data: picture } = useSnapshotUrl(camera)

  async function save(changes) {
    await call(camerasApi.updateCamera, { id: camera.id, ...changes })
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
    <CameraScreen
      cameraId={cameraId}
      title={t('setup.name.title')}
      description={next && t('setup.name.more', { count: rest.length })}
    >
      {(camera) => (
        <NameForm
          camera={camera}
          groupId={groupId}
          submitLabel={t(next ? 'setup.name.next' : 'common.save')}
          onSaved={goOn}
        />
      )}
    </CameraScreen>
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
