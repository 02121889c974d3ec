import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {useInstalledApp} from '../../services/useInstalledApp';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS} from '../../theme/dimensions';
import {AppIcon} from '../appPicker/AppIcon';

const ICON_SIZE = 28;
/** The size of a row's own icon, with which the titles of these rows line up. */
const ROW_ICON_SIZE = 20;

interface HiddenAppRowProps {
  packageName: string;
  isDisabled: boolean;
  onRemove(packageName: string, label: string): void;
}

/** An uninstalled app stays listed, so that it is hidden again after a reinstall. */
export const HiddenAppRow = memo(function HiddenApp({
  packageName,
  isDisabled,
  onRemove,
}: HiddenAppRowProps) {
  const colors = useColors();
  const app = useInstalledApp(packageName);
  const label = app?.label ?? packageName;

  return (
    <Row
      title={app === null ? 'Uninstalled app' : label}
      subtitle={app === null ? packageName : undefined}
      isDisabled={isDisabled}
      leading={
        <View style={styles.leading}>
          {app ? (
            <AppIcon uri={app.iconUri} size={ICON_SIZE} />
          ) : (
            <View style={[styles.missingIcon, {backgroundColor: colors.fill}]}>
              <Icon name="package" size={16} color={colors.textSecondary} />
            </View>
          )}
        </View>
      }
      trailing={
        <IconButton
          icon="x"
          label={`Remove ${label}`}
          color={colors.textSecondary}
          onPress={() => onRemove(packageName, label)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  leading: {width: ROW_ICON_SIZE, alignItems: 'center'},
  missingIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
