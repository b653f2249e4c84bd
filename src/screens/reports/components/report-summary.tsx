import {View} from 'react-native';
import {AppText, ChipScroller, Icon} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {
  Report,
  ReportFigure,
} from '../../../services/reports/report.types';
import {joinClassNames} from '../../../utils/class-names';
import {formatCell} from '../table-layout';

function FigureCard({
  figure,
  isHeadline,
}: {
  figure: ReportFigure;
  isHeadline: boolean;
}) {
  const format = useFormat();
  const tone = isHeadline ? 'brand' : 'neutral';
  return (
    <View
      accessible
      tabIndex={0}
      testID={`figure-${figure.id}`}
      className={joinClassNames(
        'min-w-24 justify-between rounded-card border border-hairline px-3.5 py-2.5',
        isHeadline ? 'bg-brand-wash' : 'bg-surface',
      )}>
      <AppText
        variant="label"
        tone="muted"
        numberOfLines={1}
        className="max-w-56">
        {figure.label}
      </AppText>
      <AppText
        isTabular
        variant={isHeadline ? 'stat' : 'heading'}
        tone={figure.value < 0 ? 'negative' : tone}>
        {formatCell(format, figure.type, figure.value)}
      </AppText>
    </View>
  );
}

export function ReportSummary({report}: {report: Report}) {
  return (
    <View className="gap-2 px-4 pt-1">
      <ChipScroller>
        {report.figures.map((figure, index) => (
          <FigureCard
            key={figure.id}
            figure={figure}
            isHeadline={index === 0}
          />
        ))}
      </ChipScroller>
      {report.notes?.map(note => (
        <View key={note} className="flex-row gap-1.5">
          <Icon name="information-circle" size={16} tone="caution" />
          <AppText variant="caption" tone="caution" className="flex-1">
            {note}
          </AppText>
        </View>
      ))}
    </View>
  );
}
