export { CallRoute as default } from '@/features/calls/call-route';
