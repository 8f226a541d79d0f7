import type { Source } from '../corpus/sources';

/** Counted apart, so that the dictionary step can weigh them. */
export const COUNT_GROUPS = ['humanTalk', 'machineTalk', 'prose'] as const;
export type CountGroup = (typeof COUNT_GROUPS)[number];

export function getCountGroup({ group, origin }: Source): CountGroup {
  if (group === 'prose') return group;
  return /^machine/i.test(origin) ? 'machineTalk' : 'humanTalk';
}
