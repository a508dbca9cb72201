import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layoutStyles } from '../containers/layout-styles';
import { StateMessage } from './StateMessage';

interface MessagePageProps extends ComponentProps<typeof StateMessage> {
  /** The buttons, pinned at the bottom. */
  children: ReactNode;
}

export function MessagePage({
  children,
  ...messageProps
}: MessagePageProps): ReactElement {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[layoutStyles.content, layoutStyles.grow]}
      >
        <StateMessage {...messageProps} />
      </ScrollView>
      <View style={[layoutStyles.content, layoutStyles.footer]}>
        {children}
      </View>
    </>
  );
}
