import type { StyleProp, ViewStyle } from 'react-native';

import type { TagDisplay } from '../../app/dashboard/tagDisplay';
import type { Widget } from '../../protocol/generated';

export interface WidgetProps {
  readonly widget: Pick<Widget, 'type' | 'title' | 'tagIds' | 'stages'>;
  /** Without it the widget is not pressable, as in an editor. */
  readonly onOpenTag?: (tagId: string) => void;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

export interface TagWidgetProps {
  readonly title: string;
  readonly display: TagDisplay;
}
