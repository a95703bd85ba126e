import { adminRoute } from '@/features/signed-in/route';

export default adminRoute('ImportResultScreen', 'Import');
