import { useState, type ReactElement } from 'react';
import type { CameraFault, CameraPermissionStatus } from '../../src/types';
import { SAMPLE_BARCODES, SAMPLE_TEXTS } from './sample-documents';
import { camera, faults } from './services';

const TEXT_FRAME_COUNT = 3;

const FAULT_LABELS: [keyof typeof faults, string][] = [
  ['isStorageFailing', 'Fail storage writes'],
  ['isExportFailing', 'Fail sharing'],
  ['isExportStalled', 'Stall document rendering'],
  ['isResultCrashing', 'Crash the result screen'],
];

const CAMERA_FAULTS: CameraFault[] = ['unavailable', 'busy', 'error'];

function setPermission(status: CameraPermissionStatus): void {
  camera.permissionStatus = status;
  camera.promptAnswer = null;
  // The app reads the permission again when it returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

function renderCheckbox(
  label: string,
  onChange: (isChecked: boolean) => void,
): ReactElement {
  return (
    <label key={label}>
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

interface ControlPanelProps {
  onLoadSampleHistory: () => void;
}

export function ControlPanel({
  onLoadSampleHistory,
}: ControlPanelProps): ReactElement {
  const [input, setInput] = useState('');
  const [isScannerMissing, setIsScannerMissing] = useState(false);

  function emitInput(text: string): void {
    setIsScannerMissing(!camera.getView()?.isActive);
    camera.emitPayload(text);
    for (let index = 0; index < TEXT_FRAME_COUNT; index += 1) {
      camera.emitTextFrame(text.split('\n'));
    }
  }

  function renderSamples(samples: Record<string, string>): ReactElement[] {
    return Object.entries(samples).map(([label, text]) => (
      <button key={label} onClick={() => emitInput(text)}>
        {label}
      </button>
    ));
  }

  return (
    <>
      <h2>Sample barcodes</h2>
      <div>{renderSamples(SAMPLE_BARCODES)}</div>
      <h2>Sample text</h2>
      <div>{renderSamples(SAMPLE_TEXTS)}</div>
      <label htmlFor="camera-input">Camera input</label>
      <textarea
        id="camera-input"
        rows={3}
        value={input}
        onChange={event => setInput(event.target.value)}
      />
      <div>
        <button onClick={() => emitInput(input)}>Emit</button>
        <button onClick={onLoadSampleHistory}>Load sample history</button>
      </div>
      {isScannerMissing && (
        <p role="status">Open a scanner in the app first.</p>
      )}
      <h2>Faults</h2>
      {renderCheckbox('Deny camera permission', isChecked =>
        setPermission(isChecked ? 'blocked' : 'granted'),
      )}
      {renderCheckbox('Leave the permission prompt open', isChecked =>
        setPermission(isChecked ? 'requestable' : 'granted'),
      )}
      {FAULT_LABELS.map(([name, label]) =>
        renderCheckbox(label, isChecked => {
          faults[name] = isChecked;
        }),
      )}
      <div>
        {CAMERA_FAULTS.map(fault => (
          <button key={fault} onClick={() => camera.emitFault(fault)}>
            Camera {fault}
          </button>
        ))}
      </div>
    </>
  );
}
