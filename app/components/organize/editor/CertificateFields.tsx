import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/inputs/Chip';
import { Field } from '@/components/inputs/Field';
import { RadioRow } from '@/components/inputs/RadioRow';
import { ListGroup } from '@/components/layout/ListGroup';

import { CERTIFICATE_TEMPLATES, CERTIFICATE_TYPES } from './certificateOptions';
import type { StepProps } from './StepProps';

const A4_LANDSCAPE_STYLE = { width: '100%', aspectRatio: Math.SQRT2 } as const;

export function CertificateFields({ form, onChange }: StepProps): ReactElement {
  const template = CERTIFICATE_TEMPLATES.find(({ value }) => value === form.certificateTemplate);
  return (
    <>
      <Field label="Certificate">
        <ListGroup>
          {CERTIFICATE_TYPES.map(({ value, label, description }) => (
            <RadioRow
              key={value}
              title={label}
              subtitle={description}
              isChecked={value === form.certificateType}
              onSelect={() => onChange({ certificateType: value })}
            />
          ))}
        </ListGroup>
      </Field>
      {form.certificateType !== 'none' && template && (
        <Field
          label="Design"
          hint="Each certificate gets the attendee’s name and your event’s title."
        >
          <View role="radiogroup" aria-label="Design" className="flex-row flex-wrap gap-x-2">
            {CERTIFICATE_TEMPLATES.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === template.value}
                onPress={() => onChange({ certificateTemplate: value })}
              />
            ))}
          </View>
          <View className="overflow-hidden rounded-control border border-outline">
            <Image
              accessible
              accessibilityLabel={`Sample of the ${template.label} design`}
              source={template.preview}
              style={A4_LANDSCAPE_STYLE}
            />
          </View>
        </Field>
      )}
    </>
  );
}
