import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@/api/categories';
import { Touchable } from '@/components/buttons/Touchable';
import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import { Icon } from '@/components/icons/Icon';
import { Field } from '@/components/inputs/Field';
import { CATEGORY_COLORS } from '@/theme/categoryColors';
import { ICON_SIZES } from '@/theme/sizing';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function OptionGrid({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {children}
      </View>
    </Field>
  );
}

export function CategoryColorPicker({ value, onChange }: PickerProps<string>): ReactElement {
  return (
    <OptionGrid label="Colour">
      {CATEGORY_COLORS.map(({ name, value: color }) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            className="w-1/6 p-1"
            onPress={() => onChange(color)}
          >
            <View
              className="aspect-square items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {isSelected && (
                <Icon icon={CheckIcon} size={ICON_SIZES.large} tone="onFill" weight="bold" />
              )}
            </View>
          </Touchable>
        );
      })}
    </OptionGrid>
  );
}

export function CategoryIconPicker({
  value,
  onChange,
}: PickerProps<Category['icon']>): ReactElement {
  return (
    <OptionGrid label="Icon">
      {CATEGORY_ICONS.map(({ name, label, icon }) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            className="w-1/4 p-1"
            onPress={() => onChange(name)}
          >
            <View
              className={`h-12 items-center justify-center rounded-control ${isSelected ? 'bg-primary' : 'bg-field'}`}
            >
              <Icon
                icon={icon}
                size={ICON_SIZES.large}
                tone={isSelected ? 'onFill' : 'secondary'}
                weight={isSelected ? 'fill' : 'regular'}
              />
            </View>
          </Touchable>
        );
      })}
    </OptionGrid>
  );
}
