import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

import type { IconComponent } from '@/components/icons/Icon';
import type { HapticIntent } from '@/device';

import type { ScanResultKind } from './scanResult';

interface ResultAppearance {
  className: string;
  icon: IconComponent;
  haptic: HapticIntent;
}

export function getResultAppearance(kind: ScanResultKind): ResultAppearance {
  switch (kind) {
    case 'checked_in':
      return { className: 'bg-success', icon: CheckCircleIcon, haptic: 'success' };
    case 'undone':
      return { className: 'bg-primary', icon: ArrowCounterClockwiseIcon, haptic: 'selection' };
    case 'already_checked_in':
      return { className: 'bg-danger', icon: WarningCircleIcon, haptic: 'warning' };
    default:
      return { className: 'bg-danger', icon: XCircleIcon, haptic: 'error' };
  }
}
