import Plus from 'lucide-react-native/icons/plus'
import { canIgnoreZones, MAX_ZONES } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshotUrl } from 'src/api/detection'
import { Button, Note, Row, Section } from 'src/components'
import ZoneCanvas from 'src/components/Detection/ZoneCanvas'
import { newZone } from 'src/components/Detection/zoneGeometry'
import ZoneRow from 'src/components/Detection/ZoneRow'

function summaryOf(zones) {
  if (!zones.length) return 'whole'
  if (zones.every(({ ignore }) => ignore)) return 'ignored'
  return zones.some(({ ignore }) => ignore) ? 'mixed' : 'some'
}

export default function Zones({ camera, config, disabled, onChange }) {
  const { t } = useTranslation()
  const { zones } = config
  const [selected, setSelected] = useState(null)
  const [brokenUrl, setBrokenUrl] = useState(null)
  const backdrop = useSnapshotUrl(camera)
  const url = backdrop.data?.url
  const failed = backdrop.isError || url === brokenUrl
  const full = zones.length >= MAX_ZONES

  function put(index, zone) {
    onChange('zones', Object.assign([...zones], { [index]: zone }))
    // A new zone's row opens, to offer the choice between watching and ignoring.
    if (index === zones.length) setSelected(index)
  }

  const add = () => put(zones.length, newZone(zones.length))

  function remove(index) {
    const others = zones.filter((zone, other) => other !== index)
    onChange('zones', others)
    setSelected(null)
  }

  return (
    <Section
      title={t('detection.zones.title')}
      description={t(`detection.zones.${summaryOf(zones)}`)}
    >
      <ZoneCanvas
        url={url === brokenUrl ? undefined : url}
        onChange={put}
        onBroken={() => setBrokenUrl(url)}
        {...{ failed, zones, selected, full, disabled }}
      />
      {failed && (
        <Note
          mx="$4"
          mb="$2"
          action={
            <Button
              variant="outline"
              label={t('common.retry')}
              loading={backdrop.isFetching}
              onPress={backdrop.refetch}
            />
          }
        >
          {t('detection.zones.noPicture')}
        </Note>
      )}
      {zones.some(({ ignore }) => ignore) &&
        !canIgnoreZones(camera.firmwareVersion) && (
          <Note tone="warning" mx="$4" mb="$2">
            {t('detection.zones.needsUpdate')}
          </Note>
        )}
      {zones.map((zone, index) => (
        <ZoneRow
          key={index}
          zone={zone}
          number={index + 1}
          open={index === selected}
          disabled={disabled}
          onToggle={() => setSelected(index === selected ? null : index)}
          onChange={(next) => put(index, next)}
          onRemove={() => remove(index)}
        />
      ))}
      <Row
        icon={Plus}
        title={t('detection.zones.add')}
        description={full && t('detection.zones.most', { count: MAX_ZONES })}
        mark={null}
        disabled={disabled || full}
        onPress={add}
      />
    </Section>
  )
}
