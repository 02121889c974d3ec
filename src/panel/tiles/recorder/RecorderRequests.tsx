import {useEffect} from 'react';
import {combineUnsubscribes} from '../../../services/combineUnsubscribes';
import {useRuntime} from '../../../services/hooks';
import {usePanelActions} from '../../usePanelActions';
import {RecorderSheet} from './RecorderSheet';

/** Shows the sheet and the notice in `recorderStore` as soon as the panel is open. */
export function RecorderRequests() {
  const {deviceStore, recorderStore} = useRuntime();
  const {report, showSheet} = usePanelActions();

  useEffect(() => {
    function showRequests() {
      const {isSheetRequested, notice} = recorderStore.getState();
      const isOpen = deviceStore.getState().overlay?.panelPhase === 'open';
      if (!isOpen || (!isSheetRequested && notice === null)) {
        return;
      }
      recorderStore.setState({isSheetRequested: false, notice: null});
      if (isSheetRequested) {
        showSheet(<RecorderSheet />);
      }
      if (notice) {
        report(Promise.resolve(notice));
      }
    }

    showRequests();
    return combineUnsubscribes([
      deviceStore.subscribe(showRequests),
      recorderStore.subscribe(showRequests),
    ]);
  }, [deviceStore, recorderStore, report, showSheet]);

  return null;
}
