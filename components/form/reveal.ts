import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the surrounding form to one of its fields. */
export const Reveal = createContext<((field: View) => void) | null>(null);
