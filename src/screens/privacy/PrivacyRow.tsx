import {StyleSheet, View} from 'react-native';
import {FirstLineIcon} from '../../components/FirstLineIcon';
import {Text} from '../../components/Text';
import {useColors} from '../../theme/ColorsContext';
import {SPACING} from '../../theme/dimensions';
import type {PrivacyTopic} from './privacyTopics';

export function PrivacyRow({icon, title, text}: PrivacyTopic) {
  const colors = useColors();

  return (
    <View accessible style={styles.row}>
      <FirstLineIcon name={icon} color={colors.textSecondary} />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text tone="secondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg},
  texts: {flex: 1, gap: SPACING.xs},
});
