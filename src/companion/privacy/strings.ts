import type { LocalizedText } from '../../contract/language';
import type { AppIconName } from '../ui/icon-shapes';

interface PrivacyStatement {
  readonly icon: AppIconName;
  readonly title: LocalizedText;
  readonly note: LocalizedText;
}

export const PRIVACY_STATEMENTS: readonly PrivacyStatement[] = [
  {
    icon: 'wifi.slash',
    title: { en: 'No internet access', ro: 'Fără acces la internet' },
    note: {
      en: 'The keyboard never asks for Full Access, so iOS keeps it off the network. It works the same in airplane mode.',
      ro: 'Tastatura nu cere „Acces complet”, așa că iOS nu o lasă să se conecteze. Merge la fel și în modul Avion.',
    },
  },
  {
    icon: 'iphone',
    title: { en: 'Everything runs on this device', ro: 'Totul rulează pe dispozitiv' },
    note: {
      en: 'The dictionary comes with the app. Every suggestion and correction is worked out here.',
      ro: 'Dicționarul vine odată cu aplicația. Fiecare sugestie și corectură este calculată aici.',
    },
  },
  {
    icon: 'eye.slash',
    title: { en: 'No account, ads or statistics', ro: 'Fără cont, reclame sau statistici' },
    note: {
      en: 'Your messages are not recorded, and the text in Try It is never saved.',
      ro: 'Mesajele tale nu sunt înregistrate, iar textul din „Încearcă” nu se salvează niciodată.',
    },
  },
  {
    icon: 'lock',
    title: { en: 'You decide what it remembers', ro: 'Tu hotărăști ce ține minte' },
    note: {
      en: 'It keeps your settings, recent emoji and the new words you use, never a password. To erase the words, touch and hold the suggestion bar, then tap “Forget learned words”.',
      ro: 'Păstrează setările, emoji-urile recente și cuvintele noi pe care le folosești, niciodată parolele. Ca să ștergi cuvintele, ține apăsată bara de sugestii, apoi alege „Uită cuvintele învățate”.',
    },
  },
];

export const STRINGS = {
  subtitle: {
    en: 'What you type stays with you.',
    ro: 'Ce scrii rămâne la tine.',
  },
  dictionaryTitle: { en: 'Dictionary', ro: 'Dicționar' },
  version: { en: 'Version', ro: 'Versiune' },
  entryCount: { en: 'Word forms', ro: 'Forme de cuvinte' },
  builtAt: { en: 'Built', ro: 'Creat la' },
  unknown: { en: 'Unknown', ro: 'Necunoscută' },
  creditsTitle: { en: 'Data credits', ro: 'Sursele datelor' },
} satisfies Record<string, LocalizedText>;
