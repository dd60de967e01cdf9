import { isUpdating } from 'protocol'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import { firmwareApi, useFirmware } from 'src/api/firmware'
import { Button, Caption, Note, ProgressBar, Row } from 'src/components'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

export default function FirmwareRow({ camera }) {
  const { t } = useTranslation()
  const online = useOnline()
  const { data, error } = useFirmware(camera.id)
  const [startUpdate, { isLoading: starting }] =
    firmwareApi.startUpdate.useMutation()
  const job = data?.job
  const failed = job?.state === 'failed'
  const canStart = failed || job?.state === 'available'

  function describe() {
    if (!data) return error && messageOf(error)
    if (!job) return t('firmware.upToDate')
    return t(`firmware.${job.state}`, {
      version: job.targetVersion,
      progress: job.progress
    })
  }

  const details = [
    isUpdating(job) && (
      <ProgressBar
        key="progress"
        label={t('firmware.progress')}
        percent={job.progress}
      />
    ),
    failed && (
      <Note key="reason" tone="error">
        {job.reason}
      </Note>
    ),
    canStart && !camera.online && (
      <Caption key="offline">{t('firmware.needsOnline')}</Caption>
    )
  ].filter(Boolean)

  return (
    <Row
      title={t('firmware.title', {
        version: data?.version ?? camera.firmwareVersion
      })}
      description={describe()}
      trailing={
        canStart && (
          <Button
            label={t(failed ? 'common.retry' : 'firmware.update')}
            loading={starting}
            disabled={!online || !camera.online}
            onPress={() => startUpdate(camera.id).unwrap().catch(showError)}
          />
        )
      }
    >
      {details.length > 0 && details}
    </Row>
  )
}
