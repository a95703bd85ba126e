export { setStage } from './set-stage';
