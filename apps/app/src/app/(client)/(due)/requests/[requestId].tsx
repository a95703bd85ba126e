export { ClientRequestScreen as default } from '@/features/requests/checklist/client-request-screen';
