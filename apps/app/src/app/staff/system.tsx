import { adminRoute } from '@/features/signed-in/route';

export default adminRoute('SystemScreen', 'System');
