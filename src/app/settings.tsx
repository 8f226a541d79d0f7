export { SettingsScreen as default } from '../companion/settings/SettingsScreen';
