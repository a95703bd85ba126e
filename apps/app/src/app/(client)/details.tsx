export { DetailsScreen as default } from '@/features/entities/details-screen';
