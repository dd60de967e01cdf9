import { Box, HStack, Text } from '@gluestack-ui/themed'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal'
import FoldVertical from 'lucide-react-native/icons/fold-vertical'
import Trash from 'lucide-react-native/icons/trash'
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal'
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { Icon, IconButton, Row, Segmented } from 'src/components'
import { moveZone, resizeZone } from 'src/components/Detection/zoneGeometry'

const STEP = 0.05
const NUDGES = [
  {
    title: 'move',
    reshape: moveZone,
    buttons: [
      ['left', ArrowLeft, -STEP, 0],
      ['right', ArrowRight, STEP, 0],
      ['up', ArrowUp, 0, -STEP],
      ['down', ArrowDown, 0, STEP]
    ]
  },
  {
    title: 'size',
    reshape: resizeZone,
    buttons: [
      ['narrower', FoldHorizontal, -STEP, 0],
      ['wider', UnfoldHorizontal, STEP, 0],
      ['shorter', FoldVertical, 0, -STEP],
      ['taller', UnfoldVertical, 0, STEP]
    ]
  }
]

/** A zone in words, with buttons that do what dragging does. */
export default function ZoneRow({
  zone,
  number,
  open,
  disabled,
  onToggle,
  onChange,
  onRemove
}) {
  const { t } = useTranslation()
  const { ignore = false, ...place } = zone

  function describe({ x, y, w, h }) {
    const [left, right, top, bottom] = [x, x + w, y, y + h].map((fraction) =>
      Math.round(fraction * 100)
    )
    return t('detection.zones.place', { left, right, top, bottom })
  }

  function nudge(next) {
    onChange({ ...zone, ...next })
    AccessibilityInfo.announceForAccessibility(describe(next))
  }

  return (
    <Row
      title={t(`detection.zones.${ignore ? 'ignoredName' : 'name'}`, {
        number
      })}
      description={describe(zone)}
      aria-expanded={open}
      aria-live={open ? 'polite' : undefined}
      disabled={disabled}
      onPress={onToggle}
      mark={
        <Icon as={open ? ChevronUp : ChevronDown} size={16} color="muted" />
      }
      trailing={
        <IconButton
          icon={Trash}
          label={t('detection.zones.remove', { number })}
          disabled={disabled}
          onPress={onRemove}
        />
      }
    >
      {open && (
        <Box py="$1">
          <Segmented
            fill
            label={t('detection.zones.use', { number })}
            options={[
              { value: false, label: t('detection.zones.watch') },
              { value: true, label: t('detection.zones.ignore') }
            ]}
            value={ignore}
            disabled={disabled}
            onChange={(on) => onChange(on ? { ...place, ignore: true } : place)}
          />
        </Box>
      )}
      {open &&
        NUDGES.map(({ title, reshape, buttons }) => (
          <HStack key={title} alignItems="center" space="xs">
            <Text size="sm" flex={1}>
              {t(`detection.zones.${title}`)}
            </Text>
            {buttons.map(([name, icon, dx, dy]) => (
              <IconButton
                key={name}
                icon={icon}
                label={t(`detection.zones.${name}`)}
                disabled={disabled}
                onPress={() => nudge(reshape(zone, dx, dy))}
              />
            ))}
          </HStack>
        ))}
    </Row>
  )
}
