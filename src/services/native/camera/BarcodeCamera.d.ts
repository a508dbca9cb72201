import type { ReactElement } from 'react';
import type { BarcodeCameraProps } from '../../../types';

/** Metro resolves this to BarcodeCamera.ios.tsx or BarcodeCamera.android.tsx. */
export function BarcodeCamera(props: BarcodeCameraProps): ReactElement;
