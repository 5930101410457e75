import { View } from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building-complex';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import Loader from 'lucide-react-native/icons/loader';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Menu from 'lucide-react-native/icons/menu';
import Paperclip from 'lucide-react-native/icons/paperclip';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

import { colors, type ColorName } from '@/constants/theme';

const ICONS = {
    back: ArrowLeft,
    backspace: Delete,
    ban: Ban,
    bank: Landmark,
    biometrics: ScanFace,
    calendar: Calendar,
    calendarCheck: CalendarCheck,
    calendarClock: CalendarClock,
    check: Check,
    checkDouble: CheckCheck,
    chevronDown: ChevronDown,
    chevronLeft: ChevronLeft,
    chevronRight: ChevronRight,
    circle: Circle,
    circleAlert: CircleAlert,
    circleCheck: CircleCheck,
    circleQuestion: CircleQuestionMark,
    clock: Clock,
    clockAlert: ClockAlert,
    close: X,
    cloudOff: CloudOff,
    company: Building,
    copy: Copy,
    database: Database,
    download: Download,
    eye: Eye,
    eyeOff: EyeOff,
    file: File,
    fileText: FileText,
    image: Image,
    inbox: Inbox,
    info: Info,
    key: KeyRound,
    languages: Languages,
    link: Link,
    loader: Loader,
    lock: Lock,
    logout: LogOut,
    menu: Menu,
    paperclip: Paperclip,
    paste: ClipboardPaste,
    qrCode: QrCode,
    refresh: RefreshCw,
    search: Search,
    send: Send,
    settings: Settings,
    smartphone: Smartphone,
    square: Square,
    squareCheck: SquareCheck,
    trash: Trash,
    warning: TriangleAlert,
    wifiOff: WifiOff,
    zap: Zap
};

export type IconName = keyof typeof ICONS;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
    const LucideIcon = ICONS[name];
    return (
        <View aria-hidden>
            <LucideIcon size={size} color={colors[color]} strokeWidth={2} />
        </View>
    );
}
