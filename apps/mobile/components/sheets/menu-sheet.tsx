import type { ReactElement } from 'react';

import type { Action } from '../buttons/button';
import { ListRow } from '../rows/list-row';
import { RowGroup } from '../rows/row-group';
import { Sheet, type SheetProps } from './sheet';

export interface MenuAction extends Action {
  description?: string;
  destructive?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** A sheet of actions, as behind a "more" button, that closes when one is pressed. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, description, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={destructive ? 'danger' : 'text'}
            subtitle={description}
            icon={icon}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
