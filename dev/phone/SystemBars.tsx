import type {SystemActionKey} from '../../src/domain/tileKeys';
import {formatClock} from './formatClock';
import {Glyph} from './Glyph';
import type {PhoneProps} from './PhoneProps';
import {useSwipe} from './useSwipe';

const ICON_SIZE = 14;

const ACTION_MESSAGES: Record<SystemActionKey, string> = {
  screenshot: 'Screenshot saved',
  lock_screen: 'Screen locked',
  power_menu: 'Power menu opened',
};

interface SystemBarsProps extends PhoneProps {
  onToggleShade(): void;
  onHome(): void;
}

export function SystemBars({phone, onToggleShade, onHome}: SystemBarsProps) {
  const radios = phone.connectivity.getState();
  const {ringMode} = phone.audio.getState();
  const performedActions = phone.systemActions.getPerformed();
  const lastAction = performedActions.at(-1);
  const hasCornerSwipe = phone.overlay.getHandleOptions()?.cornerSwipe;

  const direction = {x: 0, y: 1};
  const shadeHandlers = useSwipe({direction, onSwipe: onToggleShade, onTap: onToggleShade});
  const cornerHandlers = useSwipe({
    direction,
    onSwipe: () => phone.overlay.swipeCorner(),
    onTap: onToggleShade,
  });

  return (
    <div className="system-bars">
      <button aria-label="Status bar" className="status-bar" {...shadeHandlers}>
        <span className="status-time">{formatClock(phone.clock.getState()).time}</span>
        {phone.recorder.getState().phase === 'recording' && <span className="status-rec">REC</span>}
        {phone.torch.getState().isOn && <Glyph name="flashlight" size={ICON_SIZE} />}
        {phone.dnd.getState().isOn && <Glyph name="moon" size={ICON_SIZE} />}
        {ringMode === 'vibrate' && <Glyph name="vibrate" size={ICON_SIZE} />}
        {ringMode === 'silent' && <Glyph name="bell-off" size={ICON_SIZE} />}
        {radios.bluetooth === 'on' && <Glyph name="bluetooth" size={ICON_SIZE} />}
        {radios.wifi === 'on' && <Glyph name="wifi" size={ICON_SIZE} />}
        <Glyph name="battery" size={ICON_SIZE + 2} />
      </button>
      {hasCornerSwipe && (
        <button aria-label="Top-right corner" className="corner" {...cornerHandlers} />
      )}
      {lastAction && (
        <output key={performedActions.length} className="toast">
          {ACTION_MESSAGES[lastAction]}
        </output>
      )}
      <button aria-label="Gesture bar" className="gesture-bar" onClick={onHome} />
    </div>
  );
}
