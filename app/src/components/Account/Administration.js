import Mail from 'lucide-react-native/icons/mail'
import Plus from 'lucide-react-native/icons/plus'
import Send from 'lucide-react-native/icons/send'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  forwardingApi,
  useAlertAddressesQuery,
  useMailServerQuery
} from 'src/api/forwarding'
import { useCall } from 'src/api/useCall'
import {
  ConfirmDialog,
  IconButton,
  Menu,
  Note,
  QueryState,
  Row,
  Section
} from 'src/components'
import AddressDialog from 'src/components/Account/AddressDialog'
import MailServerDialog, {
  showMailWorks
} from 'src/components/Account/MailServerDialog'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

const { testMailServer, removeMailServer, removeAlertAddress } = forwardingApi

const problemNote = (problem) =>
  problem ? <Note tone="warning">{problem}</Note> : null

function MailServerRow({ user, server: { source, host, problem } }) {
  const { t } = useTranslation()
  const call = useCall()
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)
  const menu = [
    {
      label: t('forwarding.mail.test'),
      icon: Send,
      disabled: !online,
      onPress: () =>
        call(testMailServer).then(() => showMailWorks(user), showError)
    },
    source === 'app' && {
      label: t('forwarding.remove'),
      icon: Trash,
      danger: true,
      disabled: !online,
      onPress: () => setDialog('remove')
    }
  ]
  const title = t('forwarding.mail.title')
  return (
    <>
      <Row
        icon={Mail}
        title={title}
        description={t(`forwarding.mail.source.${source}`, { host })}
        disabled={!online}
        onPress={source === 'option' ? undefined : () => setDialog('edit')}
        trailing={
          source !== 'none' && (
            <Menu
              label={t('forwarding.mail.menu')}
              title={title}
              items={menu}
            />
          )
        }
      >
        {problemNote(problem)}
      </Row>
      {dialog === 'edit' && <MailServerDialog onClose={close} />}
      <ConfirmDialog
        danger
        open={dialog === 'remove'}
        title={t('forwarding.mail.removeQuestion')}
        message={t('forwarding.mail.removeWhy')}
        confirmLabel={t('forwarding.remove')}
        onConfirm={() => call(removeMailServer)}
        onClose={close}
      />
    </>
  )
}

function AddressRow({
  address: { id, kind, host, contact, enabled, problem }
}) {
  const { t } = useTranslation()
  const call = useCall()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  const words = { kind: t(`forwarding.kinds.${kind}.name`), host, contact }
  return (
    <>
      <Row
        icon={Send}
        title={t('forwarding.address.title', words)}
        description={t(`forwarding.address.${enabled ? 'on' : 'off'}`, words)}
        trailing={
          <IconButton
            icon={Trash}
            label={t('forwarding.address.remove', words)}
            disabled={!online}
            onPress={() => setAsking(true)}
          />
        }
      >
        {problemNote(problem)}
      </Row>
      <ConfirmDialog
        danger
        open={asking}
        title={t('forwarding.address.removeQuestion')}
        message={t('forwarding.address.removeWhy', words)}
        confirmLabel={t('forwarding.remove')}
        onConfirm={() => call(removeAlertAddress, id)}
        onClose={() => setAsking(false)}
      />
    </>
  )
}

/** The home's mail server and alert addresses, for the administrator. */
export default function Administration({ user }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [adding, setAdding] = useState(false)
  const { data: addresses } = useAlertAddressesQuery()
  return (
    <Section
      title={t('account.administration')}
      description={t('account.administrationWhy')}
    >
      <QueryState query={useMailServerQuery()}>
        {(server) => <MailServerRow user={user} server={server} />}
      </QueryState>
      {addresses?.map((address) => (
        <AddressRow key={address.id} address={address} />
      ))}
      <Row
        icon={Plus}
        title={t('forwarding.address.add')}
        description={t('forwarding.address.addWhy')}
        disabled={!online}
        onPress={() => setAdding(true)}
      />
      {adding && <AddressDialog user={user} onClose={() => setAdding(false)} />}
    </Section>
  )
}
