import {lazy, Suspense, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {AppText} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {CURRENCY_FORMATS} from '../../../domain/currency';
import type {DayRevenue} from '../../../services/dashboard.service';
import {abbreviateNumber, createAxisTicks, type Point} from '../chart-geometry';

const RevenueCanvas = lazy(async () => ({
  default: (await import('./revenue-canvas')).RevenueCanvas,
}));

const PLOT_HEIGHT = 200;
/** Keeps the dots at the edges inside the canvas. */
const PLOT_INSET = 10;
const AXIS_WIDTH = 46;
const DAY_LABEL_WIDTH = 32;
const MAX_LABEL_SCALE = 1.3;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

// Touches must reach the plot itself, because `locationX` is relative to the touched view.
const styles = StyleSheet.create({content: {pointerEvents: 'none'}});

function ValueAxis({ticks, width}: {ticks: readonly number[]; width: number}) {
  const {t} = useTranslation('dashboard');
  const {currency, formatQuantity} = useFormat();

  function formatTick(amount: number): string {
    const {mantissa, magnitude} = abbreviateNumber(
      amount / 10 ** CURRENCY_FORMATS[currency].decimalCount,
    );
    return (
      formatQuantity(Math.round(mantissa * ONE_UNIT)) +
      (magnitude ? t(`chart.${magnitude}`) : '')
    );
  }

  return (
    <View
      aria-hidden
      className="flex-col-reverse justify-between pr-1.5"
      style={{width, height: PLOT_HEIGHT}}>
      {ticks.map(tick => (
        <View
          key={tick}
          className="items-end justify-center"
          style={{height: PLOT_INSET * 2}}>
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {formatTick(tick)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface RevenuePlotProps {
  days: readonly DayRevenue[];
  selectedIndex: number;
  /** What screen readers say for the selected day. */
  valueText: string;
  onSelect(index: number): void;
}

/** A line over `days`. A tap or drag selects a day; screen readers step through them. */
export function RevenuePlot({
  days,
  selectedIndex,
  valueText,
  onSelect,
}: RevenuePlotProps) {
  const {t} = useTranslation('dashboard');
  const {formatDay} = useFormat();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const [width, setWidth] = useState(0);

  const ticks = createAxisTicks(days.map(({revenue}) => revenue));
  const maxTick = Math.max(...ticks);
  const tickSpan = maxTick - Math.min(...ticks);
  const getY = (amount: number) =>
    PLOT_INSET +
    ((maxTick - amount) / tickSpan) * (PLOT_HEIGHT - PLOT_INSET * 2);
  const lastIndex = days.length - 1;
  const dayWidth = (width - PLOT_INSET * 2) / lastIndex;
  const getX = (index: number) => PLOT_INSET + index * dayWidth;
  const points = days.map(({revenue}, index) => ({
    x: getX(index),
    y: getY(revenue),
  }));
  const labelWidth = DAY_LABEL_WIDTH * labelScale;
  const labelStep = Math.ceil(labelWidth / dayWidth);

  const selectIndex = (index: number) =>
    onSelect(Math.min(lastIndex, Math.max(0, index)));
  const selectTouchedDay = ({nativeEvent}: GestureResponderEvent) =>
    selectIndex(Math.round((nativeEvent.locationX - PLOT_INSET) / dayWidth));

  return (
    <View className="flex-row">
      <ValueAxis ticks={ticks} width={AXIS_WIDTH * labelScale} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('chart.title')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedDay}
        onResponderGrant={selectTouchedDay}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        className="flex-1"
        style={{height: PLOT_HEIGHT + labelWidth}}>
        {width > 0 && (
          <View className="absolute inset-0" style={styles.content}>
            <Suspense>
              <RevenueCanvas
                width={width}
                height={PLOT_HEIGHT}
                points={points}
                selectedPoint={points[selectedIndex] as Point}
                gridYs={ticks.map(getY)}
                baselineY={getY(0)}
              />
            </Suspense>
            {days.map(
              ({day}, index) =>
                (lastIndex - index) % labelStep === 0 && (
                  <AppText
                    key={day}
                    variant={
                      index === selectedIndex ? 'captionStrong' : 'caption'
                    }
                    tone={index === selectedIndex ? 'brand' : 'muted'}
                    maxFontSizeMultiplier={MAX_LABEL_SCALE}
                    className="absolute text-center"
                    style={{
                      top: PLOT_HEIGHT,
                      left: getX(index) - labelWidth / 2,
                      width: labelWidth,
                    }}>
                    {`${formatDay(day, 'EEE')}\n${formatDay(day, 'd')}`}
                  </AppText>
                ),
            )}
          </View>
        )}
      </View>
    </View>
  );
}
