import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useIsKeyboardVisible} from '../../hooks/use-is-keyboard-visible';
import {joinClassNames} from '../../utils/class-names';
import {TAB_ICONS} from '../tab-icons';
import type {TabName} from '../types';

const LABEL_STYLE = {fontSize: 11};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function pressTab(route: (typeof state.routes)[number]) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  if (isKeyboardVisible) {
    return null;
  }
  if (state.routes.length === 1) {
    return <View style={insetStyle} />;
  }
  return (
    <View className="border-t border-hairline bg-surface" style={insetStyle}>
      <View
        role="tablist"
        className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[route.name as TabName];
          const tone = isActive ? 'brand' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => pressTab(route)}
              className="min-h-16 shrink grow items-center justify-center gap-0.5">
              <View
                className={joinClassNames(
                  'h-8 w-14 items-center justify-center rounded-full',
                  isActive ? 'bg-brand-wash' : 'bg-surface',
                )}>
                <Icon
                  name={isActive ? icons.active : icons.idle}
                  size={22}
                  tone={tone}
                />
              </View>
              <AppText
                variant="captionStrong"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={LABEL_STYLE}>
                {descriptors[route.key]?.options.title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
