import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import licenseData from './licenseData.json';

export type Library = (typeof licenseData.libraries)[number];

export function LicenseSheet({library, onClose}: {library: Library; onClose(): void}) {
  return (
    <Sheet
      title={library.name}
      footer={<Button title="Close" onPress={onClose} />}
      onClose={onClose}
    >
      {library.paragraphIndexes.map((paragraphIndex, index) => (
        <Text key={index} tone="secondary" selectable>
          {licenseData.paragraphs[paragraphIndex]}
        </Text>
      ))}
    </Sheet>
  );
}
