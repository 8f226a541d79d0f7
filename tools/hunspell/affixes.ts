/** One PFX or SFX rule of a Hunspell affix file. */
export interface AffixRule {
  readonly flag: string;
  readonly kind: 'prefix' | 'suffix';
  /** Whether the rule combines with a rule of the other kind. */
  readonly isCrossProduct: boolean;
  readonly removedText: string;
  readonly addedText: string;
  readonly condition: RegExp;
}

export type AffixTable = ReadonlyMap<string, readonly AffixRule[]>;

// These directives change which forms exist, so ignoring one would give a wrong expansion.
const UNSUPPORTED_DIRECTIVE = /^(FLAG|AF|NEEDAFFIX|FORBIDDENWORD|CIRCUMFIX|ONLYINCOMPOUND)$/;

/** Parses the affix rules, by flag. Supports single-character flags without continuation classes. */
export function parseAffixes(affixText: string): AffixTable {
  const table = new Map<string, AffixRule[]>();
  const crossProductByHeader = new Map<string, boolean>();
  for (const line of affixText.split('\n')) {
    const [directive, flag, ...fields] = line.trim().split(/\s+/);
    if (UNSUPPORTED_DIRECTIVE.test(directive)) throw new Error(`Unsupported directive: ${line}`);
    if (directive !== 'PFX' && directive !== 'SFX') continue;

    const isCrossProduct = crossProductByHeader.get(directive + flag);
    if (isCrossProduct === undefined) {
      crossProductByHeader.set(directive + flag, fields[0] === 'Y');
      continue;
    }
    const [removedText, addedText, condition = '.'] = fields;
    if (addedText.includes('/')) throw new Error(`Unsupported continuation class: ${line}`);
    const rules = table.get(flag) ?? [];
    rules.push({
      flag,
      kind: directive === 'PFX' ? 'prefix' : 'suffix',
      isCrossProduct,
      removedText: removedText === '0' ? '' : removedText,
      addedText: addedText === '0' ? '' : addedText,
      condition: new RegExp(directive === 'PFX' ? `^${condition}` : `${condition}$`),
    });
    table.set(flag, rules);
  }
  return table;
}

/** Returns `word` with the affix, or undefined if the rule does not apply to it. */
export function applyAffix(rule: AffixRule, word: string): string | undefined {
  const keptLength = word.length - rule.removedText.length;
  const isPrefix = rule.kind === 'prefix';
  const hasRemovedText = isPrefix
    ? word.startsWith(rule.removedText)
    : word.endsWith(rule.removedText);
  if (keptLength <= 0 || !hasRemovedText || !rule.condition.test(word)) return undefined;
  return isPrefix
    ? rule.addedText + word.slice(-keptLength)
    : word.slice(0, keptLength) + rule.addedText;
}
