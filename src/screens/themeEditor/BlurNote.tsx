import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {useDeviceState} from '../../services/hooks';

/** Window blur needs Android 12 and a capable GPU, and battery saver turns it off. */
export function BlurNote() {
  const lacksWindowBlur = useDeviceState(({overlay}) => overlay?.isWindowBlurEnabled === false);
  return (
    lacksWindowBlur && (
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.note}>
        This phone can't blur other apps right now, so blur makes the panel more solid instead.
      </Text>
    )
  );
}

const styles = StyleSheet.create({note: {textAlign: 'center'}});
