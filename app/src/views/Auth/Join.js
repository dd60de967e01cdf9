import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useAccountQuery } from 'src/api/account'
import { authApi } from 'src/api/auth'
import { sharesApi, useLinkOfferQuery } from 'src/api/shares'
import { useCall } from 'src/api/useCall'
import { Button, Form, Note, QueryState, SubmitButton } from 'src/components'
import NewAccountForm from 'src/components/Auth/NewAccountForm'
import { describeTerms } from 'src/components/Sharing/describe'
import SignedOut from 'src/layouts/SignedOut'
import { openWhenReady } from 'src/navigation'
import { selectToken, signedIn } from 'src/store/session'
import { z } from 'zod'

const LINK_GONE = 410
const goHome = () => openWhenReady({ name: 'Home' })

/** Lets a call fail with this status, and gives undefined for it. */
const except = (status) => (error) => {
  if (error.status !== status) throw error
}

function AsNewcomer({ invitation, offer, navigation }) {
  const { t } = useTranslation()
  const call = useCall()
  const dispatch = useDispatch()

  // The password may be that of an account that they have, or of one made just now whose reply was lost.
  async function join(values) {
    const known = await call(authApi.login, values).catch(except(401))
    const { token } =
      known ?? (await call(authApi.registerByLink, { ...values, invitation }))
    dispatch(signedIn(token))
    if (known)
      await call(sharesApi.joinByLink, { invitation }).catch(except(LINK_GONE))
    goHome()
  }

  return (
    <>
      <NewAccountForm
        initialValues={{ contact: offer.inviteeContact }}
        submitLabel={t('sharing.join.submit')}
        onSubmit={join}
      />
      <Button
        variant="link"
        label={t('sharing.join.haveAccount')}
        onPress={() => navigation.navigate('SignIn', { invitation })}
      />
    </>
  )
}

function AsSignedIn({ invitation }) {
  const { t } = useTranslation()
  const call = useCall()
  const { data: user } = useAccountQuery()
  return (
    <Form
      initialValues={{}}
      schema={z.object({})}
      onSubmit={() => call(sharesApi.joinByLink, { invitation })}
      onDone={goHome}
    >
      {user && (
        <Note>
          {t('sharing.join.as', { contact: user.email ?? user.phone })}
        </Note>
      )}
      <SubmitButton pill variant="accent" label={t('sharing.accept')} />
      <Button variant="link" label={t('sharing.join.later')} onPress={goHome} />
    </Form>
  )
}

/** Where an invitation's link leads, signed in or not. */
export default function Join({ route, navigation }) {
  const { t } = useTranslation()
  const invitation = route.params?.invitation ?? ''
  const isSignedIn = Boolean(useSelector(selectToken))
  const query = useLinkOfferQuery({ invitation })
  const { data: offer, error } = query
  const names = offer?.cameras.map(({ name }) => name).join(', ')

  return (
    <SignedOut
      title={
        offer
          ? t(
              offer.groupName ? 'sharing.groupInvite' : 'sharing.cameraInvite',
              { owner: offer.ownerName, name: offer.groupName ?? names }
            )
          : t('sharing.join.title')
      }
      description={
        offer && `${describeTerms(offer)}. ${t(`sharing.offers.${offer.role}`)}`
      }
    >
      {!offer && error?.status === LINK_GONE ? (
        <>
          <Note tone="warning">{error.message}</Note>
          <Button
            pill
            variant="accent"
            label={t(isSignedIn ? 'sharing.join.home' : 'auth.signIn')}
            onPress={isSignedIn ? goHome : () => navigation.replace('SignIn')}
          />
        </>
      ) : (
        <QueryState query={query}>
          {() =>
            isSignedIn ? (
              <AsSignedIn invitation={invitation} />
            ) : (
              <AsNewcomer {...{ invitation, offer, navigation }} />
            )
          }
        </QueryState>
      )}
    </SignedOut>
  )
}
