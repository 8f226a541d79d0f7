import type { ReactNode } from 'react';

import { useServices } from './services';
import { Notice } from './ui/Notice';
import { useLanguage } from './use-language';

const MESSAGE = {
  en: 'The dictionary is missing or damaged. Reinstall the app to get suggestions and automatic diacritics back.',
  ro: 'Dicționarul lipsește sau este deteriorat. Reinstalează aplicația ca să ai din nou sugestii și diacritice automate.',
};

/** Renders nothing while the dictionary package is usable. */
export function ReinstallHint(): ReactNode {
  const { engine } = useServices();
  const language = useLanguage();
  return engine === null && <Notice message={MESSAGE[language]} />;
}
