import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { createContext } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from 'src/components/IconButton'
import { navigationRef, openFromHome } from 'src/navigation'

/** True on a screen that was opened from another one, not from the menu. */
export const IsInnerScreen = createContext(false)

const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : openFromHome('Home')

export default function BackButton(props) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={goBack}
      {...props}
    />
  )
}
