import { Center, Text, VStack } from '@gluestack-ui/themed'
import { mainKind } from 'protocol'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useServer } from 'src/api/client'
import { messageOf } from 'src/api/errors'
import { useWatchUrlQuery } from 'src/api/events'
import { Button, Thumbnail } from 'src/components'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import ZoomableClip from 'src/components/Events/ZoomableClip'
import KeepAwake from 'src/components/KeepAwake'
import { useColors } from 'src/theme'

// A watch URL lasts 15 minutes.
const RENEW_AFTER_MS = 10 * 60_000

/** The event's thumbnail, with the reason why its clip is not playing. */
function Poster({ event, waiting, message, action }) {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View style={StyleSheet.absoluteFill}>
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
    </View>
  )
}

function Waiting({ event }) {
  const { t } = useTranslation()
  const waitsForCamera = useWaitsForCamera(event)
  if (event.clipStatus === 'ready') return <Poster waiting event={event} />
  const reason = waitsForCamera ? 'waitsForCamera' : 'uploading'
  return <Poster event={event} message={t(`events.player.${reason}`)} />
}

/** The server's page (player/watch), under the thumbnail until it plays. A new URL carries on in place. */
function WatchPage({ event, onPlaying, onEnded }) {
  const { t } = useTranslation()
  const { resolve } = useServer()
  const { data, error, fulfilledTimeStamp, refetch } = useWatchUrlQuery(
    event.id
  )
  const [{ state, fromSec }, setPlayer] = useState({ state: 'loading' })
  const [running, setRunning] = useState(false)
  const page = useRef()
  const position = useRef()

  const { clipKey, clipStatus } = event
  const kind = mainKind(event)
  useEffect(() => {
    page.current?.post({ type: 'changed' })
  }, [clipKey, clipStatus, kind])

  async function retry() {
    setPlayer({ state: 'renewing' })
    await refetch()
    setPlayer({ state: 'loading', fromSec: position.current })
  }

  function onError() {
    if (Date.now() - fulfilledTimeStamp > RENEW_AFTER_MS) retry()
    else setPlayer({ state: 'broken' })
  }

  function onMessage({ type, sec }) {
    if (type === 'playing') setPlayer({ state: 'playing', fromSec })
    if (type === 'playing' || type === 'paused') setRunning(type === 'playing')
    if (type === 'time') position.current = sec
    // Not at `playing`: what the screen draws next would hold the thumbnail over the video.
    if (type === 'time' && running) onPlaying?.()
    if (type === 'ended') onEnded?.()
    if (type === 'failed') onError()
  }

  if (state === 'broken' || (error && state !== 'renewing'))
    return (
      <Poster
        event={event}
        message={error ? messageOf(error) : t('events.player.broken')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    )
  return (
    <>
      {data && state !== 'renewing' && (
        <ZoomableClip
          ref={page}
          url={resolve(data.url) + (fromSec ? `?t=${fromSec}` : '')}
          title={t('events.player.clip')}
          onMessage={onMessage}
          onError={onError}
        />
      )}
      {running && <KeepAwake />}
      {state !== 'playing' && <Waiting event={event} />}
    </>
  )
}

/** Fills its parent. It plays only while `active`, and calls `onEnded` at the end of a finished clip. */
export default function Clip({ event, active, onPlaying, onEnded }) {
  const { t } = useTranslation()
  if (event.clipStatus === 'failed') {
    const reason = event.clipDamaged ? 'damaged' : 'failed'
    return <Poster event={event} message={t(`events.player.${reason}`)} />
  }
  if (!active) return <Poster event={event} />
  return <WatchPage event={event} onPlaying={onPlaying} onEnded={onEnded} />
}

const styles = StyleSheet.create({
  picture: { width: '100%' }
})
