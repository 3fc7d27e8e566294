// Imported one by one, because the package's index would bundle every icon.
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Maximize from 'lucide-react-native/icons/maximize';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Siren from 'lucide-react-native/icons/siren';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Icons by role. `back` and `forward` already point the right-to-left way. */
export const ICONS = {
  accident: Siren,
  add: Plus,
  application: ClipboardList,
  back: ChevronRight,
  backspace: Delete,
  bell: Bell,
  bellOff: BellOff,
  calendar: Calendar,
  camera: Camera,
  car: CarFront,
  check: Check,
  checkAll: CheckCheck,
  checkCircle: CircleCheck,
  clock: Clock,
  close: X,
  closeCircle: CircleX,
  collapse: ChevronUp,
  copy: Copy,
  devices: MonitorSmartphone,
  download: Download,
  edit: Pencil,
  error: CircleAlert,
  expand: ChevronDown,
  file: FileText,
  fileUpload: FileUp,
  forward: ChevronLeft,
  fullSize: Maximize,
  gallery: Image,
  home: House,
  hourglass: Hourglass,
  idCard: IdCard,
  inbox: Inbox,
  info: Info,
  lock: Lock,
  mail: Mail,
  offline: WifiOff,
  people: UsersRound,
  phone: Phone,
  renew: RefreshCw,
  rotate: RotateCw,
  scan: ScanSearch,
  search: Search,
  shield: ShieldCheck,
  shieldAdd: ShieldPlus,
  shieldOff: ShieldOff,
  signOut: LogOut,
  support: Headset,
  trash: Trash2,
  umbrella: Umbrella,
  unavailable: CloudOff,
  user: CircleUserRound,
  view: Eye,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export const MIRRORED_ICON_NAMES = ['backspace', 'signOut'];
