export { createFirm, findOrStartFirm } from './create-firm';
