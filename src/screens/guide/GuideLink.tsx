import {RowGroup} from '../../components/RowGroup';
import {useDevice} from '../../device/DeviceContext';
import {findMakerGuide, GENERIC_GUIDE} from '../../domain/makerGuides';
import {GuideRow} from './GuideRow';

export function GuideLink() {
  const guide = findMakerGuide(useDevice().info);

  return (
    <RowGroup title={guide === GENERIC_GUIDE ? 'On your phone' : `On your ${guide.name} phone`}>
      <GuideRow />
    </RowGroup>
  );
}
