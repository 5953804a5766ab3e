import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_PADDING } from '@/constants/layout';
import { colourSwatches } from '@/constants/theme';
import { isLightColour } from '@/domain/contrast';

import { Field } from './Field';
import { Icon } from './Icon';

interface ColourPickerProps {
  label: string;
  /** A #rrggbb colour. */
  value: string;
  onChange: (hex: string) => void;
}

const SINGLE_ROW_WINDOW_WIDTH = colourSwatches.length * MIN_TOUCH_TARGET + 2 * SCREEN_PADDING;

/** Shows the swatches in one row, or in two where one row would shrink the touch targets. */
export function ColourPicker({ label, value, onChange }: ColourPickerProps): ReactElement {
  const { width } = useWindowDimensions();
  const widthClassName = width >= SINGLE_ROW_WINDOW_WIDTH ? 'max-w-14 flex-1' : 'w-1/4';
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {colourSwatches.map(({ name, hex }) => {
          const isSelected = hex === value.toLowerCase();
          return (
            <Pressable
              key={hex}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(hex)}
              className={`items-center active:opacity-60 ${widthClassName}`}
            >
              <View
                className="h-11 w-11 rounded-full border-2 p-0.5"
                style={{ borderColor: isSelected ? hex : 'transparent' }}
              >
                <View
                  className="flex-1 items-center justify-center rounded-full"
                  style={{ backgroundColor: hex }}
                >
                  {isSelected && (
                    <Icon
                      name="check"
                      size={20}
                      colour={isLightColour(hex) ? 'foreground' : 'card'}
                    />
                  )}
                </View>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
