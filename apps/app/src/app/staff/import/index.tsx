import { adminRoute } from '@/features/signed-in/route';

export default adminRoute('ImportScreen', 'Import');
