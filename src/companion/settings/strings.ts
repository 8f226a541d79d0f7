import type { LocalizedText } from '../../contract/language';

export const STRINGS = {
  subtitle: { en: 'Changes apply to Try It at once.', ro: 'Se aplică imediat în „Încearcă”.' },
  separateCopyTitle: {
    en: 'The system keyboard has its own copy of these settings',
    ro: 'În alte aplicații, tastatura are setările ei',
  },
  separateCopyNote: {
    en: 'Without Full Access it cannot read the app’s. To open its own, touch and hold the suggestion bar.',
    ro: 'Fără „Acces complet”, nu le poate citi pe acestea. Ca să le deschizi pe ale ei, ține apăsată bara de sugestii.',
  },
  typingTitle: { en: 'Typing', ro: 'Scriere' },
  appearanceTitle: { en: 'Appearance', ro: 'Aspect' },
  saveFailed: {
    en: 'Your changes could not be saved. They apply until you close the app.',
    ro: 'Modificările nu au putut fi salvate. Se aplică până închizi aplicația.',
  },
  retry: { en: 'Retry', ro: 'Reîncearcă' },
  newerVersion: {
    en: 'A newer version of the app saved these settings. Update the app to keep your changes.',
    ro: 'Setările au fost salvate de o versiune mai nouă. Actualizează aplicația ca să păstrezi modificările.',
  },
  unreadable: {
    en: 'Your saved settings could not be read, so changes will not be kept. Close the app and open it again.',
    ro: 'Setările salvate nu au putut fi citite, așa că modificările nu se păstrează. Închide aplicația și deschide-o din nou.',
  },
} satisfies Record<string, LocalizedText>;
