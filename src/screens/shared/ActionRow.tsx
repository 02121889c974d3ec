import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Row} from '../../components/Row';
import {useHasLargeText} from '../../components/useHasLargeText';
import {SPACING} from '../../theme/dimensions';

/** The row's padding, its icon and the gap after it. */
const TEXT_INSET = 50;

interface ActionRowProps extends Omit<ComponentProps<typeof Row>, 'trailing'> {
  action?: ButtonProps;
}

/** A row with an icon and a button. With large text the button goes below, so that no word breaks. */
export function ActionRow({action, ...rowProps}: ActionRowProps) {
  const hasLargeText = useHasLargeText();
  const button = action && <Button {...action} isCompact />;

  if (!hasLargeText || !button) {
    return <Row {...rowProps} trailing={button} />;
  }
  return (
    <>
      <Row {...rowProps} />
      <View style={styles.action}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-start',
    paddingLeft: TEXT_INSET,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
