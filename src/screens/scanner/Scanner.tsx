import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHaptics} from '../../components/useHaptics';
import {GUTTER, SPACING} from '../../theme/dimensions';
import {StackScreen} from '../shared/StackScreen';
import {QrViewfinder} from './QrViewfinder';
import {ScanPictureButton} from './ScanPictureButton';
import {ScanResultSheet} from './ScanResultSheet';

export function Scanner() {
  const performHaptic = useHaptics();
  // A picture can hold several codes, which show one after another.
  const [texts, setTexts] = useState<string[]>([]);
  const [text, ...laterTexts] = texts;

  function showCodes(scannedTexts: string[]) {
    performHaptic('toggle');
    setTexts(scannedTexts);
  }

  return (
    <StackScreen
      title="QR scanner"
      isScrollable={false}
      footer={<ScanPictureButton onCodes={showCodes} />}
    >
      <View style={styles.viewfinder}>
        <QrViewfinder
          hint="Point the camera at a QR code"
          isPaused={text !== undefined}
          onCode={scannedText => showCodes([scannedText])}
        />
      </View>
      {text !== undefined && (
        <ScanResultSheet
          key={laterTexts.length}
          text={text}
          closeTitle={laterTexts.length > 0 ? 'Next code in the picture' : 'Scan again'}
          onClose={() => setTexts(laterTexts)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs},
});
