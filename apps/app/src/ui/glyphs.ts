import back from 'lucide-react-native/icons/arrow-left';
import cancelled from 'lucide-react-native/icons/ban';
import money from 'lucide-react-native/icons/banknote';
import bell from 'lucide-react-native/icons/bell';
import business from 'lucide-react-native/icons/building-2';
import hours from 'lucide-react-native/icons/calendar-clock';
import calendar from 'lucide-react-native/icons/calendar-days';
import book from 'lucide-react-native/icons/calendar-plus';
import camera from 'lucide-react-native/icons/camera';
import noCamera from 'lucide-react-native/icons/camera-off';
import dashboard from 'lucide-react-native/icons/chart-pie';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import previous from 'lucide-react-native/icons/chevron-left';
import forward from 'lucide-react-native/icons/chevron-right';
import toDo from 'lucide-react-native/icons/circle';
import alert from 'lucide-react-native/icons/circle-alert';
import done from 'lucide-react-native/icons/circle-check';
import refused from 'lucide-react-native/icons/circle-x';
import clock from 'lucide-react-native/icons/clock';
import offline from 'lucide-react-native/icons/cloud-off';
import copy from 'lucide-react-native/icons/copy';
import card from 'lucide-react-native/icons/credit-card';
import download from 'lucide-react-native/icons/download';
import more from 'lucide-react-native/icons/ellipsis';
import erase from 'lucide-react-native/icons/eraser';
import show from 'lucide-react-native/icons/eye';
import hide from 'lucide-react-native/icons/eye-off';
import report from 'lucide-react-native/icons/file-chart-column';
import file from 'lucide-react-native/icons/file-text';
import flag from 'lucide-react-native/icons/flag';
import home from 'lucide-react-native/icons/house';
import idCard from 'lucide-react-native/icons/id-card';
import image from 'lucide-react-native/icons/image';
import inbox from 'lucide-react-native/icons/inbox';
import info from 'lucide-react-native/icons/info';
import bank from 'lucide-react-native/icons/landmark';
import link from 'lucide-react-native/icons/link';
import checklist from 'lucide-react-native/icons/list-checks';
import lock from 'lucide-react-native/icons/lock';
import signOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import expand from 'lucide-react-native/icons/maximize-2';
import question from 'lucide-react-native/icons/message-circle-question-mark';
import message from 'lucide-react-native/icons/message-square-text';
import microphone from 'lucide-react-native/icons/mic';
import noMicrophone from 'lucide-react-native/icons/mic-off';
import attach from 'lucide-react-native/icons/paperclip';
import pause from 'lucide-react-native/icons/pause';
import edit from 'lucide-react-native/icons/pencil';
import hangUp from 'lucide-react-native/icons/phone-off';
import add from 'lucide-react-native/icons/plus';
import invoice from 'lucide-react-native/icons/receipt-text';
import repeat from 'lucide-react-native/icons/repeat';
import retry from 'lucide-react-native/icons/rotate-cw';
import rotate from 'lucide-react-native/icons/rotate-cw-square';
import shareScreen from 'lucide-react-native/icons/screen-share';
import stopSharing from 'lucide-react-native/icons/screen-share-off';
import search from 'lucide-react-native/icons/search';
import send from 'lucide-react-native/icons/send';
import server from 'lucide-react-native/icons/server';
import settings from 'lucide-react-native/icons/settings';
import shield from 'lucide-react-native/icons/shield-check';
import sign from 'lucide-react-native/icons/signature';
import flip from 'lucide-react-native/icons/switch-camera';
import remove from 'lucide-react-native/icons/trash-2';
import undo from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import person from 'lucide-react-native/icons/user-round';
import people from 'lucide-react-native/icons/users';
import video from 'lucide-react-native/icons/video';
import noVideo from 'lucide-react-native/icons/video-off';
import speaker from 'lucide-react-native/icons/volume-2';
import wallet from 'lucide-react-native/icons/wallet';
import close from 'lucide-react-native/icons/x';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';

// Imported one by one, because Metro would otherwise bundle every icon in the set.
export const GLYPHS = {
  add,
  alert,
  bell,
  attach,
  back,
  bank,
  book,
  business,
  calendar,
  camera,
  cancelled,
  card,
  check,
  checklist,
  clock,
  close,
  copy,
  dashboard,
  done,
  down,
  download,
  edit,
  erase,
  expand,
  file,
  flag,
  flip,
  forward,
  hangUp,
  hide,
  home,
  hours,
  idCard,
  image,
  inbox,
  info,
  invoice,
  link,
  lock,
  mail,
  message,
  microphone,
  money,
  more,
  noCamera,
  noMicrophone,
  noVideo,
  offline,
  pause,
  people,
  person,
  previous,
  question,
  refused,
  remove,
  repeat,
  report,
  retry,
  rotate,
  search,
  send,
  server,
  settings,
  shareScreen,
  shield,
  show,
  sign,
  signOut,
  speaker,
  stopSharing,
  toDo,
  undo,
  upload,
  video,
  wallet,
  zoomIn,
  zoomOut,
};
