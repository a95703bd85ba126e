export { TemplatesScreen as default } from '@/features/requests/templates/templates-screen';
