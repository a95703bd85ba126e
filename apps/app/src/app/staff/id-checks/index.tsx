export { IdQueueScreen as default } from '@/features/id-checks/id-queue-screen';
