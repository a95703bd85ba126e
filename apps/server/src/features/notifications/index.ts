export { forgetNotifications } from './preferences';
export { changeSchedule } from './schedule';
export { forWhom } from './wording/wording';
