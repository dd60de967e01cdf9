import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useInvite } from 'src/api/shares'
import { Button } from 'src/components'
import LinkDialog from 'src/components/Sharing/LinkDialog'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

/** Shows the link of an open invitation. Inviting again renews one that has expired. */
export default function LinkButton({ share }) {
  const { t } = useTranslation()
  const online = useOnline()
  const invite = useInvite()
  const [shown, setShown] = useState(null)

  async function renew() {
    const { inviteeContact, cameraId } = share
    setShown((await invite({ inviteeContact, cameraIds: [cameraId] }))[0])
  }

  return (
    <>
      <Button
        variant="outline"
        label={t(share.invitation ? 'sharing.link.show' : 'sharing.link.renew')}
        disabled={!online}
        onPress={() =>
          share.invitation ? setShown(share) : renew().catch(showError)
        }
      />
      {shown && <LinkDialog share={shown} onClose={() => setShown(null)} />}
    </>
  )
}
