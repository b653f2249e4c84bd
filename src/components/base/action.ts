import type {IconName} from './icon';
import type {Tone} from './tone';

export interface Action {
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress(): unknown;
}

export interface IconAction extends Action {
  icon: IconName;
}
