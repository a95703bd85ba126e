export { ThreadDetail as default } from '@/features/messages/routes';
