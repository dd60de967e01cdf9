import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

/** Fills its parent. Pictures of the home stay off the phone's disk. */
export default function Picture({ uri, fit = 'cover', onError, onSize }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit={fit}
      onError={onError}
      onLoad={({ source }) => onSize?.(source)}
      style={StyleSheet.absoluteFill}
    />
  )
}
