import {useState} from 'react';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {useDevice} from '../../device/DeviceContext';
import {findMakerGuide} from '../../domain/makerGuides';
import {Headline} from '../shared/Headline';
import {StackScreen} from '../shared/StackScreen';
import {GuideStepRow} from './GuideStepRow';
import {MakerSheet} from './MakerSheet';

export function GuideScreen() {
  const {info} = useDevice();
  const [guide, setGuide] = useState(() => findMakerGuide(info));
  const [isChoosingMaker, setIsChoosingMaker] = useState(false);

  return (
    <StackScreen title="Battery guide">
      <Headline
        title="Keep Sidelight running"
        message="Phones close background apps to save battery. These steps keep your handle in place."
      />
      <RowGroup>
        <Row
          icon="smartphone"
          title="Phone maker"
          value={guide.name}
          hasChevron
          onPress={() => setIsChoosingMaker(true)}
        />
      </RowGroup>
      <RowGroup footnote="Names can differ a little between software versions.">
        {guide.steps.map((step, index) => (
          <GuideStepRow key={step.title} step={step} stepNumber={index + 1} />
        ))}
      </RowGroup>
      {guide.tip !== undefined && (
        <RowGroup>
          <Row icon="info" title="One more thing" subtitle={guide.tip} />
        </RowGroup>
      )}
      {isChoosingMaker && (
        <MakerSheet
          selectedGuide={guide}
          onSelect={setGuide}
          onClose={() => setIsChoosingMaker(false)}
        />
      )}
    </StackScreen>
  );
}
