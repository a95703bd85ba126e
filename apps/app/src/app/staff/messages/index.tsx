export { ThreadList as default } from '@/features/messages/routes';
