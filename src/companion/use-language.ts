import { type Language, selectLanguage } from '../contract/language';
import { useServices } from './services';

export function useLanguage(): Language {
  return selectLanguage(useServices().locale);
}
