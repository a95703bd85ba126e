export { ClientObligationScreen as default } from '@/features/obligations/client-obligation-screen';
