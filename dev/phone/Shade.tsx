import {Glyph} from './Glyph';
import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

export function Shade({phone, onClose}: PhoneProps & {onClose(): void}) {
  const {torch, homeWidgets, notifications} = phone;
  const isTorchOn = torch.getState().isOn;
  const shownNotifications = notifications.getAll();

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Layer label="Notification shade" className="shade dark-surface">
      <div className="quick-settings">
        <button aria-pressed={isTorchOn} onClick={() => torch.setEnabled(!isTorchOn)}>
          <Glyph name="flashlight" />
          Flashlight
        </button>
        {homeWidgets.isTileAdded() ? (
          <button onClick={() => closeAndRun(homeWidgets.tapTile)}>
            <Glyph name="sliders" />
            Sidelight
          </button>
        ) : (
          <button onClick={() => homeWidgets.setTileAdded(true)}>
            <Glyph name="plus" />
            Add tile
          </button>
        )}
      </div>
      {shownNotifications.map(({id, title, body, actions = []}) => (
        <article key={id} aria-label={title} className="notification">
          <button onClick={() => closeAndRun(() => notifications.tap(id))}>
            <strong>{title}</strong>
            {body}
          </button>
          {actions.map(action => (
            <button
              key={action.id}
              className="notification-action"
              onClick={() => notifications.pressAction(action.id)}
            >
              {action.label}
            </button>
          ))}
        </article>
      ))}
      <button aria-label="Close shade" className="shade-rest note" onClick={onClose}>
        {shownNotifications.length === 0 && 'No notifications'}
      </button>
    </Layer>
  );
}
