import Router from 'lucide-react-native/icons/router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCamerasQuery } from 'src/api/cameras'
import { Awaiting, EmptyState, Note, Screen } from 'src/components'
import { isOnOwnWifi } from 'src/components/AddCamera/setupState'
import SetupSteps from 'src/components/AddCamera/SetupSteps'

function Walk({ cameras, groupId }) {
  const { t } = useTranslation()
  // The list stays as it was when the walk began.
  const [onWifi] = useState(() =>
    cameras
      .filter(isOnOwnWifi)
      .filter((camera) => !groupId || camera.groupId === groupId)
  )
  const moving = onWifi.filter(({ capabilities }) => capabilities.microphone)
  const names = onWifi
    .filter((camera) => !moving.includes(camera))
    .map(({ name }) => name)
    .join(', ')

  if (!moving.length) {
    return (
      <Screen narrow title={t('setup.walk.title')}>
        <EmptyState
          icon={Router}
          title={t('setup.walk.none')}
          description={t('setup.walk.noneHelp')}
        />
      </Screen>
    )
  }
  return (
    <SetupSteps
      walk
      screen={{ name: 'NewRouter', params: groupId ? { groupId } : {} }}
      title={t('setup.walk.title')}
      subject={t('setup.walk.cameras', { count: moving.length })}
      moving={moving}
    >
      {names !== '' && (
        <Note tone="warning">{t('setup.walk.noMicrophone', { names })}</Note>
      )}
    </SetupSteps>
  )
}

/** Moves all of the user's Wi-Fi cameras, or those of one group, to a new network. */
export default function NewRouter({ route }) {
  const { t } = useTranslation()
  const query = useCamerasQuery()
  if (query.data)
    return <Walk cameras={query.data} groupId={route.params?.groupId} />
  return (
    <Screen narrow title={t('setup.walk.title')}>
      <Awaiting query={query} />
    </Screen>
  )
}
