import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

/** Fills its parent. Pictures of the home stay off the phone's disk. */
export default function Picture({ uri, onError, onSize }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="cover"
      onError={onError}
      onLoad={({ source }) => onSize?.(source)}
      style={StyleSheet.absoluteFill}
    />
  )
}
