import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHaptics} from '../../components/useHaptics';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {GUTTER, SPACING} from '../../theme/dimensions';
import {StackScreen} from '../shared/StackScreen';
import {QrViewfinder} from './QrViewfinder';
import {ScanPictureButton} from './ScanPictureButton';
import {ScanResultSheet} from './ScanResultSheet';

/** A code that is still in view would otherwise reopen its result before the user can leave. */
const RESCAN_DELAY_MS = 2_000;

export function Scanner() {
  const performHaptic = useHaptics();
  const isShortWindow = useIsShortWindow();
  // A picture can hold several codes, which show one after another.
  const [texts, setTexts] = useState<string[]>([]);
  const [text, ...laterTexts] = texts;
  const lastClosed = useRef({text, epochMs: 0});

  function showCodes(scannedTexts: string[]) {
    performHaptic('toggle');
    setTexts(scannedTexts);
  }

  function handleCameraCode(scannedText: string) {
    const {text: closedText, epochMs} = lastClosed.current;
    if (scannedText !== closedText || Date.now() - epochMs >= RESCAN_DELAY_MS) {
      showCodes([scannedText]);
    }
  }

  function closeResult() {
    lastClosed.current = {text, epochMs: Date.now()};
    setTexts(laterTexts);
  }

  const pictureButton = <ScanPictureButton isCompact={isShortWindow} onCodes={showCodes} />;

  return (
    <StackScreen
      title="QR scanner"
      isScrollable={false}
      actions={isShortWindow && pictureButton}
      footer={!isShortWindow && pictureButton}
    >
      <View style={styles.viewfinder}>
        <QrViewfinder
          hint="Point the camera at a QR code"
          isPaused={text !== undefined}
          onCode={handleCameraCode}
        />
      </View>
      {text !== undefined && (
        <ScanResultSheet
          key={laterTexts.length}
          text={text}
          closeTitle={laterTexts.length > 0 ? 'Next code in the picture' : 'Scan again'}
          onClose={closeResult}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs},
});
