import {Card, Grid, LabelledFigure} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Money} from '../../../models/common.model';

interface FlowSummaryProps {
  inLabel: string;
  inAmount: Money;
  outLabel: string;
  outAmount: Money;
}

export function FlowSummary({
  inLabel,
  inAmount,
  outLabel,
  outAmount,
}: FlowSummaryProps) {
  const {formatMoney} = useFormat();
  return (
    <Card testID="flow-summary" padding="none" className="px-4 py-3">
      <Grid>
        <LabelledFigure
          label={inLabel}
          value={formatMoney(inAmount)}
          tone="positive"
        />
        <LabelledFigure
          label={outLabel}
          value={formatMoney(outAmount)}
          tone="negative"
        />
      </Grid>
    </Card>
  );
}
