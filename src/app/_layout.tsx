export { TabLayout as default } from '../companion/TabLayout';
