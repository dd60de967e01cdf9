import { Center, Text, VStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useServer } from 'src/api/client'
import { messageOf } from 'src/api/errors'
import { useClipUrlQuery } from 'src/api/events'
import { Button, Thumbnail } from 'src/components'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import ClipVideo from 'src/platform/ClipVideo'
import { useColors } from 'src/theme'

/** The event's thumbnail, with the reason why its clip is not playing. */
function Poster({ event, waiting, message, action }) {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <>
      <Thumbnail
        url={event.thumbnailUrl}
        label={t('events.player.thumbnail')}
        style={styles.picture}
      />
      <VStack style={StyleSheet.absoluteFill}>
        <Center flex={1}>
          {waiting && (
            <Center p="$3" rounded="$full" bg="$scrim">
              <ActivityIndicator
                size="large"
                color={colors.white}
                aria-label={t('common.loading')}
              />
            </Center>
          )}
        </Center>
        {message && (
          <VStack bg="$scrim" p="$2" space="sm" alignItems="center">
            <Text
              size="sm"
              color="$white"
              textAlign="center"
              aria-live="polite"
            >
              {message}
            </Text>
            {action && <Button {...action} />}
          </VStack>
        )}
      </VStack>
    </>
  )
}

/** A longer version of the clip, or a renewed URL, carries on where the last one was. */
function ReadyClip({ event }) {
  const { t } = useTranslation()
  const { resolve } = useServer()
  const {
    data: clip,
    error,
    isFetching,
    refetch
  } = useClipUrlQuery({ id: event.id, clipKey: event.clipKey })
  const [brokenUrl, setBrokenUrl] = useState()
  const position = useRef(0)

  function retry() {
    refetch().then(() => setBrokenUrl(undefined))
  }

  function onError() {
    setBrokenUrl(clip.url)
    if (Date.parse(clip.expiresAt) < Date.now()) refetch()
  }

  if (clip && clip.url !== brokenUrl) {
    return (
      <ClipVideo
        key={clip.url}
        url={resolve(clip.url)}
        label={t('events.player.clip')}
        position={position}
        onError={onError}
      />
    )
  }
  if (isFetching) return <Poster waiting event={event} />
  return (
    <Poster
      event={event}
      message={error ? messageOf(error) : t('events.player.broken')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  )
}

/** Fills its parent. It plays only while `active`. */
export default function Clip({ event, active }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const waitsForCamera = useWaitsForCamera(event)
  if (waitsForCamera)
    return <Poster event={event} message={t('events.player.waitsForCamera')} />
  if (event.clipStatus === 'failed')
    return <Poster event={event} message={t('events.player.failed')} />
  if (event.clipStatus === 'uploading') {
    if (event.durationSec)
      return (
        <Poster waiting event={event} message={t('events.player.uploading')} />
      )
    // An event can last five minutes, and whoever tapped its alert wants to see it now.
    return (
      <Poster
        waiting
        event={event}
        message={t('events.player.recording')}
        action={{
          label: t('events.player.watchLive'),
          onPress: () =>
            navigation.navigate('Live', { cameraId: event.cameraId })
        }}
      />
    )
  }
  return active ? <ReadyClip event={event} /> : <Poster event={event} />
}

const styles = StyleSheet.create({
  picture: { width: '100%' }
})
