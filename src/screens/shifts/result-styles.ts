import type {IconName, Tone} from '../../components';
import type {DrawerResult} from '../../domain/shift-state';

export const RESULT_STYLES: Record<DrawerResult, {tone: Tone; icon: IconName}> =
  {
    balanced: {tone: 'positive', icon: 'checkmark-circle'},
    short: {tone: 'negative', icon: 'arrow-down-circle'},
    over: {tone: 'caution', icon: 'arrow-up-circle'},
  };
