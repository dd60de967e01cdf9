import { authHeaders, client, selectOrigin } from 'src/api/client'
import i18n from 'src/i18n'
import { selectToken, signedOut } from 'src/store/session'
import { showToast } from 'src/toasts'

/** Signs this device out at once, whether or not the server can be told. */
export const signOut = () => (dispatch, getState) => {
  const request = {
    baseURL: selectOrigin(getState()),
    headers: authHeaders(selectToken(getState()))
  }
  dispatch(signedOut())
  client({ url: '/auth/logout', method: 'POST', ...request }).catch(
    ({ status }) => {
      if (status !== 401)
        showToast({
          tone: 'warning',
          title: i18n.t('account.untold'),
          body: i18n.t('account.untoldBody')
        })
    }
  )
}
