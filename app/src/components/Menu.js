import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import IconButton from 'src/components/IconButton'
import Row from 'src/components/Row'
import Sheet from 'src/components/Sheet'

export function MenuSheet({ items, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {items.filter(Boolean).map(({ label, onPress, ...item }) => (
        <Row
          key={label}
          title={label}
          mark={null}
          onPress={() => {
            sheet.onClose()
            onPress()
          }}
          {...item}
        />
      ))}
    </Sheet>
  )
}

export function Menu({ label, ...sheet }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setOpen(true)} />
      <MenuSheet open={open} onClose={() => setOpen(false)} {...sheet} />
    </>
  )
}
