import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../theme/dimensions';

/** The host is never truncated, because its end names the site. */
export function ScannedText({text, host}: {text: string; host?: string}) {
  const colors = useColors();
  return (
    <View style={[styles.card, {backgroundColor: colors.raisedInset}]}>
      {host !== undefined && (
        <View accessible aria-label={`Opens ${host}`} style={styles.hostRow}>
          <Icon name="globe" />
          <Text variant="heading" maxFontSizeMultiplier={1.5} style={styles.host}>
            {host}
          </Text>
        </View>
      )}
      {text.trim() === '' ? (
        <Text tone="secondary">This code holds no visible text.</Text>
      ) : (
        <Text selectable tone={host === undefined ? 'primary' : 'secondary'}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card},
  hostRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  host: {flex: 1, fontWeight: '600'},
});
