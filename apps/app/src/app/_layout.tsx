export { Crashed as ErrorBoundary, Root as default } from '@/features/shell/root';
