export { PrivacyScreen as default } from '../companion/privacy/PrivacyScreen';
