import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary, layoutStyles, showToast } from '../../../components';
import { useServices } from '../../../hooks';
import { DARK_THEME, ThemeContext } from '../../../themes';
import { CameraMessage } from './CameraMessage';
import { useCameraPermission } from './useCameraPermission';
import type { CameraSession } from './useCameraSession';

interface CameraGateProps {
  title: string;
  session: CameraSession;
  cameraView: ReactNode;
  /** The controls over the picture. */
  children: ReactNode;
}

/** Shows the camera, or the message for its permission, fault or exception. */
export function CameraGate(props: CameraGateProps): ReactElement {
  function renderError(retry: () => void): ReactElement {
    return <CameraMessage title={props.title} state="error" onAction={retry} />;
  }
  return (
    <ErrorBoundary renderFallback={renderError}>
      <PermittedCamera {...props} />
    </ErrorBoundary>
  );
}

function PermittedCamera({
  title,
  session,
  cameraView,
  children,
}: CameraGateProps): ReactElement {
  const { system } = useServices();
  const permission = useCameraPermission();
  const [attemptCount, setAttemptCount] = useState(0);

  async function openSettings(): Promise<void> {
    try {
      await system.openSettings();
    } catch {
      showToast('error', 'toasts.settingsNotOpened');
    }
  }

  function restartCamera(): void {
    session.clearFault();
    setAttemptCount(attemptCount + 1);
  }

  if (permission.state !== 'granted') {
    return (
      <CameraMessage
        title={title}
        state={permission.state}
        onAction={
          permission.state === 'request' ? permission.request : openSettings
        }
      />
    );
  }

  // The view stays mounted behind a fault, so that it can report a recovery.
  return (
    <View style={[layoutStyles.fill, styles.background]}>
      <View key={attemptCount} style={StyleSheet.absoluteFill}>
        {cameraView}
      </View>
      {session.fault ? (
        <CameraMessage
          title={title}
          state={session.fault}
          onAction={restartCamera}
        />
      ) : (
        <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: DARK_THEME.colors.background },
});
