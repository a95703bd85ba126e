import { signedInRoute } from '@/features/signed-in/route';

export default signedInRoute('IdRoundScreen');
