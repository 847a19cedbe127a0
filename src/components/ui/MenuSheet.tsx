import type { ReactElement } from 'react';

import type { Action } from './action';
import { DividedList } from './DividedList';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an item can be written as `condition && item`. */
  items: (MenuItem | false)[];
  /** Also called before the chosen item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {items
          .filter((item) => item !== false)
          .map((item, index) => (
            <ListRow
              key={index}
              title={item.label}
              titleColor={item.isDestructive ? 'error' : 'text'}
              detail={item.detail}
              leading={<IconTile icon={item.icon} tone={item.isDestructive ? 'error' : 'info'} />}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ))}
      </DividedList>
    </Sheet>
  );
}
