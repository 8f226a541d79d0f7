import { applyAffix, parseAffixes, type AffixRule } from './affixes';

/** How a form derives from a dictionary entry. */
export interface Provenance {
  readonly stem: string;
  /** Every affix flag of the entry, one character each. */
  readonly flags: string;
  readonly prefix?: AffixRule;
  readonly suffix?: AffixRule;
}

export type FormListener = (form: string, provenance: Provenance) => void;

/** Calls `onForm` once for each derivation, so a form with several derivations repeats. */
export function expandEntries(affixText: string, entryText: string, onForm: FormListener): void {
  const affixes = parseAffixes(affixText);
  // The first line holds the entry count.
  for (const line of entryText.split('\n').slice(1)) {
    const [stem, ...flagGroups] = line.trim().split('/');
    if (stem === '') continue;
    // Hunspell accepts a stray second slash, as in "globuleț//P".
    const flags = flagGroups.join('');
    const rules = [...flags].flatMap((flag) => affixes.get(flag) ?? []);
    const prefixes = rules.filter((rule) => rule.kind === 'prefix');

    const emitWithPrefixes = (form: string, suffix?: AffixRule): void => {
      onForm(form, { stem, flags, suffix });
      for (const prefix of prefixes) {
        if (suffix && !(suffix.isCrossProduct && prefix.isCrossProduct)) continue;
        const prefixedForm = applyAffix(prefix, form);
        if (prefixedForm !== undefined) onForm(prefixedForm, { stem, flags, prefix, suffix });
      }
    };

    emitWithPrefixes(stem);
    for (const rule of rules) {
      const form = rule.kind === 'suffix' ? applyAffix(rule, stem) : undefined;
      if (form !== undefined) emitWithPrefixes(form, rule);
    }
  }
}
