export { StaffEntityScreen as default } from '@/features/entities/staff-entity-screen';
