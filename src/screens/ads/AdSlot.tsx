import {useProStatus} from '../pro/useProStatus';
import {usePanelFlow} from '../shared/PanelFlowContext';
import type {Ads} from './Ads';

/** Decides whether an ad may show. The banner is not mounted otherwise, so it loads nothing. */
export function AdSlot({ads: {Banner}}: {ads: Ads}) {
  const status = useProStatus();
  const panelFlow = usePanelFlow();
  const hasPaid = status === 'owned' || status === 'unsaved';

  return hasPaid || panelFlow.isActive ? null : <Banner />;
}
