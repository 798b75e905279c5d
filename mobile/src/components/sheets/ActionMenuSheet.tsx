import { ListCard } from '../display/Card';
import { ListRow } from '../display/ListRow';
import type { IconName } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionMenuSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** A list of actions. Pressing one calls `onClose`, then its `onPress`. */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            titleColor={action.destructive ? 'danger' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            iconTone={action.destructive ? 'danger' : 'accent'}
            disabled={action.disabled}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
