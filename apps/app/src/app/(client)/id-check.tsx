export { IdCheckScreen as default } from '@/features/id-checks/id-check-screen';
