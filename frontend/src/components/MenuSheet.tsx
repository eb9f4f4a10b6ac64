import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet, SheetBody } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions. Choosing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody hasRows>
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            tone={isDestructive ? 'error' : 'primary'}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
