import back from 'lucide-react-native/icons/arrow-left';
import business from 'lucide-react-native/icons/building-2';
import calendar from 'lucide-react-native/icons/calendar-days';
import dashboard from 'lucide-react-native/icons/chart-pie';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import forward from 'lucide-react-native/icons/chevron-right';
import alert from 'lucide-react-native/icons/circle-alert';
import done from 'lucide-react-native/icons/circle-check';
import clock from 'lucide-react-native/icons/clock';
import offline from 'lucide-react-native/icons/cloud-off';
import copy from 'lucide-react-native/icons/copy';
import show from 'lucide-react-native/icons/eye';
import hide from 'lucide-react-native/icons/eye-off';
import flag from 'lucide-react-native/icons/flag';
import info from 'lucide-react-native/icons/info';
import link from 'lucide-react-native/icons/link';
import signOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import edit from 'lucide-react-native/icons/pencil';
import add from 'lucide-react-native/icons/plus';
import retry from 'lucide-react-native/icons/rotate-cw';
import search from 'lucide-react-native/icons/search';
import remove from 'lucide-react-native/icons/trash-2';
import undo from 'lucide-react-native/icons/undo-2';
import person from 'lucide-react-native/icons/user-round';
import people from 'lucide-react-native/icons/users';
import close from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Colours, useColours } from './theme';

// Imported one by one, because Metro would otherwise bundle every icon in the set.
const ICONS = {
  add,
  alert,
  back,
  business,
  calendar,
  check,
  clock,
  close,
  copy,
  dashboard,
  done,
  down,
  edit,
  flag,
  forward,
  hide,
  info,
  link,
  mail,
  offline,
  people,
  person,
  remove,
  retry,
  search,
  show,
  signOut,
  undo,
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
