import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet, SheetBody } from './Sheet';
import { SwitchRow } from './SwitchRow';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Shows the item as a switch. */
  switchState?: { isOn: boolean; isLocked: boolean };
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

function MenuRow({ label, icon, isDestructive, switchState, onPress }: MenuItem) {
  return switchState ? (
    <SwitchRow title={label} icon={icon} {...switchState} onChange={onPress} />
  ) : (
    <Row title={label} icon={icon} tone={isDestructive ? 'error' : 'primary'} trailing={null} onPress={onPress} />
  );
}

/** A list of actions. Choosing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody hasRows>
        {items.map((item) => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
