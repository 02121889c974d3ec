import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useDevice} from '../../../device/DeviceContext';
import type {HomeWidgetKind} from '../../../device/HomeWidgets';
import {formatCount} from '../../../domain/formatCount';
import {useDeviceState} from '../../../services/hooks';
import {StepsSheet} from './StepsSheet';
import {WidgetPreviews} from './WidgetPreviews';

const TITLE = 'Add to home screen';

interface Widget {
  kind: HomeWidgetKind;
  name: string;
  description: string;
}

const WIDGETS: readonly Widget[] = [
  {kind: 'miniPanel', name: 'Mini panel', description: 'Four switches, always at hand'},
  {kind: 'openPanel', name: 'Open panel', description: 'Your whole panel in one tap'},
];

function listManualSteps({name}: Widget): string[] {
  return [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets and find Sidelight.',
    `Drag “${name}” to where you want it.`,
  ];
}

export function HomeWidgetsGroup() {
  const {homeWidgets} = useDevice();
  const state = useDeviceState(snapshot => snapshot.homeWidgets);
  const [explainedWidget, setExplainedWidget] = useState<Widget | null>(null);
  const footnote = state?.widgetCount
    ? `${formatCount(state.widgetCount, 'widget')} on your home screen.`
    : undefined;

  function addWidget(widget: Widget) {
    if (state?.canPinWidget) {
      homeWidgets.requestPinWidget(widget.kind).catch(() => setExplainedWidget(widget));
    } else {
      setExplainedWidget(widget);
    }
  }

  return (
    <>
      <RowGroup title={TITLE} footnote={footnote}>
        <WidgetPreviews />
        {WIDGETS.map(widget => (
          <Row
            key={widget.kind}
            title={widget.name}
            subtitle={widget.description}
            trailing={
              <Button
                title="Add"
                label={`Add ${widget.name} to home screen`}
                isCompact
                onPress={() => addWidget(widget)}
              />
            }
          />
        ))}
      </RowGroup>
      {explainedWidget && (
        <StepsSheet
          title={TITLE}
          steps={listManualSteps(explainedWidget)}
          onClose={() => setExplainedWidget(null)}
        />
      )}
    </>
  );
}
