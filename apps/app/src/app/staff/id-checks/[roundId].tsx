export { IdRoundScreen as default } from '@/features/id-checks/id-round-screen';
