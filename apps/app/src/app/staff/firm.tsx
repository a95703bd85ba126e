export { FirmScreen as default } from '@/features/firm/firm-screen';
