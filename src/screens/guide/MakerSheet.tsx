import {ChoiceRow} from '../../components/ChoiceRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {GENERIC_GUIDE, MAKER_GUIDES, type MakerGuide} from '../../domain/makerGuides';

interface MakerSheetProps {
  selectedGuide: MakerGuide;
  onSelect(guide: MakerGuide): void;
  onClose(): void;
}

export function MakerSheet({selectedGuide, onSelect, onClose}: MakerSheetProps) {
  return (
    <Sheet title="Phone maker" onClose={onClose}>
      <RowGroup>
        {[...MAKER_GUIDES, GENERIC_GUIDE].map(guide => (
          <ChoiceRow
            key={guide.name}
            title={guide.name}
            subtitle={guide.aliases.length > 0 ? `Also ${guide.aliases.join(' and ')}` : undefined}
            isSelected={guide === selectedGuide}
            onPress={() => {
              onSelect(guide);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
