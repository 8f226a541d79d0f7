import { memo, type ReactNode } from 'react';

import type { SceneElement, Theme } from '../../keyboard';
import { ElementView } from './ElementView';
import type { InputHandler } from './input-handler';

interface ElementLayerProps {
  readonly elements: readonly SceneElement[];
  readonly theme: Theme;
  readonly onInput: InputHandler;
}

export const ElementLayer = memo(function ElementLayer({
  elements,
  theme,
  onInput,
}: ElementLayerProps): ReactNode {
  return elements.map((element) => (
    <ElementView
      key={element.id}
      element={element}
      style={theme.styles[element.style]}
      onInput={onInput}
    />
  ));
});
