import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Language, LocalizedText } from '../../contract/language';
import type { DictionaryManifest } from '../../contract/manifest';
import { parseManifest } from '../manifest';
import { useServices } from '../services';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { useLanguage } from '../use-language';
import { STRINGS } from './strings';

interface Detail {
  readonly label: LocalizedText;
  readonly value: string;
}

export function DictionaryDetails(): ReactNode {
  const language = useLanguage();
  const manifest = parseManifest(useServices().manifestJson);
  return (
    <Panel>
      {listDetails(manifest, language).map(({ label, value }) => (
        <Row
          key={label.en}
          title={label[language]}
          trailing={
            <AppText color="secondaryText" style={styles.value}>
              {value}
            </AppText>
          }
        />
      ))}
    </Panel>
  );
}

function listDetails(manifest: DictionaryManifest | null, language: Language): Detail[] {
  if (manifest === null) return [{ label: STRINGS.version, value: STRINGS.unknown[language] }];
  const buildDate = new Date(manifest.builtAt).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return [
    { label: STRINGS.version, value: manifest.version },
    { label: STRINGS.entryCount, value: manifest.entryCount.toLocaleString(language) },
    { label: STRINGS.builtAt, value: buildDate },
  ];
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
