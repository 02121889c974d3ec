import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useSnackbar} from '../../components/useSnackbar';
import {decodeShareCode} from '../../domain/shareCode';
import type {ScreenProps} from '../routes';
import {QrViewfinder} from '../scanner/QrViewfinder';
import {ScanPictureButton} from '../scanner/ScanPictureButton';
import {CodeField} from './CodeField';
import {ImportFrame} from './ImportFrame';
import {PasteButton} from './PasteButton';

const SOURCES = [
  {value: 'text', title: 'Enter code'},
  {value: 'camera', title: 'Use camera'},
] as const;
type Source = (typeof SOURCES)[number]['value'];

const INVALID_CODE_TEXT = "This code isn't a valid theme";

/** Stores nothing: a valid code opens in the editor, where the user previews and saves it. */
export function ThemeImportScreen({navigation}: ScreenProps<'ThemeImport'>) {
  const showSnackbar = useSnackbar();
  const [source, setSource] = useState<Source>('text');
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const lastCameraText = useRef<string | null>(null);

  /** Returns whether `candidate` holds a theme. */
  function tryOpenPreview(candidate: string): boolean {
    const result = decodeShareCode(candidate);
    if (result.ok) {
      navigation.replace('ThemeEditor', {importedTheme: result.theme});
    }
    return result.ok;
  }

  function handleScannedTexts(texts: string[]) {
    if (!texts.some(tryOpenPreview)) {
      showSnackbar({text: INVALID_CODE_TEXT});
    }
  }

  // The camera reports a code for each frame in which it is visible.
  function handleCameraText(cameraText: string) {
    if (cameraText !== lastCameraText.current) {
      lastCameraText.current = cameraText;
      handleScannedTexts([cameraText]);
    }
  }

  function changeText(newText: string) {
    setText(newText);
    setHasError(false);
  }

  function submitText(submittedText: string) {
    // On a small phone the keyboard would cover the error.
    Keyboard.dismiss();
    setText(submittedText);
    setHasError(!tryOpenPreview(submittedText));
  }

  return (
    <ImportFrame
      sourceSelector={
        <SegmentedControl<Source>
          label="Source"
          options={SOURCES}
          value={source}
          onChange={setSource}
        />
      }
      buttons={
        <>
          {source === 'text' && <PasteButton onPaste={submitText} />}
          <ScanPictureButton onCodes={handleScannedTexts} />
        </>
      }
      submitButton={
        source === 'text' && (
          <Button
            title="Preview"
            variant="filled"
            isDisabled={text.trim() === ''}
            onPress={() => submitText(text)}
          />
        )
      }
    >
      {source === 'text' ? (
        <CodeField
          text={text}
          error={hasError ? INVALID_CODE_TEXT : null}
          onChangeText={changeText}
        />
      ) : (
        <View style={styles.camera}>
          <View style={StyleSheet.absoluteFill}>
            <QrViewfinder hint="Point at a theme's QR code" onCode={handleCameraText} />
          </View>
        </View>
      )}
    </ImportFrame>
  );
}

const styles = StyleSheet.create({camera: {flexGrow: 1, minHeight: 220}});
