export { createFirm } from './create-firm';
