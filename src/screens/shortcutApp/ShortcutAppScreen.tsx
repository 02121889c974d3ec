import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../components/useHasLargeText';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import {useData, useRuntime} from '../../services/hooks';
import {setShortcutApp, startShortcut} from '../../services/tiles/shortcuts';
import {useInstalledApp} from '../../services/useInstalledApp';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {AppPicker} from '../appPicker/AppPicker';
import type {ScreenProps} from '../routes';
import {StackScreen} from '../shared/StackScreen';
import {useIsTypingInSmallWindow} from '../shared/useIsTypingInSmallWindow';
import {useDeviceAction} from '../shared/useDeviceAction';
import {usePanelFlowScreen} from '../shared/usePanelFlowScreen';
import {useSaveAction} from '../shared/useSaveAction';

/** Lets the user choose the app that a shortcut tile opens, and then opens it. */
export function ShortcutAppScreen({navigation, route}: ScreenProps<'ShortcutApp'>) {
  const {shortcutKey, launchId} = route.params;
  const runtime = useRuntime();
  const save = useSaveAction();
  const isTypingInSmallWindow = useIsTypingInSmallWindow();
  const hasLargeText = useHasLargeText();
  const runAction = useDeviceAction();
  const chosenName = useData(({settings}) => settings.shortcutApps[shortcutKey]);
  const isChosenAppMissing = useInstalledApp(chosenName) === null;
  const {label} = TILE_CATALOG[shortcutKey];
  usePanelFlowScreen(launchId);

  async function chooseApp(packageName: string | null) {
    if (!save(() => setShortcutApp(runtime, shortcutKey, packageName))) {
      return;
    }
    const failureText =
      packageName === null
        ? `This phone has no default app for ${label}. Choose one.`
        : "Couldn't open that app. Try again, or choose another.";
    const hasStarted = await runAction(startShortcut(runtime, shortcutKey), failureText);
    if (hasStarted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // With large text a titled button would cut the screen's title short.
  const resetButton = hasLargeText ? (
    <IconButton icon="rotate-ccw" label="Use default" onPress={() => chooseApp(null)} />
  ) : (
    <Button title="Use default" variant="text" isCompact onPress={() => chooseApp(null)} />
  );

  return (
    <StackScreen
      title={`App for ${label}`}
      isScrollable={false}
      isCentered
      actions={chosenName !== undefined && resetButton}
    >
      {!isTypingInSmallWindow && (
        <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.explanation}>
          {isChosenAppMissing
            ? `The app you chose is no longer installed. Choose another for the ${label} tile.`
            : `Choose what the ${label} tile opens. Touch and hold the tile to change it later.`}
        </Text>
      )}
      <AppPicker
        key={launchId}
        selectedPackageNames={chosenName === undefined ? [] : [chosenName]}
        onPressApp={app => chooseApp(app.packageName)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  explanation: {...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: SPACING.md},
});
