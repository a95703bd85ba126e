export { ClientsScreen as default } from '@/features/staff-home/clients-screen';
