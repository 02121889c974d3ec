import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/Sheet';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useSnackbar} from '../../components/useSnackbar';
import {useDevice} from '../../device/DeviceContext';
import {createViewIntent} from '../../domain/createViewIntent';
import {parseWebLink} from '../../domain/webLink';
import {SPACING} from '../../theme/dimensions';
import {useDeviceAction} from '../shared/useDeviceAction';
import {ScannedText} from './ScannedText';

interface ScanResultSheetProps {
  text: string;
  /** Says what closing leads to. */
  closeTitle: string;
  onClose(): void;
}

export function ScanResultSheet({text, closeTitle, onClose}: ScanResultSheetProps) {
  const {sharing, intents} = useDevice();
  const runAction = useDeviceAction();
  const showSnackbar = useSnackbar();
  const isShortWindow = useIsShortWindow();
  const link = parseWebLink(text);

  async function copyText() {
    if (await runAction(sharing.copyText(text), "Couldn't copy. Try again.")) {
      showSnackbar({text: 'Copied'});
    }
  }

  function openLink(url: string) {
    runAction(intents.startActivity([createViewIntent(url)]), 'No app could open this link.');
  }

  const closeButton = <Button title={closeTitle} variant="text" onPress={onClose} />;

  return (
    <Sheet
      title={link ? 'Link found' : 'Text found'}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <ButtonRow>
            {isShortWindow && closeButton}
            <Button
              title="Copy"
              icon="copy"
              variant={link ? 'tonal' : 'filled'}
              onPress={copyText}
            />
            {link && (
              <Button
                title="Open link"
                icon="external-link"
                variant="filled"
                onPress={() => openLink(link.url)}
              />
            )}
          </ButtonRow>
          {!isShortWindow && closeButton}
        </View>
      }
    >
      <ScannedText text={text} host={link?.host} />
    </Sheet>
  );
}

const styles = StyleSheet.create({footer: {gap: SPACING.xs}});
