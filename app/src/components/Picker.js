import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { View } from 'react-native'
import ChoiceRow from 'src/components/ChoiceRow'
import { FieldButton } from 'src/components/Input'
import Sheet from 'src/components/Sheet'

export function PickerSheet({ options, value, onChange, children, ...sheet }) {
  function choose(option) {
    sheet.onClose()
    onChange(option.value)
  }

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            description={option.description}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  )
}

export function Picker({ label, hideLabel, ...choice }) {
  const [open, setOpen] = useState(false)
  const chosen = choice.options.find(({ value }) => value === choice.value)
  return (
    <>
      <FieldButton
        {...{ label, hideLabel }}
        text={chosen?.label ?? ''}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        {...choice}
      />
    </>
  )
}
