import { Component, type PropsWithChildren, type ReactNode } from 'react';
import i18n from '../../i18n';
import { space } from '../../theme';
import EmptyState from '../EmptyState';
import Gradient from '../Gradient';
import Stack from '../Stack';

export default class ErrorBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Stack grow justify="center" style={{ padding: space.xl }}>
        <Gradient name="wash" />
        <EmptyState
          icon="triangleAlert"
          title={i18n.t('common.crashed')}
          hint={i18n.t('common.crashedHint')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Stack>
    );
  }
}
