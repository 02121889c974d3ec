import {ChoiceRow} from '../../components/ChoiceRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useDevice} from '../../device/DeviceContext';
import {
  findMakerGuide,
  GENERIC_GUIDE,
  MAKER_GUIDES,
  type MakerGuide,
} from '../../domain/makerGuides';

interface MakerSheetProps {
  selectedGuide: MakerGuide;
  onSelect(guide: MakerGuide): void;
  onClose(): void;
}

/** Lists this phone's maker first, so that it is in view without scrolling. */
export function MakerSheet({selectedGuide, onSelect, onClose}: MakerSheetProps) {
  const ownGuide = findMakerGuide(useDevice().info);
  const otherGuides = [...MAKER_GUIDES, GENERIC_GUIDE].filter(guide => guide !== ownGuide);

  return (
    <Sheet title="Phone maker" onClose={onClose}>
      <RowGroup>
        {[ownGuide, ...otherGuides].map(guide => (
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
