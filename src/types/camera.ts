import type { ComponentType } from 'react';
import type { TextLine } from './document';

/** `requestable`: the system prompt can be shown. `blocked`: it cannot. */
export type CameraPermissionStatus = 'granted' | 'requestable' | 'blocked';

export type CameraFault = 'unavailable' | 'busy' | 'error';

/** A camera view fills its parent and handles tap to focus itself. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time frames start, including after a `busy` fault ends. */
  onStarted: (capabilities: { hasTorch: boolean }) => void;
  onFault: (fault: CameraFault) => void;
}

export interface BarcodeCameraProps extends CameraViewProps {
  /** Called for each decode, so repeatedly while a barcode stays in view. */
  onPayload: (payload: string) => void;
}

export interface TextCameraProps extends CameraViewProps {
  /** Called once for each independent recognition made since the mount. */
  onTextFrame: (lines: TextLine[]) => void;
}

export interface CameraService {
  getPermissionStatus(): CameraPermissionStatus;
  /** Resolves when the system prompt closes. */
  requestPermission(): Promise<void>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  TextCamera: ComponentType<TextCameraProps>;
}
