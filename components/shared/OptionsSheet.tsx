import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';

import { BottomSheet } from './BottomSheet';
import { ListItem } from './ListItem';

export interface SheetOption {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface OptionsSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  options: readonly SheetOption[];
}

/** The "⋯" sheet of a screen. Choosing an option closes it. */
export function OptionsSheet({ isOpen, title, onClose, options }: OptionsSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <Card hasDividers>
        {options.map((option) => (
          <ListItem
            key={option.label}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={null}
            isDestructive={option.isDestructive}
            isDisabled={option.isDisabled}
            onPress={() => {
              onClose();
              option.onPress();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
