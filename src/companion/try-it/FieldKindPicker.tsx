import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../state/store';
import { fieldKindSelected, selectFieldKind } from '../state/try-it-slice';
import { type PickerSurface, SegmentedPicker } from '../ui/SegmentedPicker';
import { useLanguage } from '../use-language';
import { FIELDS } from './field-kinds';
import { STRINGS } from './strings';

const OPTIONS = Object.values(FIELDS).map(({ label, traits }) => ({ label, value: traits.kind }));

export function FieldKindPicker({ surface }: { readonly surface: PickerSurface }): ReactNode {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const fieldKind = useAppSelector(selectFieldKind);
  return (
    <SegmentedPicker
      surface={surface}
      label={STRINGS.fieldKind[language]}
      options={OPTIONS}
      value={fieldKind}
      onChange={(kind) => dispatch(fieldKindSelected(kind))}
    />
  );
}
