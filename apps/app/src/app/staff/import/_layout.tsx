export { PlainStack as default } from '@/features/shell/root';
