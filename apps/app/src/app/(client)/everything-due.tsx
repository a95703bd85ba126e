export { AllTasksScreen as default } from '@/features/tax-payments/all-tasks-screen';
