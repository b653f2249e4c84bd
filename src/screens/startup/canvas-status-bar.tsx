import {StatusBar} from 'react-native';
import {useTheme} from '../../context/theme.context';

/** The status bar of a screen without the brand header. */
export function CanvasStatusBar() {
  const {scheme} = useTheme();
  return (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}
