export { CallScreen as CallRoute } from './call-screen';
