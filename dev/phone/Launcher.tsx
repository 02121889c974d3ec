import appIconUri from '../icon.svg';
import {formatClock} from './formatClock';
import {HomeWidgets} from './HomeWidgets';
import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

const MAX_APP_COUNT = 12;
const LIVE_WALLPAPER_COLORS = ['#39414F', '#14171C'];

export function Launcher({phone}: PhoneProps) {
  const {time, date} = formatClock(phone.clock.getState());
  const colors = phone.wallpaper.getColors() ?? LIVE_WALLPAPER_COLORS;

  return (
    <Layer
      label="Launcher"
      className="launcher dark-surface"
      style={{backgroundImage: `linear-gradient(165deg, ${colors.join(', ')})`}}
    >
      <header>
        <time>{time}</time>
        {date}
      </header>
      <HomeWidgets phone={phone} />
      <div className="app-grid">
        {phone.apps
          .getInstalled()
          .slice(0, MAX_APP_COUNT)
          .map(({packageName, label, iconUri}) => (
            <button key={packageName} onClick={() => phone.screen.openApp(packageName)}>
              <img alt="" src={iconUri} />
              {label}
            </button>
          ))}
      </div>
      <button className="dock" onClick={() => phone.screen.openOwnApp()}>
        <img alt="" src={appIconUri} />
        Sidelight
      </button>
    </Layer>
  );
}
