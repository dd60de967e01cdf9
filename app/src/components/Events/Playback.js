import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { mainKind } from 'protocol'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  Awaiting,
  Button,
  EmptyState,
  Heading,
  IconButton
} from 'src/components'
import Clip from 'src/components/Events/Clip'
import EventActions from 'src/components/Events/EventActions'
import { describeLength } from 'src/components/Events/kinds'
import { useWaitsForCamera } from 'src/components/Events/useWaitsForCamera'
import { dayOf, formatDay, formatTime } from 'src/dates'
import { useColors } from 'src/theme'

function Player({ event, maxHeight, onClose, ...clip }) {
  const { t } = useTranslation()
  const colors = useColors()
  const focused = useIsFocused()
  const waitsForCamera = useWaitsForCamera(event)
  const { startedAt } = event
  return (
    <>
      <View style={[styles.stage, { backgroundColor: colors.black }]}>
        <View style={[styles.picture, { maxWidth: (maxHeight * 16) / 9 }]}>
          <Clip event={event} active={focused} {...clip} />
        </View>
      </View>
      <HStack pl="$4" pr="$1" pt="$1" alignItems="center">
        <VStack flex={1}>
          <Heading numberOfLines={1}>
            {t(`kinds.${mainKind(event)}.alert`, { camera: event.cameraName })}
          </Heading>
          <Text size="xs" color="$muted">
            {[
              formatDay(dayOf(startedAt)),
              formatTime(startedAt),
              waitsForCamera
                ? t('events.waitsForCamera')
                : describeLength(event, t)
            ].join(' · ')}
          </Text>
        </VStack>
        <IconButton
          icon={X}
          label={t('events.player.close')}
          onPress={onClose}
        />
      </HStack>
      <EventActions event={event} onDeleted={onClose} />
    </>
  )
}

/** The chosen event. `heightFraction` is how much of the window's height its picture may take. */
export default function Playback({ event, query, heightFraction, ...player }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  if ([400, 403, 404].includes(query.error?.status)) {
    return (
      <EmptyState
        title={t('events.player.gone')}
        description={t('events.player.goneDescription')}
        action={
          <Button
            variant="outline"
            label={t('common.close')}
            onPress={player.onClose}
          />
        }
      />
    )
  }
  if (!event) return <Awaiting query={query} />
  const maxHeight = height * heightFraction
  return (
    <Player key={event.id} event={event} maxHeight={maxHeight} {...player} />
  )
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center' },
  picture: { width: '100%', aspectRatio: 16 / 9 }
})
