import back from 'lucide-react-native/icons/arrow-left';
import business from 'lucide-react-native/icons/building-2';
import calendar from 'lucide-react-native/icons/calendar-days';
import camera from 'lucide-react-native/icons/camera';
import noCamera from 'lucide-react-native/icons/camera-off';
import dashboard from 'lucide-react-native/icons/chart-pie';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import previous from 'lucide-react-native/icons/chevron-left';
import forward from 'lucide-react-native/icons/chevron-right';
import alert from 'lucide-react-native/icons/circle-alert';
import done from 'lucide-react-native/icons/circle-check';
import clock from 'lucide-react-native/icons/clock';
import offline from 'lucide-react-native/icons/cloud-off';
import copy from 'lucide-react-native/icons/copy';
import download from 'lucide-react-native/icons/download';
import show from 'lucide-react-native/icons/eye';
import hide from 'lucide-react-native/icons/eye-off';
import report from 'lucide-react-native/icons/file-chart-column';
import file from 'lucide-react-native/icons/file-text';
import flag from 'lucide-react-native/icons/flag';
import image from 'lucide-react-native/icons/image';
import info from 'lucide-react-native/icons/info';
import link from 'lucide-react-native/icons/link';
import lock from 'lucide-react-native/icons/lock';
import signOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import attach from 'lucide-react-native/icons/paperclip';
import edit from 'lucide-react-native/icons/pencil';
import add from 'lucide-react-native/icons/plus';
import retry from 'lucide-react-native/icons/rotate-cw';
import rotate from 'lucide-react-native/icons/rotate-cw-square';
import search from 'lucide-react-native/icons/search';
import remove from 'lucide-react-native/icons/trash-2';
import undo from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import person from 'lucide-react-native/icons/user-round';
import people from 'lucide-react-native/icons/users';
import close from 'lucide-react-native/icons/x';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Colours, useColours } from './theme';

// Imported one by one, because Metro would otherwise bundle every icon in the set.
const ICONS = {
  add,
  alert,
  attach,
  back,
  business,
  calendar,
  camera,
  check,
  clock,
  close,
  copy,
  dashboard,
  done,
  down,
  download,
  edit,
  file,
  flag,
  forward,
  hide,
  image,
  info,
  link,
  lock,
  mail,
  noCamera,
  offline,
  people,
  person,
  previous,
  remove,
  report,
  retry,
  rotate,
  search,
  show,
  signOut,
  undo,
  upload,
  zoomIn,
  zoomOut,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  colour?: keyof Colours;
  size?: number;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, colour = 'muted', size = 20 }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  const colours = useColours();
  return (
    <View aria-hidden>
      <Glyph color={colours[colour]} size={size} />
    </View>
  );
}
