import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../../hooks/use-layout';
import {useRefreshControl} from '../../hooks/use-refresh-control';
import {joinClassNames} from '../../utils/class-names';
import {KeyboardSafeView} from './keyboard-safe-view';

export interface ScreenProps extends PropsWithChildren {
  /** Pinned under the header: search and chips. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the content: a Fab or FanButton. */
  floating?: ReactNode;
  /** Pads the status bar, for a screen without a header. */
  isHeaderless?: boolean;
  /** Lifts the content's maximum width on tablets. */
  isFullWidth?: boolean;
}

/** A screen whose content does its own scrolling, such as a List. */
export function Screen({
  toolbar,
  footer,
  floating,
  isHeaderless,
  isFullWidth,
  children,
}: ScreenProps) {
  const {top, left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const widthClass = !isFullWidth && 'w-full max-w-content self-center';
  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: isHeaderless ? top : 0,
        paddingLeft: left,
        paddingRight: right,
      }}>
      <KeyboardSafeView bottomInset={bottomInset}>
        <View className="flex-1">
          <View className={joinClassNames('flex-1', widthClass)}>
            {!!toolbar && (
              <View className="gap-2 px-4 pb-1 pt-3">{toolbar}</View>
            )}
            {children}
          </View>
          {floating}
        </View>
        <View
          className={joinClassNames(
            !!footer && 'border-t border-hairline bg-surface',
          )}
          style={{paddingBottom: bottomInset}}>
          {!!footer && (
            <View className={joinClassNames('gap-2 px-4 py-3', widthClass)}>
              {footer}
            </View>
          )}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

export interface ScrollScreenProps extends ScreenProps {
  /** Centres short content vertically. */
  isCentered?: boolean;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen that pads its children and spaces them 16 apart. */
export function ScrollScreen({
  isCentered,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerClassName={joinClassNames(
          'gap-4 px-4 pt-4',
          screenProps.floating ? 'pb-24' : 'pb-6',
          isCentered && 'grow justify-center',
        )}>
        {children}
      </ScrollView>
    </Screen>
  );
}
