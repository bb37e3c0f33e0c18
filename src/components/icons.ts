import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import CardRemove from 'iconsax-react-nativejs/dist/esm/CardRemove';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Keyboard from 'iconsax-react-nativejs/dist/esm/Keyboard';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import Receipt1 from 'iconsax-react-nativejs/dist/esm/Receipt1';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import SmsNotification from 'iconsax-react-nativejs/dist/esm/SmsNotification';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';

// One import per icon: the package's barrel would double the bundle size.
export const icons = {
  add: Add,
  arrowDown: ArrowDown2,
  arrowLeft: ArrowLeft2,
  arrowRight: ArrowRight2,
  calendar: Calendar,
  calendarRemove: CalendarRemove,
  cameraSlash: CameraSlash,
  card: Card,
  cardRemove: CardRemove,
  cash: Moneys,
  clock: Clock,
  closeCircle: CloseCircle,
  cloudOff: CloudCross,
  flash: Flash,
  info: InfoCircle,
  keyboard: Keyboard,
  location: Location,
  lock: Lock,
  logout: Logout,
  mail: Sms,
  mailNotification: SmsNotification,
  minus: Minus,
  notification: Notification,
  profile: Profile,
  qrCode: ScanBarcode,
  receipt: Receipt1,
  refresh: Refresh,
  scan: Scan,
  school: Teacher,
  search: SearchNormal1,
  settings: Setting2,
  shop: Shop,
  ticket: Ticket,
  tickCircle: TickCircle,
  transfer: ArrowSwapHorizontal,
  trash: Trash,
  upload: ExportCurve,
  wallet: Wallet3,
  warning: Warning2,
};

export type IconName = keyof typeof icons;
