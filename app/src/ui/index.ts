export { Avatar } from './content/Avatar';
export { BilingualName } from './content/BilingualName';
export { CountBadge } from './content/CountBadge';
export { Icon, type IconShape } from './content/Icon';
export { Picture } from './content/Picture';
export { ExpertMark, Pill } from './content/Pill';
export { QrCode } from './content/QrCode';
export { Text } from './content/Text';
export { Button } from './controls/Button';
export { Chip } from './controls/Chip';
export { ChooseMany, ChooseOne, type Option, toggled } from './controls/Choices';
export { IconButton } from './controls/IconButton';
export { ListRow } from './controls/ListRow';
export { RangeSlider } from './controls/RangeSlider';
export { Segmented } from './controls/Segmented';
export { ShortcutGrid } from './controls/ShortcutGrid';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';
export { EmptyState } from './feedback/EmptyState';
export { Loaded, LoadedScroll, LoadFailure, StaleNotice } from './feedback/Loaded';
export { Notice } from './feedback/Notice';
export { ProgressBar } from './feedback/ProgressBar';
export { CardSkeleton, RowsSkeleton, Skeleton } from './feedback/Skeleton';
export { toast } from './feedback/toast';
export { useOpenUrl } from './feedback/use-open-url';
export { DateTimeField } from './forms/DateTimeField';
export { ErrorLine, Field, type FieldProps } from './forms/Field';
export { FormText } from './forms/FormText';
export { PickerField } from './forms/PickerField';
export { SearchButton, SearchField } from './forms/SearchField';
export { TextField } from './forms/TextField';
export { useConfirmLeave } from './forms/use-confirm-leave';
export { useDebouncedValue } from './forms/use-debounced-value';
export { useSchemaForm } from './forms/use-schema-form';
export { Card, Divider, RowGroup } from './layout/Card';
export { PagedList } from './layout/PagedList';
export { Screen } from './layout/Screen';
export { Scroll } from './layout/Scroll';
export { Rail, Section } from './layout/Section';
export { Column, Row } from './layout/stacks';
export { TitleWithFilter } from './layout/TitleWithFilter';
export { type MenuItem, useDialogs } from './overlays/DialogHost';
export { PromptSheet } from './overlays/PromptSheet';
export { QueuedModal } from './overlays/QueuedModal';
export { Sheet } from './overlays/Sheet';
export { FontScaleLimit, useFontScale, useIsLargeText } from './theme/font-scale';
export { useMotionMs } from './theme/motion';
export { themedStyles, usePalette, useScheme } from './theme/styles';
export {
  type Accent,
  gutter,
  maxFontScales,
  type Palette,
  radius,
  space,
  tintOf,
  type Tone,
  touchTarget,
  typeScale,
} from './theme/tokens';
