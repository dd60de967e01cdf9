import Cctv from 'lucide-react-native/icons/cctv'
import { BindBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCamerasQuery } from 'src/api/cameras'
import { pairingsApi, useNearbyCamerasQuery } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { FormDialog, QueryState, Row, Section, TextField } from 'src/components'
import { deviceTimeZone } from 'src/dates'

const POLL_MS = 3000

/** Cameras that already reach the server. The setup code proves whose they are. */
export default function NearbyCameras({ practice, onAdded }) {
  const { t } = useTranslation()
  const nearby = useNearbyCamerasQuery(undefined, {
    pollingInterval: POLL_MS,
    refetchOnMountOrArgChange: true
  })
  const [serial, setSerial] = useState(null)
  const isPractice = serial === practice?.serial

  const call = useCall()
  const { refetch } = useCamerasQuery()

  async function add({ token }) {
    try {
      const body = { serial, token, timeZone: deviceTimeZone() }
      const { id } = await call(pairingsApi.bindCamera, body)
      onAdded([id])
    } catch (error) {
      // Only the reply may have been lost.
      const { data = [] } = await refetch()
      const added = data.find((it) => it.serial === serial && !it.shared)
      if (!added) throw error
      onAdded([added.id])
    }
  }

  const list = (cameras) =>
    cameras.length ? (
      cameras.map((camera) => (
        <Row
          key={camera.serial}
          icon={Cctv}
          title={camera.model}
          description={camera.serial}
          onPress={() => setSerial(camera.serial)}
        />
      ))
    ) : (
      <Row
        title={t('setup.nearby.none')}
        description={t('setup.nearby.noneHelp')}
      />
    )

  return (
    <>
      <Section
        title={t('setup.nearby.title')}
        description={t('setup.nearby.description')}
      >
        <QueryState query={nearby}>{list}</QueryState>
      </Section>
      {serial && (
        <FormDialog
          title={t('setup.nearby.add', { serial })}
          submitLabel={t('setup.nearby.submit')}
          schema={BindBody}
          initialValues={{
            serial,
            token: isPractice ? practice.setupCode : ''
          }}
          onSubmit={add}
          onClose={() => setSerial(null)}
        >
          <TextField
            name="token"
            label={t('setup.nearby.code')}
            helper={t(
              isPractice ? 'setup.practice.code' : 'setup.nearby.codeHelp'
            )}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
        </FormDialog>
      )}
    </>
  )
}
