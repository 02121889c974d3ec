import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {SPACING} from '../theme/dimensions';
import {TEXT_VARIANTS} from '../theme/typography';
import {Card} from './Card';
import {Icon} from './Icon';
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
  const titleLineHeight = TEXT_VARIANTS.row.lineHeight * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      <View style={[styles.icon, {height: titleLineHeight}]}>
        <Icon name="alert-triangle" color={colors.warningIcon} />
      </View>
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
  icon: {justifyContent: 'center'},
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
