export { InvitationScreen as default } from '@/features/sign-in/invitation-screen';
