import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls a view to the top of the enclosing screen. Null outside a scrolling screen. */
export const ScreenScrollContext = createContext<((view: View | null) => void) | null>(null);
