import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {SPACING} from '../theme/dimensions';
import {Card} from './Card';
import {FirstLineIcon} from './FirstLineIcon';
import {Text} from './Text';

interface NoticeProps {
  title: string;
  message?: string;
  /** Compact buttons, shown below the text. */
  children?: ReactNode;
}

/** A warning that stays on the screen until its cause is gone. */
export function Notice({title, message, children}: NoticeProps) {
  const colors = useColors();

  return (
    <Card style={styles.card}>
      <FirstLineIcon name="alert-triangle" color={colors.warningIcon} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.texts}>
          <Text variant="row">{title}</Text>
          {message !== undefined && <Text tone="secondary">{message}</Text>}
        </View>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 14},
  body: {flex: 1},
  texts: {gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
