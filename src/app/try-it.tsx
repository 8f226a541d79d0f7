export { TryItScreen as default } from '../companion/try-it/TryItScreen';
