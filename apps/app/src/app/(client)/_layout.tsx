export { ClientSide as default } from '@/features/signed-in/side';
