import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import * as en from 'src/locales/en'

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React shows every value as text. Escaping it first would show the entities.
  interpolation: { escapeValue: false }
})

export default i18next
