import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { IconName, TileIcon } from '@/theme/icons';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

export interface MenuItem {
  icon: TileIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

interface MenuButtonProps {
  icon: IconName;
  /** The button's accessible name and the sheet's title. */
  label: string;
  items: MenuItem[];
}

/** A header button that opens a sheet of actions. */
export function MenuButton({ icon, label, items }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const deferredItemRef = useRef<MenuItem | null>(null);

  function openMenu(): void {
    // A native tap does not blur a text field, and a field that saves on blur must save first.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    // iOS cannot present a dialog or a share sheet until this modal has finished closing.
    if (Platform.OS === 'ios') {
      deferredItemRef.current = item;
    } else {
      item.onPress();
    }
  }

  function runDeferredItem(): void {
    deferredItemRef.current?.onPress();
    deferredItemRef.current = null;
  }

  return (
    <>
      <IconButton icon={icon} label={label} onPress={openMenu} />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        onDismiss={runDeferredItem}
      >
        <View>
          {items.map((item) => (
            <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
