export { forgetNotifications } from './preferences';
export { changeSchedule } from './schedule';
