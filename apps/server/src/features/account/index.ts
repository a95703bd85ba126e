export { resetTwoFactor } from './two-factor';
