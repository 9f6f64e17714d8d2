import type { IconName } from '../../constants/appearance';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Called after the sheet's `onClose`, so it can open another overlay. */
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.title}
            title={action.title}
            subtitle={action.description}
            icon={action.icon}
            colorVariant={action.destructive ? 'red' : 'indigo'}
            titleTone={action.destructive ? 'red' : 'default'}
            showChevron={false}
            disabled={action.disabled}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
