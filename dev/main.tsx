import { createRoot, type Root } from 'react-dom/client';
import App from '../App';
import { createHistoryStore } from '../src/services/history';
import { ControlPanel } from './preview/ControlPanel';
import { applyFontScale } from './preview/font-scale';
import './preview/preview.css';
import { services } from './preview/services';
import { loadSampleHistory } from './sample-history';

function createRootAt(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id ${elementId}`);
  }
  return createRoot(element);
}

const phoneRoot = createRootAt('phone');
let launchCount = 0;

function launchApp(): void {
  launchCount += 1;
  phoneRoot.render(<App key={launchCount} services={services} />);
}

function replaceHistoryWithSample(): void {
  const history = createHistoryStore(services.storage);
  history.clear();
  loadSampleHistory(history);
  launchApp();
}

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) {
  applyFontScale(Number(fontScale));
}
launchApp();
createRootAt('panel').render(
  <ControlPanel onLoadSampleHistory={replaceHistoryWithSample} />,
);
