import { rememberedIdentity } from '@/state/remembered-identity';
import { homeOf } from './home-of';

// A redirect would have the router draw the app twice before anything shows.
if (location.pathname === '/') history.replaceState(null, '', homeOf(rememberedIdentity()?.role));
