import './global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { ColorSchemeContext } from './ColorSchemeContext';
import { palettes } from './tokens';

/** Passes NativeWind's color scheme to the palette, the status bar and the native root view. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colorScheme = 'light' } = useColorScheme();

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
