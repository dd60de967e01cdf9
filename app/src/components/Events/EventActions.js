import { Box, HStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Download from 'lucide-react-native/icons/download'
import Trash from 'lucide-react-native/icons/trash'
import Video from 'lucide-react-native/icons/video'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import { useServer } from 'src/api/client'
import { useDeleteEventMutation, useFreshClipUrlMutation } from 'src/api/events'
import { useGroupsQuery } from 'src/api/groups'
import { Button, ConfirmDialog, IconButton } from 'src/components'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import SnoozeSheet from 'src/components/Groups/SnoozeSheet'
import { useSnooze } from 'src/components/Groups/useSnooze'
import { saveWithToast } from 'src/components/saveWithToast'
import { useOnline } from 'src/store/connection'
import { TOUCH_SIZE, useColors } from 'src/theme'
import { showError, showToast } from 'src/toasts'

function Spinner({ label }) {
  const { primary } = useColors()
  return (
    <ActivityIndicator
      color={primary}
      aria-label={label}
      style={{ width: TOUCH_SIZE }}
    />
  )
}

function DownloadButton({ event }) {
  const { t } = useTranslation()
  const { resolve } = useServer()
  const [freshClipUrl] = useFreshClipUrlMutation()
  const [saving, setSaving] = useState(false)

  /** The server may have to convert the clip first, which can take longer than a download waits. */
  async function preparedUrl() {
    const reply = await freshClipUrl(event)
    return reply.data?.preparing ? preparedUrl() : reply
  }

  async function download() {
    setSaving(true)
    const { data, error } = await preparedUrl()
    if (error) showError(error)
    else
      await saveWithToast({
        url: resolve(data.downloadUrl),
        kind: 'video',
        name: data.fileName
      })
    setSaving(false)
  }

  if (saving) return <Spinner label={t('common.loading')} />
  return (
    <IconButton
      icon={Download}
      label={t('events.player.download')}
      onPress={download}
    />
  )
}

/** Snoozes the camera's group, or all cameras when it has none. */
function SnoozeButton({ camera }) {
  const { t } = useTranslation()
  const online = useOnline()
  const { data: groups } = useGroupsQuery()
  const group = groups?.find(({ id }) => id === camera.groupId)
  const snoozes = [useSnooze(group), useSnooze()]
  const [snoozed, setUntil] = snoozes.find(([until]) => until) ?? []
  const [choosing, setChoosing] = useState(false)
  return (
    <>
      <Button
        variant="outline"
        style={styles.button}
        icon={snoozed ? Bell : BellOff}
        label={t(`events.player.${snoozed ? 'endSnooze' : 'snooze'}`)}
        disabled={!online}
        onPress={() => (snoozed ? setUntil(null) : setChoosing(true))}
      />
      {choosing && (
        <SnoozeSheet group={group} onClose={() => setChoosing(false)} />
      )}
    </>
  )
}

function DeleteButton({ event, onDeleted }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [deleteEvent] = useDeleteEventMutation()
  const [asking, setAsking] = useState(false)

  async function erase() {
    const { error } = await deleteEvent(event.id)
    // After a lost reply, the second try finds it gone.
    if (error && error.status !== 404) throw error
    showToast({ tone: 'success', title: t('events.deletion.done') })
    onDeleted()
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('events.deletion.label')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        open={asking}
        title={t('events.deletion.question')}
        message={t('events.deletion.why')}
        confirmLabel={t('events.deletion.confirm')}
        onConfirm={erase}
        onClose={() => setAsking(false)}
      />
    </>
  )
}

/** What can be done beside a playing event. An unbound camera is in no list, and only its former owner sees its events. */
export default function EventActions({ event, onDeleted }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: cameras } = useCamerasQuery()
  const camera = cameras?.find(({ id }) => id === event.cameraId)
  const waitsForCamera = useWaitsForCamera(event)
  return (
    <HStack pl="$4" pr="$1" pt="$1" pb="$2" alignItems="center" flexWrap="wrap">
      {camera && (
        <>
          <Button
            icon={Video}
            style={styles.button}
            label={t('events.player.live')}
            onPress={() => navigation.navigate('Live', { cameraId: camera.id })}
          />
          <SnoozeButton camera={camera} />
        </>
      )}
      <Box flex={1} />
      {event.clipStatus === 'uploading' && !waitsForCamera && (
        <Spinner label={t('events.player.saving')} />
      )}
      {event.clipStatus === 'ready' && <DownloadButton event={event} />}
      {cameras && !camera?.shared && (
        <DeleteButton event={event} onDeleted={onDeleted} />
      )}
    </HStack>
  )
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 8, marginRight: 6, marginVertical: 2 }
})
