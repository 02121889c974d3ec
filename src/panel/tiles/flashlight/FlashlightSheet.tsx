import {TILE_CATALOG} from '../../../domain/tileCatalog';
import {useDeviceState} from '../../../services/hooks';
import {formatSliderPercent} from '../../../services/tiles/sliders';
import {PanelSheet} from '../../parts/PanelSheet';
import {FlashlightLevels} from './FlashlightLevels';

const {label, icon} = TILE_CATALOG.flashlight;

/** The full-width level slider that the 1×1 tile reveals. */
export function FlashlightSheet() {
  const levelText = useDeviceState(({torch}) =>
    torch?.isOn ? formatSliderPercent({value: torch.level, max: torch.maxLevel}) : 'Off',
  );
  return (
    <PanelSheet title={label} detail={levelText}>
      <FlashlightLevels height={56} icon={icon} />
    </PanelSheet>
  );
}
