import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/dimensions';

/** The large statement that opens a stack screen. */
export function Headline({title, message}: {title: string; message: string}) {
  return (
    <View style={styles.headline}>
      <Text role="heading" aria-live="polite" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({headline: {gap: SPACING.xs}});
