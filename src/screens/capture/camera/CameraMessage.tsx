import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessagePage,
  PillButton,
  Screen,
  StackHeader,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { RootNavigation } from '../../../navigation';
import type { CameraFault } from '../../../types';

type CameraState = CameraFault | 'request' | 'denied';

const ACTION_LABEL_KEYS = {
  request: 'camera.request.action',
  denied: 'camera.denied.action',
  busy: 'common.tryAgain',
  error: 'common.tryAgain',
} as const;

interface CameraMessageProps {
  title: string;
  state: CameraState;
  onAction: () => void;
}

/** Explains why there is no picture, and offers manual entry. */
export function CameraMessage({
  title,
  state,
  onAction,
}: CameraMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const hasAction = state !== 'unavailable';
  useAnnouncement(t(`camera.${state}.title`));
  return (
    <Screen>
      <StackHeader title={title} exit="close" />
      <MessagePage
        icon={state === 'request' ? Camera : CameraOff}
        title={t(`camera.${state}.title`)}
        text={t(`camera.${state}.text`)}
      >
        {hasAction && (
          <PillButton label={t(ACTION_LABEL_KEYS[state])} onPress={onAction} />
        )}
        <PillButton
          label={t('check.enterManually')}
          tone={hasAction ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ManualEntry')}
        />
      </MessagePage>
    </Screen>
  );
}
