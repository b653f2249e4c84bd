export type {Action, IconAction} from './base/action';
export {AppText, type TextVariant} from './base/app-text';
export {Icon, IconTile, type IconName} from './base/icon';
export {Spinner} from './base/spinner';
export {getSignTone, WASH_CLASSES, type TextTone, type Tone} from './base/tone';
export {Touchable} from './base/touchable';
export {PhotoPicker} from './camera/photo-picker';
export {PhotoSheet} from './camera/photo-sheet';
export {PhotoThumbnail, PhotoViewer} from './camera/photo-viewer';
export {ScannerSheet} from './camera/scanner-sheet';
export {ActionTile} from './controls/action-tile';
export {Button, IconButton} from './controls/button';
export {Chip, ChipRow, ChipScroller} from './controls/chip';
export {DateRangePicker} from './controls/date-range-picker';
export {Fab, FanButton} from './controls/fab';
export {FilterChip} from './controls/filter-chip';
export {FloatingBar} from './controls/floating-bar';
export {Keypad, MoneyKeypad} from './controls/keypad';
export type {Option} from './controls/option';
export {SearchBar} from './controls/search-bar';
export {SegmentedControl} from './controls/segmented-control';
export {Stepper} from './controls/stepper';
export {Amount} from './display/amount';
export {Avatar} from './display/avatar';
export {Badge, type BadgeProps} from './display/badge';
export {Card, Divider} from './display/card';
export {FigureRow} from './display/figure-row';
export {LabelledFigure} from './display/labelled-figure';
export {ListRow, PlainRow} from './display/list-row';
export {Logo} from './display/logo';
export {Section, SectionLabel} from './display/section-label';
export {SettingsGroup, SettingsRow} from './display/settings-group';
export {StatCard} from './display/stat-card';
export {SummaryRow} from './display/summary-row';
export {Banner, ErrorBanner} from './feedback/banner';
export {EmptyState, ErrorState, NoResultsState} from './feedback/empty-state';
export {ProgressBar} from './feedback/progress-bar';
export {Skeleton} from './feedback/skeleton';
export {
  DateField,
  MoneyField,
  PercentField,
  PhoneField,
  QuantityField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from './forms/fields';
export {FormScreen} from './forms/form-screen';
export {FormSheet} from './forms/form-sheet';
export {ReasonSheet} from './forms/reason-sheet';
export {DateInput} from './inputs/date-input';
export {FieldError, FieldFrame} from './inputs/field-frame';
export {HardwareScannerInput} from './inputs/hardware-scanner-input';
export {Input} from './inputs/input';
export {
  MoneyInput,
  PercentInput,
  PhoneInput,
  QuantityInput,
} from './inputs/parsed-input';
export {PickerBox} from './inputs/picker-box';
export {SelectInput} from './inputs/select-input';
export {Checkbox, SwitchRow, Toggle} from './inputs/toggle';
export {Grid} from './layout/grid';
export {Screen, ScrollScreen} from './layout/screen';
export {DataTable, type Column} from './lists/data-table';
export {List} from './lists/list';
export {QueryList, QueryTable} from './lists/query-list';
export {QueryScreen, QueryView} from './lists/query-view';
export {SwipeRow} from './lists/swipe-row';
export {ActionSheet} from './overlays/action-sheet';
export {AppModal} from './overlays/app-modal';
export {Dialog} from './overlays/dialog';
export {NoticeHost} from './overlays/notice-host';
export {OptionSheet} from './overlays/option-sheet';
export {Sheet} from './overlays/sheet';
