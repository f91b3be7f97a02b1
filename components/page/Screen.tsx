import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The canvas, clear of the status bar and of notches. Content scrolls on under the home bar. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => hideSplash(), []);

  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
