import type { ReactElement } from 'react';

import { playLightHaptic } from '../base/haptics';
import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';
import { RowContent, type RowContentProps } from './row-content';

interface RadioRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One choice of several in a `RowGroup`. */
export function RadioRow({ selected, onPress, disabled, ...content }: RadioRowProps): ReactElement {
  function selectRow(): void {
    playLightHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={selectRow}
    >
      <RowContent
        {...content}
        trailing={
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={selected ? 'success' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
