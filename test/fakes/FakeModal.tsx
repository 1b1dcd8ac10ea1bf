import { Component } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's Modal, calls `onDismiss` after closing, as iOS does. */
export class FakeModal extends Component<ModalProps> {
  componentDidUpdate(previousProps: ModalProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }

  render() {
    return this.props.visible === false ? null : <View testID="modal" {...this.props} />;
  }
}
