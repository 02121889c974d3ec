import type {LucideIcon} from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calculator from 'lucide-react-native/icons/calculator';
import Car from 'lucide-react-native/icons/car';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Nfc from 'lucide-react-native/icons/nfc';
import Plane from 'lucide-react-native/icons/plane';
import QrCode from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scan from 'lucide-react-native/icons/scan';
import Signal from 'lucide-react-native/icons/signal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Undo from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type {IconName, LucideIconName} from '../domain/icon';

/**
 * Imported one by one, because Metro would bundle all of Lucide from its index. Each is several SVG
 * views where a Feather icon is one glyph, so Home and the tab bar use none.
 */
export const LUCIDE_ICONS: Record<LucideIconName, LucideIcon> = {
  accessibility: Accessibility,
  'alarm-clock': AlarmClock,
  calculator: Calculator,
  car: Car,
  'circle-dot': CircleDot,
  dumbbell: Dumbbell,
  flashlight: Flashlight,
  gamepad: Gamepad,
  'grip-vertical': GripVertical,
  nfc: Nfc,
  plane: Plane,
  'qr-code': QrCode,
  'radio-tower': RadioTower,
  scan: Scan,
  signal: Signal,
  sparkles: Sparkles,
  'sticky-note': StickyNote,
  timer: Timer,
  undo: Undo,
  vibrate: Vibrate,
};

export function isLucideIcon(name: IconName): name is LucideIconName {
  return name in LUCIDE_ICONS;
}
