export { WorkItemScreen as default } from '@/features/work-list/work-item-screen';
