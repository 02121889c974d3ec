import {Image} from 'react-native';

export function AppIcon({uri, size = 36}: {uri: string; size?: number}) {
  return (
    <Image
      aria-hidden
      source={{uri}}
      fadeDuration={0}
      style={{width: size, height: size, borderRadius: size / 4}}
    />
  );
}
