import './global.css';

import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { ColorSchemeContext } from './ColorSchemeContext';
import { palettes } from './tokens';

/** Passes NativeWind's color scheme to the palette, the system bars and the native root view. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colorScheme = 'light' } = useColorScheme();
  const barStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ColorSchemeContext>
  );
}
