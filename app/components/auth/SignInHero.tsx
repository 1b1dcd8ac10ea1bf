import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';
import { useEdgeToEdgeTopInset } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/theme/fontScale';

import { CoverMosaic } from './CoverMosaic';

const MARK_SIZE = 72;

/** Takes the height that the form below it leaves. */
export function SignInHero(): ReactElement {
  const topInset = useEdgeToEdgeTopInset();
  const isLargeText = useIsLargeText();
  return (
    <View className="grow">
      <View className="grow items-center justify-end" style={{ paddingTop: topInset }}>
        <CoverMosaic topInset={topInset} />
        <View className="mt-6 rounded-sheet bg-background p-1.5">
          <BrandMark size={MARK_SIZE} />
        </View>
      </View>
      <View className="items-center gap-1 px-page pt-2">
        <Text role="heading" variant="pageTitle">
          Belltower
        </Text>
        {!isLargeText && (
          <Text variant="input" tone="secondary" className="max-w-72 text-center">
            Everything that’s on at your school, with your ticket in your pocket.
          </Text>
        )}
      </View>
    </View>
  );
}
