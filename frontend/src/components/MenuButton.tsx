import { useState } from 'react';

import type { ColorName } from '../theme/palettes';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface MenuButtonProps {
  /** The accessibility label, such as "Part menu". */
  label: string;
  title: string;
  items: MenuItem[];
  color?: ColorName;
}

export function MenuButton({ label, title, items, color }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
