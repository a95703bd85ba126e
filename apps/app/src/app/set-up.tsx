export { SetUpScreen as default } from '@/features/set-up/set-up-screen';
