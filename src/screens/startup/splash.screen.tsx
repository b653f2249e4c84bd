import {View} from 'react-native';
import {Logo} from '../../components';

export function SplashScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-brand-fill">
      <Logo size={160} />
    </View>
  );
}
