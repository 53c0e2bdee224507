import { create } from 'zustand';

export interface MenuOption {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  message?: string;
  /** Falsy entries are skipped, so options can be conditional. */
  options: (MenuOption | false)[];
  cancelLabel?: string;
}

export const useMenu = create<Menu | null>(() => null);

/** Shows a bottom sheet of options. With one option it serves as a confirmation. */
export function showMenu(menu: Menu): void {
  useMenu.setState(menu, true);
}

export function hideMenu(): void {
  useMenu.setState(null, true);
}
