export { SetupScreen as default } from '../companion/setup/SetupScreen';
