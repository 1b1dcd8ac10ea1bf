// The preset's Modal never calls onDismiss, which iOS does once a modal has left the screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react');

  class FakeModal extends Component {
    componentDidUpdate(previousProps) {
      const isIos = require('react-native').Platform.OS === 'ios';
      if (isIos && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }

    render() {
      return this.props.visible === false ? null : createElement('Modal', this.props);
    }
  }

  return { __esModule: true, default: FakeModal };
});
